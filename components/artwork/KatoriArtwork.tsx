import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { usePalette } from '../../theme/colors';
import { Garnish } from './drawingParts';

const ASPECT_RATIO = 220 / 132;

/** A steel katori of dal, from the side. */
export function KatoriArtwork({ width }: { width: number }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 220 132">
        <Ellipse cx={110} cy={122} rx={60} ry={7} fill={palette['surface-muted']} />
        <Path d="M6 32c6 54 44 88 104 88s98-34 104-88Z" fill="#C8C3BC" />
        <Path
          d="M25 58c9 26 27 42 53 48"
          fill="none"
          stroke="#F1EEE9"
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Ellipse cx={110} cy={30} rx={106} ry={26} fill="#E4E0D9" />
        <Ellipse cx={110} cy={30} rx={96} ry={20} fill="#A8A29A" />
        <Ellipse cx={110} cy={34} rx={90} ry={16} fill="#F2B632" />
        <Garnish transform="translate(110 38)" />
      </Svg>
    </View>
  );
}
