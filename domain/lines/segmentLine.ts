import { fillerWords, qualifierByWord } from '../search/nameVocabulary';
import { isNumberToken } from './readQuantity';
import { noteStartWords } from './vocabulary/noteWords';
import { rangeWords } from './vocabulary/numberWords';

/** "1 cup atta (wheat flour), sifted" has the head "1 cup atta", one aside and one note. */
export interface LineSegments {
  head: string[];
  /** Bracketed text before the first note. It often holds another name of the food. */
  asides: string[][];
  notes: string[][];
}

function isNameWord(token: string): boolean {
  return !isNumberToken(token) && !fillerWords.has(token) && !qualifierByWord.has(token);
}

function startsNote(previous: string, token: string, next: string): boolean {
  const isInRange = rangeWords.has(token) && isNumberToken(previous);
  // "soaked" and "cut" also come before the name, as in "1 cup soaked rajma".
  const isBeforeName = fillerWords.has(token) && isNameWord(next) && !noteStartWords.has(next);
  return noteStartWords.has(token) && !isInRange && !isBeforeName;
}

export function segmentLine(tokens: readonly string[]): LineSegments {
  const head: string[] = [];
  const asides: string[][] = [];
  const notes: string[][] = [];
  let current = head;
  let isInBrackets = false;

  const openSegment = (segments: string[][], firstTokens: string[] = []): void => {
    current = firstTokens;
    segments.push(current);
  };

  tokens.forEach((token, index) => {
    if (token === '(' || (token === ',' && isInBrackets)) {
      isInBrackets = true;
      openSegment(notes.length === 0 ? asides : notes);
    } else if (token === ')' && notes.length === 0) {
      isInBrackets = false;
      current = head;
    } else if (token === ')' || token === ',') {
      isInBrackets = false;
      openSegment(notes);
    } else if (current === head && startsNote(head.at(-1) ?? '', token, tokens[index + 1] ?? '')) {
      openSegment(notes, [token]);
    } else {
      current.push(token);
    }
  });

  const hasTokens = (segment: string[]): boolean => segment.length > 0;
  return { head, asides: asides.filter(hasTokens), notes: notes.filter(hasTokens) };
}
