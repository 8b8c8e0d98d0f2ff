import type { UseQueryResult } from '@tanstack/react-query';

import { showToast, showUndoToast } from '../../components/toast';
import { findBatch } from '../../db/batchQueries';
import { listServableBatches, type ServableBatch } from '../../db/overviews';
import { findServing, listBatchServings } from '../../db/servingQueries';
import {
  deleteServings,
  logMeal,
  restoreServing,
  updateServing,
  type Meal,
  type ServingEdit,
} from '../../db/servings';
import { getDayKey } from '../../domain/days';
import type { StoredBatch } from '../../domain/entities/batch';
import type { ServingWithDish } from '../../domain/entities/serving';
import { formatCount } from '../../domain/formats';
import { cacheKeys } from '../cacheKeys';
import { useTodayKey } from '../device/useTodayKey';
import { useFormats } from '../useFormats';
import { useLedgerMutation, type LedgerMutation } from './useLedgerMutation';
import { useLedgerQuery } from './useLedgerQuery';

export function useServingWithBatch(
  servingId: string,
): UseQueryResult<{ serving: ServingWithDish; batch: StoredBatch } | null> {
  return useLedgerQuery(cacheKeys.serving(servingId), async database => {
    const serving = await findServing(database, servingId);
    const batch = serving && (await findBatch(database, serving.batchId));
    return serving && batch && { serving, batch };
  });
}

export function useBatchServings(batchId: string): UseQueryResult<ServingWithDish[]> {
  return useLedgerQuery(cacheKeys.batchServings(batchId), database =>
    listBatchServings(database, batchId),
  );
}

export function useServableBatches(): UseQueryResult<ServableBatch[]> {
  return useLedgerQuery(cacheKeys.servableBatches, listServableBatches, {
    // The form starts from its first result, which must not be a previous visit's.
    gcTime: 0,
  });
}

/** Returns a function that confirms new servings with a toast whose Undo deletes them all. */
export function useLoggedToast(): (servingIds: string[], meal: { servedAt: number }) => void {
  const formats = useFormats();
  const todayKey = useTodayKey();
  const { mutate: undoServings } = useLedgerMutation(deleteServings);
  return (servingIds, { servedAt }) => {
    const dayKey = getDayKey(servedAt);
    const daySuffix = dayKey === todayKey ? '' : ` for ${formats.formatShortDate(dayKey)}`;
    const countText = formatCount(servingIds.length, 'serving');
    showUndoToast(`Logged ${countText}${daySuffix}`, () => undoServings(servingIds));
  };
}

export function useLogMeal(): LedgerMutation<Meal, string[]> {
  return useLedgerMutation(logMeal, useLoggedToast());
}

export function useUpdateServing(): LedgerMutation<ServingEdit> {
  return useLedgerMutation(updateServing, () => showToast({ message: 'Serving updated' }));
}

/** Confirms with a toast that offers Undo. */
export function useDeleteServing(): LedgerMutation<string> {
  const { mutate: undoDelete } = useLedgerMutation(restoreServing);
  return useLedgerMutation(
    (store, servingId) => deleteServings(store, [servingId]),
    (_result, servingId) => showUndoToast('Serving deleted', () => undoDelete(servingId)),
  );
}
