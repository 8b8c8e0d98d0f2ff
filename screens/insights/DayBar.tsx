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

  const bar = (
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
  );

  // A month's columns are too narrow for a thumb, so only a week's can be pressed.
  return isNarrow ? (
    <View accessible role="img" aria-label={label} className="flex-1 justify-end">
      {bar}
    </View>
  ) : (
    <Touchable
      label={label}
      isDisabled={!onPress}
      onPress={onPress}
      className="!min-w-0 flex-1 justify-end"
    >
      {bar}
    </Touchable>
  );
}
