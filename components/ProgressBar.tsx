import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type ColorName, usePalette } from '../theme/colors';
import { useAnimatedFraction } from './useAnimatedFraction';

const styles = StyleSheet.create({ fill: { height: '100%', borderRadius: 999 } });

interface ProgressBarProps {
  fraction: number;
  color?: ColorName;
  isThick?: boolean;
  hasTrack?: boolean;
}

/** Decorative: the caller supplies the accessible value. It fills its parent's width. */
export function ProgressBar({
  fraction,
  color = 'primary',
  isThick = false,
  hasTrack = true,
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View
      className={clsx(
        'w-full overflow-hidden rounded-full',
        isThick ? 'h-3.5' : 'h-2',
        hasTrack && 'bg-border',
      )}
    >
      <Animated.View style={[styles.fill, { backgroundColor: palette[color] }, widthStyle]} />
    </View>
  );
}
