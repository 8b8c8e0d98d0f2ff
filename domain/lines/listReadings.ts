import { fillerWords } from '../search/nameVocabulary';
import { toBaseAmount, type LineUnit } from './amount';
import type { AmountDetails } from './parsedLine';
import { type AmountMatch, readAmounts } from './readAmount';
import { hasDigit, isNumberToken } from './readQuantity';
import type { LineSegments } from './segmentLine';
import { unmeasuredWords, vagueCountWords } from './vocabulary/noteWords';
import { findUnitDefinition } from './vocabulary/unitWords';

/** These bound the work on a line that is full of numbers. */
const MAX_READING_COUNT = 4;
const MAX_AMOUNT_START = 12;

/** One way to divide a line into an amount and a name. */
export interface Reading extends LineSegments {
  quantity: number | null;
  unit: LineUnit | null;
  details: AmountDetails;
}

/** Reads an amount that opens a note or an aside: "about 2 tbsp", but not "cut in 2". */
export function readOpeningAmount(segment: readonly string[], locale: string): AmountMatch | null {
  const start = segment.findIndex(isNumberToken);
  const isOpening = start > 0 && segment.slice(0, start).every(token => fillerWords.has(token));
  return readAmounts(segment.slice(isOpening ? start : 0), locale)[0] ?? null;
}

/** Reads the weight in "1 cup chana (200 g)" or "2 onions, 100 g each". */
function readStatedGrams(segments: string[][], quantity: number, locale: string): number | null {
  for (const segment of segments) {
    const match = readOpeningAmount(segment, locale);
    if (match?.definition && match.quantity > 0) {
      const { unit, factor = 1 } = match.definition;
      const weight = toBaseAmount({ quantity: match.quantity * factor, unit });
      const words = match.rest.filter(token => !fillerWords.has(token));
      if (weight.unit === 'g' && words.every(word => word === 'each' || word === 'total')) {
        return weight.quantity * (words.includes('each') ? quantity : 1);
      }
    }
  }
  return null;
}

function createReading(segments: LineSegments, match: AmountMatch | null, locale: string): Reading {
  const { head, asides, notes } = segments;
  const definition = match?.definition;
  const quantity = match && match.quantity * (definition?.factor ?? 1);
  return {
    ...segments,
    quantity,
    unit: match && (definition?.unit ?? 'piece'),
    details: {
      statedGrams:
        quantity === null ? null : readStatedGrams([...asides, ...notes], quantity, locale),
      sizeFactor: 1,
      unitChoices: definition?.choices ?? null,
      isPartUnit: definition?.isPart ?? false,
      hasExtraNumber: (match?.rest ?? head).some(hasDigit),
      isUnmeasured: [head, ...asides, ...notes].flat().some(token => unmeasuredWords.has(token)),
    },
  };
}

/** A bare count can have its unit after the name: "3 garlic cloves", "bread slices - 4". */
function createReadings(segments: LineSegments, match: AmountMatch, locale: string): Reading[] {
  const reading = createReading(segments, match, locale);
  const [unitWord = ''] = segments.head.slice(-1);
  const definition = findUnitDefinition([unitWord]);
  if (match.definition || !definition || segments.head.length < 2) {
    return [reading];
  }
  const head = segments.head.slice(0, -1);
  const withUnit = createReading({ ...segments, head }, { ...match, definition }, locale);
  return fillerWords.has(unitWord) ? [withUnit] : [withUnit, reading];
}

/** "2 cups rice", "paneer 250 g" and, with the name in the first note, "1 cup - rice". */
function listHeadReadings({ head, asides, notes }: LineSegments, locale: string): Reading[] {
  return head.slice(0, MAX_AMOUNT_START).flatMap((_, start) => {
    const before = head.slice(0, start);
    if (vagueCountWords.has(before.at(-1) ?? '')) {
      return [];
    }
    return readAmounts(head.slice(start), locale).flatMap(({ rest: after, ...amount }) => {
      const rest = [...before, ...after];
      const [firstNote, ...otherNotes] = notes;
      const segments =
        rest.length === 0 && firstNote
          ? { head: firstNote, asides, notes: otherNotes }
          : { head: rest, asides, notes };
      return createReadings(segments, { ...amount, rest }, locale);
    });
  });
}

/** "Onion - 2 nos" and "paneer (250 g)". */
function listNoteReadings({ head, asides, notes }: LineSegments, locale: string): Reading[] {
  for (const segment of [...notes, ...asides]) {
    const match = readOpeningAmount(segment, locale);
    if (match) {
      const removeAmount = (other: string[]): string[] => (other === segment ? match.rest : other);
      const segments = { head, asides: asides.map(removeAmount), notes: notes.map(removeAmount) };
      return createReadings(segments, match, locale);
    }
  }
  return [];
}

/** Lists the ways to read a line, most likely first. The last one has no amount. */
export function listReadings(segments: LineSegments, locale: string): [Reading, ...Reading[]] {
  const [first, ...others] = [
    ...listHeadReadings(segments, locale),
    ...listNoteReadings(segments, locale),
  ].slice(0, MAX_READING_COUNT);
  const withoutAmount = createReading(segments, null, locale);
  return first ? [first, ...others, withoutAmount] : [withoutAmount];
}
