import { useMemo, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import {
  type DraftLine,
  type FlaggedLine,
  isFlaggedLine,
  toDraftLine,
  upsertLine,
} from '../../domain/draft/draftLine';
import { type LineSubject, toLineSubject } from '../../domain/draft/lineForm';
import type { BatchIngredient } from '../../domain/entities/batch';
import type { Ingredient } from '../../domain/entities/ingredient';
import { correctLine, type LineChange } from '../../domain/lines/correctLine';
import { useSaveCorrection } from '../../hooks/ledger/useParseContext';
import { useIngredientPicker } from '../ingredients/useIngredientPicker';
import type { DraftProps } from './useBatchDraft';

export interface LineActions {
  removeLine: (lineId: string) => void;
  correctFlaggedLine: (line: FlaggedLine, change: LineChange) => void;
  searchFlaggedLine: (line: FlaggedLine) => void;
  searchNewLine: () => void;
  openEditor: (line: DraftLine) => void;
  closeEditor: () => void;
  changeFood: (subject: LineSubject) => void;
  saveEditedLine: (subject: LineSubject, line: BatchIngredient) => void;
}

interface LineState {
  /** The line that the line editor shows. */
  editedSubject: LineSubject | null;
  /** Keeps its identity while the user types, so the list of lines does not render again. */
  actions: LineActions;
}

export function useLineActions({ state: { setDraft }, context }: DraftProps): LineState {
  const { generateId } = useServices();
  const { mutate: saveCorrection } = useSaveCorrection();
  const pickIngredient = useIngredientPicker();
  const [editedSubject, setEditedSubject] = useState<LineSubject | null>(null);

  const actions = useMemo((): LineActions => {
    function saveLine(line: DraftLine): void {
      setDraft(draft => ({ ...draft, lines: upsertLine(draft.lines, line) }));
    }

    function correctFlaggedLine(line: FlaggedLine, change: LineChange): void {
      if (change.ingredient) {
        saveCorrection({ phrase: line.phrase, ingredientId: change.ingredient.id });
      }
      saveLine(toDraftLine(line.id, correctLine(line, change, context), context));
    }

    function openEditor(line: DraftLine): void {
      if (!isFlaggedLine(line)) {
        setEditedSubject({ ...toLineSubject(line, context.index), phrase: line.phrase });
      } else if (line.ingredient) {
        setEditedSubject({ ...line, ingredient: line.ingredient, unit: line.unit ?? 'g' });
      }
    }

    function openNewLine(ingredient: Ingredient): void {
      setEditedSubject({ id: generateId(), ingredient, quantity: null, unit: 'g' });
    }

    function saveEditedLine({ phrase }: LineSubject, line: BatchIngredient): void {
      // Swapping a food that was read correctly is a change of recipe, so it is not remembered.
      if (phrase !== undefined && Object.hasOwn(context.corrections, phrase)) {
        saveCorrection({ phrase, ingredientId: line.ingredientId });
      }
      saveLine({ ...line, phrase });
      setEditedSubject(null);
    }

    return {
      correctFlaggedLine,
      openEditor,
      saveEditedLine,
      closeEditor: () => setEditedSubject(null),
      removeLine: lineId => {
        setDraft(draft => ({ ...draft, lines: draft.lines.filter(({ id }) => id !== lineId) }));
        setEditedSubject(null);
      },
      searchFlaggedLine: line =>
        pickIngredient(line.typedName, ingredient => correctFlaggedLine(line, { ingredient })),
      searchNewLine: () => pickIngredient('', openNewLine),
      changeFood: subject =>
        pickIngredient('', ingredient => setEditedSubject({ ...subject, ingredient })),
    };
  }, [context, generateId, pickIngredient, saveCorrection, setDraft]);

  return { editedSubject, actions };
}
