import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { HorizontalScroller } from '../../components/HorizontalScroller';
import tokens from '../../theme/tokens.json';
import { useIsLargeText } from '../../theme/typography';
import { BatchTile } from './BatchTile';
import type { MealDraft } from './useMealDraft';

const MAX_COLUMN_COUNT = 3;
const TILE_GAP = 8;
/** Narrows the tiles so that the edge of the next one shows. */
const NEXT_TILE_PEEK = 24;

interface BatchPickerProps {
  draft: MealDraft;
  /** The batch that the form was opened for. It comes first, so that it is in view. */
  firstBatchId?: string;
}

export function BatchPicker({ draft, firstBatchId }: BatchPickerProps): ReactElement {
  const contentWidth = useWindowDimensions().width - 2 * tokens.sizes.page;
  const maxColumnCount = useIsLargeText() ? 1 : MAX_COLUMN_COUNT;
  const columnCount = Math.min(draft.dishes.length, maxColumnCount);
  const peekWidth = draft.dishes.length > columnCount ? NEXT_TILE_PEEK : 0;
  const tileWidth = (contentWidth - (columnCount - 1) * TILE_GAP - peekWidth) / columnCount;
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
          isWide={columnCount === 1}
          isFocused={dish === draft.focusedDish}
          onPress={() => draft.chooseBatch(dish.batch.id)}
        />
      ))}
    </HorizontalScroller>
  );
}
