import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '../theme/colors';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';
import { type TextColor, Typography } from './Typography';

const VARIANTS = {
  primary: { surfaceClass: 'bg-primary', color: 'on-primary' },
  secondary: { surfaceClass: 'border border-border-strong/40 bg-surface', color: 'foreground' },
  tonal: { surfaceClass: 'bg-primary-muted', color: 'primary' },
  danger: { surfaceClass: 'bg-danger-muted', color: 'danger' },
} satisfies Record<string, { surfaceClass: string; color: TextColor }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconGlyph;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  /** For a `label` that repeats on the screen, such as "Serve". */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isPending = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { surfaceClass, color } = VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isPending}
      isDisabled={isDisabled}
      onPress={isPending ? undefined : () => onPress()}
      className={clsx('justify-center', className)}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-2 rounded-full py-2',
          isSmall ? 'min-h-9 px-3.5' : 'min-h-control grow px-4',
          surfaceClass,
        )}
      >
        {isPending && <ActivityIndicator aria-hidden color={palette[color]} />}
        {!isPending && icon && <Icon glyph={icon} color={color} size={isSmall ? 16 : 20} />}
        <Typography
          variant={isSmall ? 'secondaryBold' : 'bodyBold'}
          color={color}
          className="shrink text-center"
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
