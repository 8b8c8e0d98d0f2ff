import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { type Tone, TONES } from './tones';

const SIZES = {
  small: { frameClass: 'size-9 rounded-tile', iconSize: 18 },
  regular: { frameClass: 'size-10 rounded-tile', iconSize: 20 },
  large: { frameClass: 'size-16 rounded-card', iconSize: 28 },
};

interface IconTileProps {
  icon: IconGlyph;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'neutral', size = 'small' }: IconTileProps): ReactElement {
  const { surfaceClass, color } = TONES[tone];
  const { frameClass, iconSize } = SIZES[size];
  return (
    <View className={clsx('items-center justify-center', frameClass, surfaceClass)}>
      <Icon glyph={icon} color={color} size={iconSize} />
    </View>
  );
}
