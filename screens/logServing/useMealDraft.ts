import { useState } from 'react';

import type { ServableBatch } from '../../db/overviews';
import { type MealDish, type PortionCounts, VISITORS_KEY } from '../../domain/meals/mealDraft';
import { getLastMealPortions, suggestPortions } from '../../domain/meals/usualPortions';
import { useActiveMembers } from '../../hooks/ledger/useMembers';

interface Selection {
  /** Kept to name a batch that another phone closes while the form is open. */
  dishName: string;
  counts: PortionCounts;
  /** Whether `counts` are still the usual portions, lowered to fit the remainder. */
  isLowered: boolean;
}

export interface MealDraft {
  /** Every open batch, chosen or not. */
  dishes: MealDish[];
  focusedDish: (MealDish & Pick<Selection, 'isLowered'>) | undefined;
  /** The names of chosen batches that are no longer open. */
  closedDishNames: string[];
  /** Whether the user has chosen a batch. The only open batch is chosen for them. */
  hasChoice: boolean;
  hasEditedCounts: boolean;
  /** Fills in the usual portions the first time. */
  chooseBatch: (batchId: string) => void;
  /** These three change the focused dish. */
  setCount: (memberKey: string, count: number | null) => void;
  clearCounts: () => void;
  fillUsualCounts: () => void;
}

interface MealDraftOptions {
  batchId?: string;
  memberId?: string;
}

export function useMealDraft(batches: ServableBatch[], options: MealDraftOptions): MealDraft {
  const memberIds = useActiveMembers().map(member => member.id);
  const defaultMemberId =
    memberIds.find(id => id === options.memberId) ?? memberIds[0] ?? VISITORS_KEY;
  const findBatch = (batchId?: string): ServableBatch | undefined =>
    batches.find(batch => batch.id === batchId);

  function suggestSelections(batch: ServableBatch | undefined): Record<string, Selection> {
    if (!batch) {
      return {};
    }
    const lastMealPortions = getLastMealPortions(batch.recentDishServings, memberIds);
    const { portions, isLowered } = suggestPortions({
      ...batch,
      lastMealPortions,
      defaultMemberId,
    });
    return { [batch.id]: { dishName: batch.dishName, counts: portions, isLowered } };
  }

  const [focusedBatchId, setFocusedBatchId] = useState(
    options.batchId ?? (batches.length === 1 ? batches[0]?.id : undefined),
  );
  const [selections, setSelections] = useState(() => suggestSelections(findBatch(focusedBatchId)));
  const [hasChoice, setHasChoice] = useState(options.batchId !== undefined);
  const [hasEditedCounts, setHasEditedCounts] = useState(false);
  const focusedBatch = findBatch(focusedBatchId);

  // A member who was removed on another phone has no row, so their count must not be saved.
  const memberKeys = [...memberIds, VISITORS_KEY];
  const dishes = batches.map(batch => {
    const entries = Object.entries(selections[batch.id]?.counts ?? {});
    const counts = Object.fromEntries(entries.filter(([key]) => memberKeys.includes(key)));
    return { batch, counts, isLowered: selections[batch.id]?.isLowered ?? false };
  });

  function updateFocusedCounts(getCounts: (counts?: PortionCounts) => PortionCounts): void {
    if (focusedBatch) {
      const { id, dishName } = focusedBatch;
      setSelections(current => ({
        ...current,
        [id]: { dishName, counts: getCounts(current[id]?.counts), isLowered: false },
      }));
    }
  }

  return {
    dishes,
    focusedDish: dishes.find(dish => dish.batch.id === focusedBatchId),
    closedDishNames: Object.entries(selections)
      .filter(([batchId, { counts }]) => !findBatch(batchId) && Object.values(counts).some(Boolean))
      .map(([, selection]) => selection.dishName),
    hasChoice: hasChoice || hasEditedCounts,
    hasEditedCounts,
    chooseBatch: batchId => {
      setFocusedBatchId(batchId);
      setHasChoice(true);
      setSelections(current => ({ ...suggestSelections(findBatch(batchId)), ...current }));
    },
    setCount: (memberKey, count) => {
      setHasEditedCounts(true);
      updateFocusedCounts(counts => ({ ...counts, [memberKey]: count }));
    },
    clearCounts: () => updateFocusedCounts(() => ({})),
    fillUsualCounts: () =>
      setSelections(current => ({ ...current, ...suggestSelections(focusedBatch) })),
  };
}
