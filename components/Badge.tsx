import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from './tones';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  className?: string;
}

export function Badge({ label, tone = 'neutral', className }: BadgeProps): ReactElement {
  const { surfaceClass, color } = TONES[tone];
  return (
    <View className={clsx('rounded-badge px-2 py-0.5', surfaceClass, className)}>
      <Typography variant="captionBold" color={color}>
        {label}
      </Typography>
    </View>
  );
}
