import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useLedgerStore } from '../../contexts/LedgerContext';
import { useServices } from '../../contexts/ServicesContext';
import { readBatchDraft, writeBatchDraft } from '../../db/batchDrafts';
import { findBatch } from '../../db/batchQueries';
import type { BatchDraft } from '../../domain/draft/batchDraft';
import { toStoredDraft, type StoredDraft } from '../../domain/draft/storedDraft';
import type { StoredBatch } from '../../domain/entities/batch';
import { cacheKeys } from '../cacheKeys';

export interface EditorSource {
  /** The batch to edit. */
  batch: StoredBatch | null;
  /** The batch to cook again. */
  sourceBatch: StoredBatch | null;
  storedDraft: StoredDraft | null;
}

/**
 * Reads once for each opening of the editor, so no later change can replace the form.
 * The data is null if the requested batch is deleted.
 */
export function useEditorSource(
  batchId?: string,
  sourceBatchId?: string,
): UseQueryResult<EditorSource | null> {
  const { database, keyValueStore } = useLedgerStore();
  return useQuery({
    queryKey: cacheKeys.editorSource(batchId, sourceBatchId),
    queryFn: async () => {
      const batch = batchId ? await findBatch(database, batchId) : null;
      const sourceBatch = sourceBatchId ? await findBatch(database, sourceBatchId) : null;
      const isDeleted = (batchId && !batch) || (sourceBatchId && !sourceBatch);
      return isDeleted
        ? null
        : { batch, sourceBatch, storedDraft: await readBatchDraft(keyValueStore, batchId) };
    },
    gcTime: 0,
  });
}

/** Returns a function that stores the draft, or deletes it if given null. */
export function useStoreDraft(batchId: string | undefined): (draft: BatchDraft | null) => void {
  const { keyValueStore, crashReporter } = useServices();
  return useCallback(
    draft => {
      // The form still holds the draft, and Save shows the error if storage keeps failing.
      writeBatchDraft(keyValueStore, batchId, draft && toStoredDraft(draft)).catch(error =>
        crashReporter.reportError(error),
      );
    },
    [batchId, crashReporter, keyValueStore],
  );
}
