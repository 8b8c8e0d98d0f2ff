import { limits } from '../limits';
import type { ParseContext } from '../lines/parsedLine';
import { listLimits, type ParsedList } from '../lines/parseList';
import type { BatchDraft } from './batchDraft';
import { parseTypedText, toDraftLine } from './draftLine';

export const LINE_COUNT_MESSAGE = `A pot can have at most ${limits.lineCount} ingredients.`;

/** Returns the reason for refusing `list` in a draft of `lineCount` lines, or null. */
export function getListError(list: ParsedList, lineCount: number, locale: string): string | null {
  if (list.status === 'tooManyCharacters') {
    const limit = listLimits.characterCount.toLocaleString(locale);
    return `That is too long. Use at most ${limit} characters.`;
  }
  const isWithinLimit =
    list.status === 'parsed' && lineCount + list.lines.length <= limits.lineCount;
  return isWithinLimit ? null : LINE_COUNT_MESSAGE;
}

/** Moves the text of `field`, read as `list`, into the lines. A refused list changes nothing. */
export function appendLines(
  draft: BatchDraft,
  { field, list }: { field: 'lineText' | 'pastedText'; list: ParsedList },
  context: ParseContext,
  generateId: () => string,
): BatchDraft {
  if (list.status !== 'parsed' || getListError(list, draft.lines.length, context.locale)) {
    return draft;
  }
  const newLines = list.lines.map(line => toDraftLine(generateId(), line, context));
  return { ...draft, [field]: '', lines: [...draft.lines, ...newLines] };
}

export function appendTypedText(
  draft: BatchDraft,
  context: ParseContext,
  generateId: () => string,
): BatchDraft {
  const list = parseTypedText(draft.lineText, context);
  return appendLines(draft, { field: 'lineText', list }, context, generateId);
}
