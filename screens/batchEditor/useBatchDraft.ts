import { type Dispatch, type SetStateAction, useCallback, useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { createDishFromTemplate } from '../../domain/catalog/dishTemplate';
import { type DayKey, moveToDay } from '../../domain/days';
import {
  applyDish,
  areDraftsEqual,
  type BatchDraft,
  createBlankDraft,
  createDishFromBatch,
  createEditDraft,
} from '../../domain/draft/batchDraft';
import { restoreDraft } from '../../domain/draft/storedDraft';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { type EditorSource, useStoreDraft } from '../../hooks/ledger/useBatchDrafts';
import type { Services } from '../../services/services';

export interface DraftSource extends EditorSource {
  templateId?: string;
  dayKey?: DayKey;
}

export interface DraftState {
  draft: BatchDraft;
  setDraft: Dispatch<SetStateAction<BatchDraft>>;
  updateDraft: (changes: Partial<BatchDraft>) => void;
  /** What the editor shows when no stored draft exists. */
  initialDraft: BatchDraft;
  hasChanges: boolean;
  deleteStoredDraft: () => void;
}

/** The props of a part of the form. */
export interface DraftProps {
  state: DraftState;
  context: ParseContext;
}

/** The props of a memoised part: only its own `Fields`, so typing elsewhere does not render it. */
export type DraftFieldProps<Fields extends keyof BatchDraft> = Pick<BatchDraft, Fields> & {
  setDraft: DraftState['setDraft'];
  context: ParseContext;
};

function createInitialDraft(
  { batch, sourceBatch, templateId, dayKey }: DraftSource,
  context: ParseContext,
  { generateId, ingredientSource }: Services,
): BatchDraft {
  if (batch) {
    return createEditDraft(batch);
  }
  const blankDraft = createBlankDraft(dayKey ? moveToDay(Date.now(), dayKey) : Date.now());
  if (sourceBatch) {
    return applyDish(blankDraft, createDishFromBatch(sourceBatch, context, generateId));
  }
  const template = ingredientSource.listTemplates().find(({ id }) => id === templateId);
  return template
    ? applyDish(blankDraft, createDishFromTemplate(template, { ...context, generateId }))
    : blankDraft;
}

/** Holds the editor's contents, and stores each change so that it survives a kill. */
export function useBatchDraft(source: DraftSource, context: ParseContext): DraftState {
  const services = useServices();
  const storeDraft = useStoreDraft(source.batch?.id);
  const [initialDraft] = useState(() => createInitialDraft(source, context, services));
  const [draft, setDraft] = useState(() =>
    source.storedDraft ? restoreDraft(source.storedDraft, context) : initialDraft,
  );
  const updateDraft = useCallback(
    (changes: Partial<BatchDraft>) => setDraft(current => ({ ...current, ...changes })),
    [],
  );
  const hasChanges = !areDraftsEqual(draft, initialDraft);

  useEffect(() => storeDraft(hasChanges ? draft : null), [draft, hasChanges, storeDraft]);

  return {
    draft,
    setDraft,
    updateDraft,
    initialDraft,
    hasChanges,
    deleteStoredDraft: () => storeDraft(null),
  };
}
