import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';
import { type TextColor, Typography } from './Typography';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconGlyph;
  color?: TextColor;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function LinkButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isDisabled,
  accessibilityLabel = label,
  className,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      className={clsx('flex-row items-center justify-center gap-1.5', className)}
    >
      {icon && <Icon glyph={icon} color={color} size={16} />}
      <Typography variant="secondaryBold" color={color} className="shrink">
        {label}
      </Typography>
    </Touchable>
  );
}
