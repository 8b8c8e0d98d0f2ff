import type { ParseContext } from '../lines/parsedLine';
import { scaleLine } from '../lines/scaleLine';
import { parseNumber } from '../numbers';
import { convertVolumeToYield, roundYield } from '../portions';
import { getUnitMl } from '../units';
import type { BatchDraft } from './batchDraft';
import { isFlaggedLine } from './draftLine';

export const scaleFactors = [0.5, 1, 1.5, 2] as const;

type YieldContext = Pick<ParseContext, 'locale' | 'measures'>;

export type YieldFields = Pick<
  BatchDraft,
  'yieldMode' | 'yieldCount' | 'volumeText' | 'portionUnit'
>;

/** Returns the yield as it will be saved, or null if no amount above 0 is entered. */
export function getDraftYield(
  draft: YieldFields,
  { locale, measures }: YieldContext,
): number | null {
  if (draft.yieldMode === 'count' || draft.portionUnit === 'piece') {
    return draft.yieldCount ? roundYield(draft.yieldCount) : null;
  }
  const volumeMl = parseNumber(draft.volumeText, locale);
  return volumeMl ? convertVolumeToYield(volumeMl, getUnitMl(draft.portionUnit, measures)) : null;
}

/** Pieces have no volume, so entering one changes them to katoris. */
export function toggleYieldMode(draft: BatchDraft, context: YieldContext): BatchDraft {
  if (draft.yieldMode === 'volume') {
    const yieldCount = getDraftYield(draft, context) ?? draft.yieldCount;
    return { ...draft, yieldMode: 'count', yieldCount };
  }
  const portionUnit = draft.portionUnit === 'piece' ? 'katori' : draft.portionUnit;
  return { ...draft, yieldMode: 'volume', portionUnit };
}

/** Scales the lines and the yield from the draft's current factor to `factor`. */
export function scaleDraft(draft: BatchDraft, factor: number, context: YieldContext): BatchDraft {
  if (!draft.scale) {
    return draft;
  }
  const { factor: oldFactor, baseYield: oldBaseYield } = draft.scale;
  const currentYield = getDraftYield(draft, context);
  // Scaling the rounded yield would drift: half of 4.5 is 2.5, and twice that is 5.
  const isYieldEdited =
    currentYield !== null && currentYield !== roundYield(oldBaseYield * oldFactor);
  const baseYield = isYieldEdited ? currentYield / oldFactor : oldBaseYield;
  return {
    ...draft,
    lines: draft.lines.map(line =>
      isFlaggedLine(line) ? line : scaleLine(line, factor / oldFactor),
    ),
    yieldMode: 'count',
    yieldCount: roundYield(baseYield * factor),
    scale: { factor, baseYield },
  };
}
