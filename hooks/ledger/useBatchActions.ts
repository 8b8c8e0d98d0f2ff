import { showToast, showUndoToast } from '../../components/toast';
import { deleteBatch, restoreBatch, setBatchStatus } from '../../db/batches';
import type { Batch, ClosedStatus } from '../../domain/entities/batch';
import { useLedgerMutation, type LedgerMutation } from './useLedgerMutation';

type NamedBatch = Pick<Batch, 'id' | 'dishName'>;

/** Marks a batch finished or discarded, and confirms with a toast that offers Undo. */
export function useCloseBatch(): (batch: NamedBatch, status: ClosedStatus) => void {
  const { mutate: setStatus } = useLedgerMutation(setBatchStatus);
  const { mutate: closeBatch } = useLedgerMutation(
    (store, change: { batchId: string; dishName: string; status: ClosedStatus }) =>
      setBatchStatus(store, change),
    (_result, { batchId, dishName, status }) =>
      showUndoToast(`${dishName} marked ${status}`, () => setStatus({ batchId, status: 'open' })),
  );
  return ({ id, dishName }, status) => closeBatch({ batchId: id, dishName, status });
}

export function useReopenBatch(): LedgerMutation<NamedBatch> {
  return useLedgerMutation(
    (store, batch) => setBatchStatus(store, { batchId: batch.id, status: 'open' }),
    (_result, batch) => showToast({ message: `${batch.dishName} is back in the kitchen` }),
  );
}

/** Confirms with a toast that offers Undo. */
export function useDeleteBatch(): LedgerMutation<NamedBatch> {
  const { mutate: undoDelete } = useLedgerMutation(restoreBatch);
  return useLedgerMutation(
    (store, batch) => deleteBatch(store, batch.id),
    (_result, batch) => showUndoToast(`${batch.dishName} deleted`, () => undoDelete(batch.id)),
  );
}
