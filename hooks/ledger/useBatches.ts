import type { UseQueryResult } from '@tanstack/react-query';

import { createBatch, updateBatch, type BatchEdit, type NewBatch } from '../../db/batches';
import { findBatch } from '../../db/batchQueries';
import type { StoredBatch } from '../../domain/entities/batch';
import { cacheKeys } from '../cacheKeys';
import { useLedgerMutation, type LedgerMutation } from './useLedgerMutation';
import { useLedgerQuery } from './useLedgerQuery';

export function useBatch(batchId: string): UseQueryResult<StoredBatch | null> {
  return useLedgerQuery(cacheKeys.batch(batchId), database => findBatch(database, batchId));
}

export function useCreateBatch(): LedgerMutation<NewBatch, string> {
  return useLedgerMutation(createBatch);
}

export function useUpdateBatch(): LedgerMutation<BatchEdit> {
  return useLedgerMutation(updateBatch);
}
