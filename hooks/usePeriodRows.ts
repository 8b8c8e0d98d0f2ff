import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLedgerStore } from '../contexts/LedgerContext';
import { type PeriodRows, readPeriodRows } from '../db/overviews';
import { getPeriodRange, type Period } from '../domain/periods';
import { cacheKeys } from './cacheKeys';

export function usePeriodRows(period: Period): UseQueryResult<PeriodRows> {
  const { database } = useLedgerStore();
  return useQuery({
    queryKey: cacheKeys.periodRows(getPeriodRange(period)),
    queryFn: () => readPeriodRows(database, period),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
