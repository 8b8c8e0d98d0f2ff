import { type Qualifier, qualifierByWord } from '../search/nameVocabulary';
import type { LineSegments } from './segmentLine';
import { alternativeWords, conjunctionWords } from './vocabulary/noteWords';

const MAX_NAME_WORDS = 4;

/** A note with one of these describes the food as bought ("mango, raw"), not what is done to it. */
const PURCHASE_QUALIFIERS: (Qualifier | undefined)[] = [
  'raw',
  'ripe',
  'dried',
  'whole',
  'split',
  'fresh',
];

function splitTokens(tokens: readonly string[], separators: ReadonlySet<string>): string[][] {
  const parts: string[][] = [[]];
  for (const token of tokens) {
    if (separators.has(token)) {
      parts.push([]);
    } else {
      parts.at(-1)?.push(token);
    }
  }
  return parts;
}

/** "(or 1 large onion)" offers a substitute, not another name. */
export function isAlternative([firstToken = '']: readonly string[]): boolean {
  return alternativeWords.has(firstToken);
}

/** "coconut or sunflower oil" means "coconut oil" before it means "coconut". */
function listAlternatives(tokens: readonly string[]): string[][] {
  const parts = splitTokens(tokens, alternativeWords);
  const [firstPart = []] = parts;
  const lastPart = parts.at(-1) ?? [];
  if (parts.length === 1 || lastPart.length === 1) {
    return parts;
  }
  return [[...firstPart, ...lastPart.slice(-1)], ...parts];
}

/** Lists the texts that may be the food's whole name, most specific first. */
export function listFullNames({ head, asides, notes }: LineSegments): string[] {
  const purchaseNotes = notes.filter(
    ([word = '', ...others]) =>
      others.length === 0 && PURCHASE_QUALIFIERS.includes(qualifierByWord.get(word)),
  );
  const otherNames = asides.filter(aside => !isAlternative(aside));
  const extendedHeads = [...otherNames, ...purchaseNotes].flatMap(extra => [
    [...extra, ...head],
    [...head, ...extra],
  ]);
  return [...extendedHeads, ...listAlternatives(head), ...otherNames.flatMap(listAlternatives)].map(
    tokens => tokens.join(' '),
  );
}

/**
 * Lists the runs of words in `head` that may name the food, for a guess when no whole name matches.
 * Longer runs come first, then later ones: the noun ends an English or Hindi name.
 */
export function listPartialNames(head: readonly string[]): string[] {
  return splitTokens(head, conjunctionWords).flatMap(words => {
    const names: string[] = [];
    for (let length = Math.min(words.length, MAX_NAME_WORDS); length > 0; length--) {
      for (let start = words.length - length; start >= 0; start--) {
        names.push(words.slice(start, start + length).join(' '));
      }
    }
    return names;
  });
}
