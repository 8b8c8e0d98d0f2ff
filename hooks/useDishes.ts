import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { listLatestBatches } from '../db/dishes';
import type { StoredBatch } from '../domain/entities/batch';
import { cacheKeys } from './cacheKeys';
import { useLedgerQuery } from './useLedgerQuery';

/** Lists the latest batch of the most recent dishes that contain every word of `typedName`. */
export function useEarlierDishes(typedName: string): UseQueryResult<StoredBatch[]> {
  return useLedgerQuery(
    cacheKeys.latestBatches(typedName),
    database => listLatestBatches(database, typedName),
    {
      placeholderData: keepPreviousData,
    },
  );
}
