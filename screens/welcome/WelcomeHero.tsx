import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { usePalette } from '../../theme/colors';

/** `x` and `y` are the centre, as fractions of the hero. `scale` is a fraction of its shorter side. */
const DISHES = [
  { kind: 'curry', x: 0.11, y: 0.2, scale: 0.36, rotation: 30 },
  { kind: 'rice', x: 0.87, y: 0.18, scale: 0.33, rotation: -40 },
  { kind: 'bread', x: 0.12, y: 0.73, scale: 0.36, rotation: 0 },
  { kind: 'sabzi', x: 0.87, y: 0.75, scale: 0.35, rotation: 50 },
  { kind: 'dal', x: 0.5, y: 0.48, scale: 0.57, rotation: -18 },
] as const;

/** Takes the height that the text and buttons leave, and runs under the status bar. */
export function WelcomeHero(): ReactElement {
  const palette = usePalette();
  const { top: topInset } = useSafeAreaInsets();
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const visibleHeight = Math.max(height - topInset, 0);

  return (
    <View
      className="-mx-page -mt-1 min-h-52 grow overflow-hidden"
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path d="M0 0H100V88A50 12 0 0 1 0 88Z" fill={palette['primary-muted']} />
        </Svg>
      </View>
      {DISHES.map(({ kind, x, y, scale, rotation }) => {
        const size = scale * Math.min(width, visibleHeight);
        const position = {
          left: x * width - size / 2,
          top: topInset + y * visibleHeight - size / 2,
          transform: [{ rotate: `${rotation}deg` }],
        };
        return (
          <View key={kind} className="absolute" style={position}>
            <DishArtwork kind={kind} size={size} />
          </View>
        );
      })}
    </View>
  );
}
