import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';

export function DishTrio(): ReactElement {
  return (
    <View className="flex-row items-center justify-center">
      <DishArtwork kind="rice" size={84} />
      <DishArtwork kind="dal" size={122} />
      <DishArtwork kind="sabzi" size={84} />
    </View>
  );
}
