import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { elevation } from '../theme/elevation';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  raised: 'bg-surface',
  muted: 'bg-surface-muted',
  plain: 'bg-transparent',
};

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      className={clsx('items-center justify-center rounded-full', VARIANT_CLASSES[variant])}
      style={variant === 'raised' && elevation.raised}
    >
      <Icon glyph={icon} color={variant === 'plain' ? 'foreground-muted' : 'foreground'} />
    </Touchable>
  );
}
