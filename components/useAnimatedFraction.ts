import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { PROGRESS_TIMING } from '../theme/motion';

/** Follows `fraction`, clamped to the range 0 to 1. The first value is shown without animation. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const clampedFraction = Math.min(Math.max(fraction, 0), 1);
  const animatedFraction = useSharedValue(clampedFraction);
  useEffect(
    () => animatedFraction.set(withTiming(clampedFraction, PROGRESS_TIMING)),
    [animatedFraction, clampedFraction],
  );
  return animatedFraction;
}
