import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import type { DishKind } from '../../domain/dishKind';

interface DishTileProps {
  name: string;
  caption: string;
  kind: DishKind;
  onPress: () => void;
}

export function DishTile({ name, caption, kind, onPress }: DishTileProps): ReactElement {
  return (
    <Touchable
      label={`${name}, ${caption}`}
      onPress={onPress}
      className="mt-1 max-w-64 flex-row items-center gap-2 rounded-field border border-border bg-surface py-2 pl-2 pr-3.5"
    >
      <DishArtwork kind={kind} size={40} />
      <View className="shrink">
        <Typography variant="bodyStrong" numberOfLines={1}>
          {name}
        </Typography>
        <Typography variant="caption" color="foreground-muted">
          {caption}
        </Typography>
      </View>
    </Touchable>
  );
}
