import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../theme/colors';

const ASPECT_RATIO = 24 / 18;

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
});

function KatoriShape({ width, color }: { width: number; color: string }): ReactElement {
  return (
    <View style={{ width }}>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 24 18">
        <Path d="M1 2h22c0 8-4 12-8 13v2H9v-2C5 14 1 10 1 2Z" fill={color} />
      </Svg>
    </View>
  );
}

interface KatoriGlyphProps {
  index: number;
  width: number;
  yieldKatori: number;
  /** The share of `yieldKatori` that is left. */
  remainingFraction: SharedValue<number>;
}

/** One katori of a row that empties from the right. */
export function KatoriGlyph({
  index,
  width,
  yieldKatori,
  remainingFraction,
}: KatoriGlyphProps): ReactElement {
  const palette = usePalette();
  const fillStyle = useAnimatedStyle(() => ({
    width: width * Math.min(Math.max(remainingFraction.get() * yieldKatori - index, 0), 1),
  }));

  return (
    <View>
      <KatoriShape width={width} color={palette.border} />
      <Animated.View style={[styles.clip, fillStyle]}>
        <KatoriShape width={width} color={palette.primary} />
      </Animated.View>
    </View>
  );
}
