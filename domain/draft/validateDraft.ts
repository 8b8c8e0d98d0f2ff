import { batchSchema, type BatchFields, type StoredBatch } from '../entities/batch';
import type { Formats } from '../formats';
import { describeServedPortions } from '../labels';
import { limits } from '../limits';
import type { ParseContext } from '../lines/parsedLine';
import { getServedKatoris } from '../portions';
import { LINE_COUNT_MESSAGE } from './appendLines';
import type { BatchDraft } from './batchDraft';
import { isFlaggedLine, isResolvedLine } from './draftLine';
import { getDraftYield } from './draftYield';
import { LINE_WEIGHT_MESSAGE } from './lineForm';

export const draftFields = ['dishName', 'lines', 'yield', 'note'] as const;

export type DraftField = (typeof draftFields)[number];

export interface DraftValidation {
  /** Null while any field has an error. */
  fields: BatchFields | null;
  errors: Record<DraftField, string | undefined>;
}

interface ValidationContext extends Pick<ParseContext, 'locale' | 'measures'> {
  formats: Formats;
  /** The batch that the draft edits. */
  batch: StoredBatch | null;
}

function getLinesError({ lines, lineText, pastedText }: BatchDraft): string | undefined {
  const flaggedLines = lines.filter(isFlaggedLine);
  const oversizedLine = lines.filter(isResolvedLine).find(line => line.grams > limits.lineGrams);
  if (pastedText.trim() !== '') {
    return 'Your pasted list isn’t in the pot yet. Add it or clear it.';
  }
  if (lines.length === 0) {
    return 'Add at least one ingredient.';
  }
  if (lines.length > limits.lineCount) {
    return LINE_COUNT_MESSAGE;
  }
  if (lineText.trim() !== '') {
    return 'The last ingredient you typed couldn’t be added. Change it or clear it.';
  }
  if (flaggedLines.length > 0) {
    return flaggedLines.length === 1
      ? 'Check the marked ingredient before saving.'
      : `Check the ${flaggedLines.length} marked ingredients before saving.`;
  }
  return oversizedLine && `${oversizedLine.name}: ${LINE_WEIGHT_MESSAGE}`;
}

function getYieldError(draft: BatchDraft, context: ValidationContext): string | undefined {
  const { batch, formats } = context;
  const yieldKatori = getDraftYield(draft, context);
  if (yieldKatori === null) {
    return 'Enter how much it made, as a number above 0.';
  }
  if (yieldKatori > limits.yieldKatori) {
    return `A pot can make at most ${formats.formatPortions(limits.yieldKatori, draft.portionUnit)}.`;
  }
  // Two offline phones can together serve more than the yield, so an unchanged yield passes.
  if (batch && yieldKatori !== batch.yieldKatori && yieldKatori < getServedKatoris(batch)) {
    return describeServedPortions(getServedKatoris(batch), batch.portionUnit, formats);
  }
  return undefined;
}

export function validateDraft(draft: BatchDraft, context: ValidationContext): DraftValidation {
  const dishName = draft.dishName.trim();
  const note = draft.note.trim() || null;
  const yieldKatori = getDraftYield(draft, context);
  const errors = {
    dishName: batchSchema.shape.dishName.safeParse(dishName).error?.issues[0]?.message,
    lines: getLinesError(draft),
    yield: getYieldError(draft, context),
    note: batchSchema.shape.note.safeParse(note).error?.issues[0]?.message,
  };
  if (yieldKatori === null || Object.values(errors).some(Boolean)) {
    return { fields: null, errors };
  }
  const { cookedAt, portionUnit } = draft;
  const { katoriMl } = context.measures;
  const lines = draft.lines.filter(isResolvedLine);
  return {
    fields: { dishName, cookedAt, yieldKatori, portionUnit, katoriMl, note, lines },
    errors,
  };
}
