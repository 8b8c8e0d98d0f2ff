import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLedgerStore } from '../contexts/LedgerContext';
import { listCookedBatches } from '../db/batchQueries';
import { listServings } from '../db/servingQueries';
import type { LedgerRows } from '../domain/ledgerDays';
import { getPeriodRange, type Period } from '../domain/periods';
import { cacheKeys } from './cacheKeys';

export interface PeriodRows extends LedgerRows {
  /** The period that was read. It lags behind the requested one while that loads. */
  period: Period;
}

export function usePeriodRows(period: Period): UseQueryResult<PeriodRows> {
  const { database } = useLedgerStore();
  const range = getPeriodRange(period);
  return useQuery({
    queryKey: cacheKeys.periodRows(range),
    queryFn: async () => ({
      period,
      batches: await listCookedBatches(database, range),
      servings: await listServings(database, range),
    }),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
