import type { Query } from 'minisearch';

import { foldSpelling } from './spelling';

/** One edit turns a shorter word into another word (दाल into दिल) more often than it fixes a typo. */
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

/** Swapped letters cost two edits, which is too loose for a short word such as "mlik". */
function listTranspositions(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2),
  );
}

/** A lone letter starts thousands of words, so it is a prefix only while it is being typed. */
function isPrefix(word: string, index: number, words: string[]): boolean {
  return word.length > 1 || index === words.length - 1;
}

function matchPrefixes(words: string[]): Query {
  return { combineWith: 'AND', queries: words, prefix: isPrefix };
}

function matchTranspositions(words: string[]): Query {
  return {
    combineWith: 'AND',
    queries: words.map(word => ({
      combineWith: 'OR',
      queries: [word, ...listTranspositions(word)],
    })),
  };
}

function matchWithEdits(words: string[], maxEditCount: 1 | 2): Query {
  const getEditCount = (word: string): number => {
    if (word.length < MIN_LENGTH_FOR_ONE_EDIT) {
      return 0;
    }
    return word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : maxEditCount;
  };
  return { combineWith: 'AND', queries: words, prefix: isPrefix, fuzzy: getEditCount };
}

/** Lists the MiniSearch queries for `words` from strict to loose. The first that finds a name wins. */
export function listQueries(words: string[]): Query[] {
  const foldedWords = words.map(foldSpelling);
  return [
    matchPrefixes(words),
    matchPrefixes(foldedWords),
    matchPrefixes([foldedWords.join('')]),
    matchTranspositions(words),
    matchWithEdits(words, 1),
    matchWithEdits(foldedWords, 1),
    matchWithEdits(words, 2),
    { combineWith: 'OR', queries: foldedWords },
  ];
}
