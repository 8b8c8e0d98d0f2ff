import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '../../components/Touchable';
import { useAnimatedFraction } from '../../components/useAnimatedFraction';
import { usePalette, type ColorName } from '../../theme/colors';

const styles = StyleSheet.create({ bar: { minHeight: 4 } });

interface DayBarProps {
  label: string;
  fraction: number;
  color: ColorName;
  isNarrow: boolean;
  isIncomplete: boolean;
  /** Undefined for a day in the future. */
  onPress: (() => void) | undefined;
}

export function DayBar({
  label,
  fraction,
  color,
  isNarrow,
  isIncomplete,
  onPress,
}: DayBarProps): ReactElement {
  const palette = usePalette();
  const animatedFraction = useAnimatedFraction(fraction);
  const heightStyle = useAnimatedStyle(() => ({ height: `${animatedFraction.get() * 100}%` }));

  return (
    <Touchable
      label={label}
      isDisabled={!onPress}
      onPress={onPress}
      // A month has no room for 44-point columns. Today's date picker also opens each day.
      className="!min-w-0 flex-1 justify-end"
      testID={isNarrow ? 'narrow-day-bar' : undefined}
    >
      <Animated.View style={[styles.bar, heightStyle]}>
        <View
          className={clsx(
            'flex-1',
            isNarrow ? 'mx-0.5 rounded-full' : 'mx-2.5 rounded-badge',
            isIncomplete ? 'opacity-40' : 'opacity-100',
          )}
          style={{ backgroundColor: palette[fraction > 0 ? color : 'border'] }}
        />
      </Animated.View>
    </Touchable>
  );
}
