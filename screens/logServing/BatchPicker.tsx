import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { HorizontalScroller } from '../../components/HorizontalScroller';
import tokens from '../../theme/tokens.json';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { BatchTile } from './BatchTile';
import type { MealDraft } from './useMealDraft';

const COLUMN_COUNT = 3;
const TILE_GAP = 8;
/** Narrows the tiles so that the edge of the fourth one shows. */
const NEXT_TILE_PEEK = 24;

interface BatchPickerProps {
  draft: MealDraft;
  /** The batch that the form was opened for. It comes first, so that it is in view. */
  firstBatchId?: string;
}

export function BatchPicker({ draft, firstBatchId }: BatchPickerProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const peekWidth = draft.dishes.length > COLUMN_COUNT ? NEXT_TILE_PEEK : 0;
  const rowWidth = width - 2 * tokens.sizes.page - (COLUMN_COUNT - 1) * TILE_GAP - peekWidth;
  const tileWidth = (rowWidth / COLUMN_COUNT) * (fontScale > COMPACT_FONT_SCALE ? fontScale : 1);
  const dishes = [
    ...draft.dishes.filter(dish => dish.batch.id === firstBatchId),
    ...draft.dishes.filter(dish => dish.batch.id !== firstBatchId),
  ];

  return (
    <HorizontalScroller>
      {dishes.map(dish => (
        <BatchTile
          key={dish.batch.id}
          dish={dish}
          width={tileWidth}
          isFocused={dish === draft.focusedDish}
          onPress={() => draft.chooseBatch(dish.batch.id)}
        />
      ))}
    </HorizontalScroller>
  );
}
