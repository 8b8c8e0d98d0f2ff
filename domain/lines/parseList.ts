import { limits } from '../limits';
import type { ParseContext, ParsedLine } from './parsedLine';
import { parseLine } from './parseLine';
import { isNumberToken } from './readQuantity';
import { tokenizeLine } from './tokenizeLine';
import { headingWords } from './vocabulary/noteWords';

export const listLimits = { lineCount: limits.lineCount, characterCount: 10_000 } as const;

export type ParsedList =
  | { status: 'parsed'; lines: ParsedLine[]; headings: string[] }
  | { status: 'tooManyLines' | 'tooManyCharacters' };

/** Leaves room for a heading above each line, and refuses more without parsing it. */
const MAX_ROW_COUNT = 2 * listLimits.lineCount;

/** A comma between digits is part of a number, and one in brackets is part of an aside. */
const ITEM_SEPARATOR = /(?:;|,(?!\d))(?![^(]*\))/;

const HEADING_MARK = /^\s*#|:[\s*_]*$/;
const HINDI_HEADING_END = /(के लिए|ke liye)\s*$/i;
const SERVING_COUNT = /^\W*(serves|servings?|ingredients?)\b/i;

function startsWithHeadingWord(text: string): boolean {
  return headingWords.has(tokenizeLine(text)[0] ?? '');
}

/** Removes the label from "For the tadka: 2 tbsp ghee". */
function removeLabel(row: string): string {
  const content = row.slice(row.indexOf(':') + 1);
  const hasLabel = startsWithHeadingWord(row) && /\p{L}/u.test(content);
  return hasLabel ? content : row;
}

function isHeading(row: string, context: ParseContext): boolean {
  if (HEADING_MARK.test(row) || SERVING_COUNT.test(row)) {
    return !isNumberToken(tokenizeLine(row)[0] ?? '');
  }
  if (startsWithHeadingWord(row)) {
    return parseLine(row, context).quantity === null;
  }
  // "तड़के के लिए" is a heading, but "तेल तलने के लिए" (oil for frying) names a food.
  return (
    HINDI_HEADING_END.test(row) &&
    parseLine(row, context).unsure.food !== undefined &&
    !/\d/.test(row)
  );
}

/** A part with a food and an amount, or with a food that needs none, is not a note. */
function startsItem(part: string, context: ParseContext): boolean {
  const { ingredient, quantity, needsReview } = parseLine(part, context);
  const hasOpeningNumber = isNumberToken(tokenizeLine(part)[0] ?? '');
  return ingredient !== null && (!needsReview || (quantity !== null && hasOpeningNumber));
}

/** Splits "2 onions, chopped, 3 tomatoes" before "3 tomatoes". */
function splitItems(row: string, context: ParseContext): string[] {
  const [firstPart = '', ...otherParts] = row.split(ITEM_SEPARATOR);
  const items = [firstPart];
  for (const part of otherParts) {
    items.push(startsItem(part, context) ? part : `${items.pop()},${part}`);
  }
  return items;
}

/** Reads pasted text: one ingredient per line, skipping blank lines, rules and headings. */
export function parseList(text: string, context: ParseContext): ParsedList {
  if (text.length > listLimits.characterCount) {
    return { status: 'tooManyCharacters' };
  }
  const rows = text
    .split(/[\r\n\u2028]+/)
    .filter(row => tokenizeLine(row).length > 0)
    .map(removeLabel);
  if (rows.length > MAX_ROW_COUNT) {
    return { status: 'tooManyLines' };
  }
  const headings = rows.filter(row => isHeading(row, context));
  const items = rows
    .filter(row => !headings.includes(row))
    .flatMap(row => splitItems(row, context));
  if (items.length > listLimits.lineCount) {
    return { status: 'tooManyLines' };
  }
  return { status: 'parsed', lines: items.map(item => parseLine(item, context)), headings };
}
