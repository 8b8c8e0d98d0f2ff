import type { BatchIngredient } from '../entities/batch';
import { createBatchIngredient } from '../lines/batchIngredient';
import type { ParseContext, ParsedLine } from '../lines/parsedLine';
import { parseLine } from '../lines/parseLine';
import { parseList, type ParsedList } from '../lines/parseList';

/** A line that can be saved. */
export interface ResolvedLine extends BatchIngredient {
  /** The food's name as typed, if the line was typed in this draft. */
  phrase?: string;
}

/** A typed line that waits for the user's choice. */
export interface FlaggedLine extends ParsedLine {
  id: string;
}

export type DraftLine = ResolvedLine | FlaggedLine;

export function isFlaggedLine(line: DraftLine): line is FlaggedLine {
  return 'unsure' in line;
}

export function isResolvedLine(line: DraftLine): line is ResolvedLine {
  return !isFlaggedLine(line);
}

export function toDraftLine(id: string, line: ParsedLine, { measures }: ParseContext): DraftLine {
  const { ingredient, needsReview, phrase } = line;
  return ingredient && !needsReview
    ? { ...createBatchIngredient({ ...line, id, ingredient }, measures), phrase }
    : { ...line, id };
}

/** Reads the line field. Unlike a pasted list, text that looks like a heading is kept. */
export function parseTypedText(text: string, context: ParseContext): ParsedList {
  const list = parseList(text, context);
  const isDropped = list.status === 'parsed' && list.lines.length === 0 && text.trim() !== '';
  return isDropped ? { status: 'parsed', lines: [parseLine(text, context)], headings: [] } : list;
}

/** Replaces the line that has the ID of `line`, or appends `line`. */
export function upsertLine(lines: DraftLine[], line: DraftLine): DraftLine[] {
  return lines.some(({ id }) => id === line.id)
    ? lines.map(oldLine => (oldLine.id === line.id ? line : oldLine))
    : [...lines, line];
}
