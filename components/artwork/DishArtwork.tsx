import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { dishDrawings } from './dishDrawings';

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
