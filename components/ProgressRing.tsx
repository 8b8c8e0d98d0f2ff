import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, usePalette } from '../theme/colors';
import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  arcFromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

interface ProgressRingProps {
  fraction: number;
  size: number;
  strokeWidth: number;
  color: ColorName;
  children: ReactNode;
}

/** Decorative: the caller supplies the accessible value. */
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const palette = usePalette();
  const animatedFraction = useAnimatedFraction(fraction);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
    // A round cap would draw a dot at 0.
    strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View style={styles.arcFromTop}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={palette['surface-muted']} />
          <AnimatedCircle
            {...circleProps}
            stroke={palette[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
