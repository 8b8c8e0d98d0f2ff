import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { DishKind } from '../../domain/dishKind';
import { plateDrawings } from './plateDrawings';
import { potDrawings } from './potDrawings';

/** Top views on a 100 by 100 canvas. Food keeps its colours in both themes. */
const dishDrawings: Record<DishKind | 'empty', ReactElement> = { ...potDrawings, ...plateDrawings };

interface DishArtworkProps {
  /** Usually the result of `getDishKind`. */
  kind: keyof typeof dishDrawings;
  size: number;
}

export const DishArtwork = memo(function DishArtworkView({
  kind,
  size,
}: DishArtworkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {dishDrawings[kind]}
      </Svg>
    </View>
  );
});
