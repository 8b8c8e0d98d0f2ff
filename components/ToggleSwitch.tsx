import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_TIMING } from '../theme/motion';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function ToggleSwitch({
  label,
  isOn,
  onChange,
  isDisabled,
}: ToggleSwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION_TIMING) }],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="justify-center"
    >
      <View
        className={clsx(
          'w-12 items-start rounded-full p-0.5',
          isOn ? 'bg-primary' : 'bg-border-strong',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-6 rounded-full bg-surface" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
