import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLedgerStore } from '../contexts/LedgerContext';
import { type DayOverview, readDayOverview } from '../db/overviews';
import { type DayKey, getDayRange } from '../domain/days';
import { cacheKeys } from './cacheKeys';

/** Keeps the previous day while the next one loads, so rings move instead of resetting. */
export function useDayOverview(dayKey: DayKey): UseQueryResult<DayOverview> {
  const { database } = useLedgerStore();
  return useQuery({
    queryKey: cacheKeys.dayOverview(getDayRange(dayKey)),
    queryFn: () => readDayOverview(database, dayKey),
    placeholderData: keepPreviousData,
  });
}
