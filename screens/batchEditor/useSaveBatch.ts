import { useState } from 'react';

import type { BatchFields, StoredBatch } from '../../domain/entities/batch';
import type { Ingredient } from '../../domain/entities/ingredient';
import { hasOutdatedServings } from '../../domain/portions';
import type { IngredientIndex } from '../../domain/search/ingredientIndex';
import { useCreateBatch, useUpdateBatch } from '../../hooks/ledger/useBatches';
import { useSingleSave } from '../../hooks/ledger/useSingleSave';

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
  const createOnce = useSingleSave(creation, (_, batchId) => onSaved(batchId));
  const updateOnce = useSingleSave(update, ({ batchId }) => onSaved(batchId));

  /** Leaves out the batch's earlier ingredients, so an edit does not bring back a deleted one. */
  function listAddedIngredients({ lines }: BatchFields): Ingredient[] {
    return lines
      .filter(line => !batch?.lines.some(({ ingredientId }) => ingredientId === line.ingredientId))
      .flatMap(line => index.findOption(line.ingredientId)?.ingredient ?? []);
  }

  function writeBatch(fields: BatchFields, shouldRecomputeServings: boolean): void {
    const ingredients = listAddedIngredients(fields);
    if (batch) {
      updateOnce({ batchId: batch.id, fields, ingredients, shouldRecomputeServings });
    } else {
      createOnce({ fields, ingredients });
    }
  }

  return {
    isSaving: creation.isPending || update.isPending,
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
