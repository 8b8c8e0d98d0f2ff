import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useLedgerStore } from '../contexts/LedgerContext';
import { listDishKeys, listLatestBatches } from '../db/dishes';
import type { StoredBatch } from '../domain/entities/batch';
import { normalizeText } from '../domain/text';
import { cacheKeys } from './cacheKeys';
import { useLedgerQuery } from './useLedgerQuery';

/** A household cooks about six dishes a day, so this reaches back to yesterday's. */
const DISH_COUNT = 10;

interface EarlierDishesQuery {
  data: StoredBatch[] | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/** Lists the latest batch of the most recent dishes that contain every word of `typedName`. */
export function useEarlierDishes(typedName: string): EarlierDishesQuery {
  const { database } = useLedgerStore();
  const keysQuery = useLedgerQuery(cacheKeys.dishKeys, listDishKeys);
  const words = normalizeText(typedName).split(' ');
  const dishKeys = (keysQuery.data ?? [])
    .filter(dishKey => words.every(word => dishKey.includes(word)))
    .slice(0, DISH_COUNT);
  const batchesQuery = useQuery({
    queryKey: cacheKeys.latestBatches(dishKeys),
    queryFn: () => listLatestBatches(database, dishKeys),
    enabled: keysQuery.isSuccess,
    placeholderData: keepPreviousData,
  });

  return {
    data: batchesQuery.data,
    isError: keysQuery.isError || batchesQuery.isError,
    refetch: keysQuery.isError ? keysQuery.refetch : batchesQuery.refetch,
  };
}
