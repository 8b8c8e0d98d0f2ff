import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLedgerStore } from '../contexts/LedgerContext';
import { listLatestBatches } from '../db/dishes';
import type { StoredBatch } from '../domain/entities/batch';
import { cacheKeys } from './cacheKeys';

/** Lists the latest batch of the most recent dishes that contain every word of `typedName`. */
export function useEarlierDishes(typedName: string): UseQueryResult<StoredBatch[]> {
  const { database } = useLedgerStore();
  return useQuery({
    queryKey: cacheKeys.latestBatches(typedName),
    queryFn: () => listLatestBatches(database, typedName),
    placeholderData: keepPreviousData,
  });
}
