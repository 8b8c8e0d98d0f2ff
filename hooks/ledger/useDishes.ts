import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { listLatestBatches } from '../../db/dishes';
import type { StoredBatch } from '../../domain/entities/batch';
import { cacheKeys } from '../cacheKeys';
import { useLedgerQuery } from './useLedgerQuery';

export interface EarlierDishes {
  /** The name that was looked up. It lags behind the requested one while that loads. */
  typedName: string;
  batches: StoredBatch[];
}

/** Lists the latest batch of the most recent dishes that contain every word of `typedName`. */
export function useEarlierDishes(typedName: string): UseQueryResult<EarlierDishes> {
  return useLedgerQuery(
    cacheKeys.latestBatches(typedName),
    async database => ({ typedName, batches: await listLatestBatches(database, typedName) }),
    { placeholderData: keepPreviousData },
  );
}
