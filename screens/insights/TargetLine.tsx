import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { usePalette } from '../../theme/colors';

/** Keeps a line at the chart's maximum from being clipped. */
const TOP_INSET_PERCENT = 0.5;

/** Draws each day's target behind that day's bar. A fraction of 0 means no target. */
export function TargetLine({ fractions }: { fractions: number[] }): ReactElement {
  const palette = usePalette();
  const getX = (index: number): string => `${(100 * index) / fractions.length}%`;
  const getY = (fraction: number): string =>
    `${Math.max(TOP_INSET_PERCENT, 100 * (1 - fraction))}%`;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {fractions.map(
          (fraction, index) =>
            fraction > 0 && (
              <Line
                key={index}
                x1={getX(index)}
                x2={getX(index + 1)}
                y1={getY(fraction)}
                y2={getY(fraction)}
                stroke={palette['foreground-muted']}
                strokeDasharray="2.5 2.5"
              />
            ),
        )}
      </Svg>
    </View>
  );
}
