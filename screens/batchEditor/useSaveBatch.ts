import { useRef, useState } from 'react';

import type { BatchFields } from '../../db/batches';
import type { StoredBatch } from '../../domain/entities/batch';
import type { Ingredient } from '../../domain/entities/ingredient';
import { hasOutdatedServings } from '../../domain/portions';
import type { IngredientIndex } from '../../domain/search/ingredientIndex';
import { useCreateBatch, useUpdateBatch } from '../../hooks/useBatches';

interface SaveOptions {
  /** Null for a new batch. */
  batch: StoredBatch | null;
  index: IngredientIndex;
  onSaved: (batchId: string) => void;
}

export interface BatchSave {
  isSaving: boolean;
  /** The edit that waits for the answer to the recompute question. */
  pendingFields: BatchFields | null;
  saveFields: (fields: BatchFields) => void;
  answerRecompute: (shouldRecomputeServings: boolean) => void;
  cancelRecompute: () => void;
}

export function useSaveBatch({ batch, index, onSaved }: SaveOptions): BatchSave {
  const creation = useCreateBatch();
  const update = useUpdateBatch();
  const [pendingFields, setPendingFields] = useState<BatchFields | null>(null);
  // A ref, because a second tap can arrive before the button shows that it is pending.
  const isWriteStarted = useRef(false);

  /** Leaves out the batch's earlier ingredients, so an edit does not bring back a deleted one. */
  function listAddedIngredients({ lines }: BatchFields): Ingredient[] {
    return lines
      .filter(line => !batch?.lines.some(({ ingredientId }) => ingredientId === line.ingredientId))
      .flatMap(line => index.findOption(line.ingredientId)?.ingredient ?? []);
  }

  function writeBatch(fields: BatchFields, shouldRecomputeServings: boolean): void {
    if (isWriteStarted.current) {
      return;
    }
    isWriteStarted.current = true;
    const onError = (): void => {
      isWriteStarted.current = false;
    };
    const ingredients = listAddedIngredients(fields);
    if (batch) {
      const edit = { batchId: batch.id, fields, ingredients, shouldRecomputeServings };
      update.mutate(edit, { onError, onSuccess: () => onSaved(batch.id) });
    } else {
      creation.mutate({ fields, ingredients }, { onError, onSuccess: onSaved });
    }
  }

  return {
    isSaving: [creation, update].some(({ isPending, isSuccess }) => isPending || isSuccess),
    pendingFields,
    saveFields: fields =>
      batch && hasOutdatedServings(batch, fields)
        ? setPendingFields(fields)
        : writeBatch(fields, false),
    answerRecompute: shouldRecomputeServings => {
      setPendingFields(null);
      if (pendingFields) {
        writeBatch(pendingFields, shouldRecomputeServings);
      }
    },
    cancelRecompute: () => setPendingFields(null),
  };
}
