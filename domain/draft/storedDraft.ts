import { z } from 'zod';

import { batchIngredientSchema, portionUnits } from '../entities/batch';
import type { ParseContext } from '../lines/parsedLine';
import { parseLine } from '../lines/parseLine';
import type { BatchDraft } from './batchDraft';
import { isFlaggedLine, toDraftLine } from './draftLine';

/** Scaling can take a line past the limits, which are checked on saving. */
const resolvedLineSchema = batchIngredientSchema.extend({
  quantity: z.number(),
  grams: z.number(),
  householdQuantity: z.number().nullable(),
  phrase: z.string().optional(),
});

/** A flagged line is stored as its text, so the format does not depend on the parser's. */
const flaggedLineSchema = z.object({ id: z.string(), text: z.string() });

export const storedDraftSchema = z.object({
  dishName: z.string(),
  cookedAt: z.number(),
  lines: z.array(z.union([resolvedLineSchema, flaggedLineSchema])),
  lineText: z.string(),
  pastedText: z.string(),
  yieldMode: z.enum(['count', 'volume']),
  yieldCount: z.number().nullable(),
  volumeText: z.string(),
  portionUnit: z.enum(portionUnits),
  note: z.string(),
  scale: z.object({ factor: z.number(), baseYield: z.number() }).nullable(),
});

export type StoredDraft = z.infer<typeof storedDraftSchema>;

export function toStoredDraft(draft: BatchDraft): StoredDraft {
  const lines = draft.lines.map(line =>
    isFlaggedLine(line) ? { id: line.id, text: line.text } : line,
  );
  return { ...draft, lines };
}

export function restoreDraft(storedDraft: StoredDraft, context: ParseContext): BatchDraft {
  const lines = storedDraft.lines.map(line =>
    'text' in line ? toDraftLine(line.id, parseLine(line.text, context), context) : line,
  );
  return { ...storedDraft, lines };
}
