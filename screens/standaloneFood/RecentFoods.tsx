import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { ChoiceChip } from '../../components/ChoiceChip';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { Typography } from '../../components/Typography';
import type { RecentFood } from '../../db/standaloneFoods';
import { getDishKind } from '../../domain/dishKind';
import { useRecentFoods } from '../../hooks/ledger/useStandaloneFoods';

/** A shortcut, so it takes no room until there are foods to show. */
export function RecentFoods({
  onChoose,
}: {
  onChoose: (recentFood: RecentFood) => void;
}): ReactElement | null {
  const { data: recentFoods = [] } = useRecentFoods();
  if (recentFoods.length === 0) {
    return null;
  }
  return (
    <View>
      <Typography role="heading" variant="secondaryBold">
        Recent
      </Typography>
      <HorizontalScroller>
        {recentFoods.map(recentFood => (
          <ChoiceChip
            key={recentFood.batchId}
            label={recentFood.food.name}
            leading={
              <DishArtwork
                kind={getDishKind({ dishName: recentFood.food.name, batchType: 'standalone' })}
                size={26}
              />
            }
            onPress={() => onChoose(recentFood)}
          />
        ))}
      </HorizontalScroller>
    </View>
  );
}
