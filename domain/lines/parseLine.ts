import { type Qualifier, qualifierByWord } from '../search/nameVocabulary';
import { listReadings, type Reading } from './listReadings';
import { measureLine } from './measureLine';
import type { ParseContext, ParsedLine } from './parsedLine';
import { resolveFood } from './resolveFood';
import { segmentLine } from './segmentLine';
import { tokenizeLine } from './tokenizeLine';
import { sizeWords } from './vocabulary/noteWords';

/** Text past this length can only be a note, so it is not read. */
const MAX_READ_LENGTH = 300;

const SIZE_FACTORS: Partial<Record<Qualifier, number>> = { small: 0.65, large: 1.4 };

/** Reads the size in "2 large onions" or "1 onion, small". A note such as "small cubes" is not one. */
function getSizeFactor({ unit, asides, notes }: Reading, nameQualifiers: Qualifier[]): number {
  if (unit !== 'piece' && unit !== 'bunch') {
    return 1;
  }
  const noteQualifiers = [...asides, ...notes]
    .filter(note => note.length === 1 || note.some(word => sizeWords.has(word)))
    .flatMap(([word = '']) => qualifierByWord.get(word) ?? []);
  return [...nameQualifiers, ...noteQualifiers].map(name => SIZE_FACTORS[name]).find(Boolean) ?? 1;
}

function interpretReading(text: string, reading: Reading, context: ParseContext): ParsedLine {
  const { head, quantity, unit } = reading;
  const { ingredient, choices, extraQualifiers, phrase } = resolveFood(reading, context);
  const details = {
    ...reading.details,
    sizeFactor: getSizeFactor(reading, extraQualifiers),
    // A number in a known name, such as the user's "Chicken 65", is not an amount.
    hasExtraNumber:
      reading.details.hasExtraNumber &&
      !(choices === undefined && /\d/.test(ingredient?.name ?? '')),
  };
  const unsure = choices ? { food: choices } : {};
  return measureLine(
    { text, typedName: head.join(' '), phrase, ingredient, quantity, unit, details, unsure },
    context,
  );
}

function countUnsureParts({ unsure, ingredient }: ParsedLine): number {
  return Object.keys(unsure).length + (ingredient ? 0 : 1);
}

/** Reads one typed ingredient line. Never throws: what it cannot read, it marks as unsure. */
export function parseLine(text: string, context: ParseContext): ParsedLine {
  const segments = segmentLine(tokenizeLine(text.slice(0, MAX_READ_LENGTH)));
  const [firstReading, ...otherReadings] = listReadings(segments, context.locale);
  let bestLine = interpretReading(text.trim(), firstReading, context);
  for (const reading of otherReadings) {
    if (!bestLine.needsReview) {
      break;
    }
    const line = interpretReading(text.trim(), reading, context);
    bestLine = countUnsureParts(line) < countUnsureParts(bestLine) ? line : bestLine;
  }
  return bestLine;
}
