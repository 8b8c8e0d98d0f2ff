import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { elevation } from '../theme/elevation';

export interface CardProps extends ViewProps {
  /** Drops the vertical padding, for rows that bring their own. */
  isFlush?: boolean;
  /** Uses the accent's tint in place of the surface colour. */
  isTinted?: boolean;
  className?: string;
}

export function Card({
  isFlush = false,
  isTinted = false,
  className,
  style,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      className={clsx(
        'rounded-card px-4',
        isTinted ? 'bg-primary-muted' : 'bg-surface',
        !isFlush && 'py-4',
        className,
      )}
      style={[!isTinted && elevation.raised, style]}
      {...viewProps}
    />
  );
}
