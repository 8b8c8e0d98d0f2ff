import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { type DayOverview, readDayOverview } from '../../db/overviews';
import { type DayKey, getDayRange } from '../../domain/days';
import { cacheKeys } from '../cacheKeys';
import { useLedgerQuery } from './useLedgerQuery';

/** Keeps the previous day while the next one loads, so rings move instead of resetting. */
export function useDayOverview(dayKey: DayKey): UseQueryResult<DayOverview> {
  return useLedgerQuery(
    cacheKeys.dayOverview(getDayRange(dayKey)),
    database => readDayOverview(database, dayKey),
    { placeholderData: keepPreviousData },
  );
}
