import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLedgerStore } from '../contexts/LedgerContext';
import { listCookedBatches, listOpenBatches } from '../db/batchQueries';
import { listServings } from '../db/servingQueries';
import type { Database } from '../db/store';
import { type DayKey, getDayRange, type TimeRange } from '../domain/days';
import type { StoredBatch } from '../domain/entities/batch';
import type { ServingWithDish } from '../domain/entities/serving';
import { cacheKeys } from './cacheKeys';

export interface DayOverview {
  dayKey: DayKey;
  cookedBatches: StoredBatch[];
  /** Cooked before the day, and open now. */
  olderOpenBatches: StoredBatch[];
  servings: ServingWithDish[];
}

async function readDayOverview(
  database: Database,
  dayKey: DayKey,
  range: TimeRange,
): Promise<DayOverview> {
  const [cookedBatches, openBatches, servings] = await Promise.all([
    listCookedBatches(database, range),
    listOpenBatches(database),
    listServings(database, range),
  ]);
  const olderOpenBatches = openBatches.filter(batch => batch.cookedAt < range.start);
  return { dayKey, cookedBatches, olderOpenBatches, servings };
}

/** Keeps the previous day while the next one loads, so rings move instead of resetting. */
export function useDayOverview(dayKey: DayKey): UseQueryResult<DayOverview> {
  const { database } = useLedgerStore();
  const range = getDayRange(dayKey);
  return useQuery({
    queryKey: cacheKeys.dayOverview(range),
    queryFn: () => readDayOverview(database, dayKey, range),
    placeholderData: keepPreviousData,
  });
}
