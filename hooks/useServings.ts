import type { UseQueryResult } from '@tanstack/react-query';

import { findServing, listBatchServings, listServings } from '../db/servingQueries';
import {
  deleteServings,
  logMeal,
  restoreServing,
  updateServing,
  type Meal,
  type ServingEdit,
} from '../db/servings';
import { getDayRange, type DayKey } from '../domain/days';
import type { ServingWithDish } from '../domain/entities/serving';
import { cacheKeys } from './cacheKeys';
import { useLedgerMutation, type LedgerMutation } from './useLedgerMutation';
import { useLedgerQuery } from './useLedgerQuery';

export function useServing(servingId: string): UseQueryResult<ServingWithDish | null> {
  return useLedgerQuery(cacheKeys.serving(servingId), database => findServing(database, servingId));
}

export function useDayServings(dayKey: DayKey): UseQueryResult<ServingWithDish[]> {
  const range = getDayRange(dayKey);
  return useLedgerQuery(cacheKeys.servings(range), database => listServings(database, range));
}

export function useBatchServings(batchId: string): UseQueryResult<ServingWithDish[]> {
  return useLedgerQuery(cacheKeys.batchServings(batchId), database =>
    listBatchServings(database, batchId),
  );
}

export function useLogMeal(): LedgerMutation<Meal, string[]> {
  return useLedgerMutation(logMeal);
}

export function useUpdateServing(): LedgerMutation<ServingEdit> {
  return useLedgerMutation(updateServing);
}

export function useDeleteServings(): LedgerMutation<string[]> {
  return useLedgerMutation(deleteServings);
}

export function useRestoreServing(): LedgerMutation<string> {
  return useLedgerMutation(restoreServing);
}
