import { useState } from 'react';

import {
  type UnsavedChangesGuard,
  useUnsavedChangesGuard,
} from '../../components/useUnsavedChangesGuard';
import type { StoredBatch } from '../../domain/entities/batch';
import type { Serving } from '../../domain/entities/serving';
import { isBeforeCooking } from '../../domain/ledger/ledgerRules';
import { isPortionCount } from '../../domain/meals/mealDraft';
import { useDeleteServing, useUpdateServing } from '../../hooks/ledger/useServings';
import { useSingleSave } from '../../hooks/ledger/useSingleSave';

type ServingValues = Pick<Serving, 'memberId' | 'servedAt'> & { katoris: number | null };

const FIELD_NAMES = ['memberId', 'katoris', 'servedAt'] as const;

interface ServingFormState {
  values: ServingValues;
  hasChanges: boolean;
  isBeforeCookedAt: boolean;
  isPending: boolean;
  guard: UnsavedChangesGuard;
  changeValues: (changes: Partial<ServingValues>) => void;
  saveServing: (options: { shouldMoveCookedAt: boolean }) => void;
  deleteServing: () => void;
}

export function useServingForm(serving: Serving, batch: StoredBatch): ServingFormState {
  // Only the changes are state, so the other fields follow an edit synced from another phone.
  const [changes, setChanges] = useState<Partial<ServingValues>>({});
  const values = { ...serving, ...changes };
  const { memberId, katoris, servedAt } = values;
  const hasChanges = FIELD_NAMES.some(name => values[name] !== serving[name]);
  const guard = useUnsavedChangesGuard(hasChanges);
  const update = useUpdateServing();
  const { mutate: deleteServing } = useDeleteServing();

  const updateOnce = useSingleSave(update, guard.closeScreen);

  return {
    values,
    hasChanges,
    isBeforeCookedAt:
      batch.batchType === 'cooked' &&
      servedAt !== serving.servedAt &&
      isBeforeCooking(servedAt, batch.cookedAt),
    isPending: update.isPending,
    guard,
    changeValues: nextChanges => setChanges(current => ({ ...current, ...nextChanges })),
    saveServing: options => {
      if (isPortionCount(katoris)) {
        updateOnce({ servingId: serving.id, memberId, katoris, servedAt, ...options });
      }
    },
    // Leaving first keeps the screen from showing its "deleted" state on the way out.
    deleteServing: () => {
      guard.closeScreen();
      deleteServing(serving.id);
    },
  };
}
