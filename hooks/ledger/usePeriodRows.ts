import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { type PeriodRows, readPeriodRows } from '../../db/overviews';
import { getPeriodRange, type Period } from '../../domain/insights/periods';
import { cacheKeys } from '../cacheKeys';
import { useLedgerQuery } from './useLedgerQuery';

export function usePeriodRows(period: Period): UseQueryResult<PeriodRows> {
  return useLedgerQuery(
    cacheKeys.periodRows(getPeriodRange(period)),
    database => readPeriodRows(database, period),
    { placeholderData: keepPreviousData, subscribed: useIsFocused() },
  );
}
