import { limits } from '../limits';
import type { ParseContext, ParsedLine } from './parsedLine';
import { parseLine } from './parseLine';
import { tokenizeLine } from './tokenizeLine';
import { headingWords } from './vocabulary/noteWords';

export const listLimits = { lineCount: limits.lineCount, characterCount: 10_000 } as const;

export type ParsedList =
  | { status: 'parsed'; lines: ParsedLine[]; headings: string[] }
  | { status: 'tooManyLines' | 'tooManyCharacters' };

/** A comma between digits is part of a number, and one in brackets is part of an aside. */
const ITEM_SEPARATOR = /(?:;|,(?!\d)|, )(?![^(]*\))/;

function hasFoodAndAmount({ ingredient, quantity, unsure }: ParsedLine): boolean {
  return ingredient !== null && (quantity !== null || !unsure.amount) && !unsure.food;
}

function isHeading(line: ParsedLine): boolean {
  const [firstWord = ''] = tokenizeLine(line.text);
  const isMarked = /^#|:[\s*_]*$|के लिए\s*$|ke liye\s*$/i.test(line.text);
  const isKnownFood = line.ingredient !== null && !line.unsure.food;
  if (isKnownFood) {
    return (
      isMarked && line.quantity === null && !line.details.isUnmeasured && /^#|:/.test(line.text)
    );
  }
  const hasAmount = line.quantity !== null && !/^serv/.test(firstWord);
  return !hasAmount && (isMarked || headingWords.has(firstWord));
}

/** Splits "2 onions, 3 tomatoes" into two lines, but leaves "2 onions, chopped" as one. */
function parseItems(text: string, context: ParseContext): ParsedLine[] {
  const parts = text.split(ITEM_SEPARATOR).filter(part => part.trim() !== '');
  const items = parts.length > 1 ? parts.map(part => parseLine(part, context)) : [];
  return items.length > 1 && items.every(hasFoodAndAmount) ? items : [parseLine(text, context)];
}

/** Reads pasted text: one ingredient per line, skipping blank lines, rules and headings. */
export function parseList(text: string, context: ParseContext): ParsedList {
  if (text.length > listLimits.characterCount) {
    return { status: 'tooManyCharacters' };
  }
  const rows = text.split(/[\r\n\u2028]+/).filter(row => tokenizeLine(row).length > 0);
  if (rows.length > listLimits.lineCount) {
    return { status: 'tooManyLines' };
  }
  const parsedRows = rows.flatMap(row => parseItems(row, context));
  const lines = parsedRows.filter(line => !isHeading(line));
  if (lines.length > listLimits.lineCount) {
    return { status: 'tooManyLines' };
  }
  return { status: 'parsed', lines, headings: parsedRows.filter(isHeading).map(line => line.text) };
}
