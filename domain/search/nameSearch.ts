import MiniSearch, { type SearchOptions } from 'minisearch';

import type { NameEntry } from './nameEntries';
import { foldSpelling, splitWords } from './spelling';

/** A shorter query is more likely the start of a word than another spelling of a whole word. */
const MIN_FOLDED_MATCH_LENGTH = 4;

function allowEdits(editCount: number, minLength: number): SearchOptions['fuzzy'] {
  return term => (term.length >= minLength ? editCount : false);
}

/** From strict to loose. A search uses the first that finds anything. */
const STRATEGIES: SearchOptions[] = [
  { combineWith: 'AND', prefix: true },
  { combineWith: 'AND', prefix: true, processTerm: foldSpelling },
  { combineWith: 'AND', prefix: true, fuzzy: allowEdits(1, 3) },
  { combineWith: 'AND', prefix: true, fuzzy: allowEdits(1, 3), processTerm: foldSpelling },
  { combineWith: 'AND', prefix: true, fuzzy: allowEdits(2, 5) },
  { combineWith: 'OR' },
];

interface Phrase {
  text: string;
  foldedText: string;
  wordCount: number;
}

interface NameDocument extends NameEntry, Phrase {
  id: number;
}

export interface NameSearch {
  documents: NameDocument[];
  engine: MiniSearch<NameDocument>;
}

function toPhrase(name: string): Phrase {
  const words = splitWords(name);
  return {
    text: words.join(' '),
    foldedText: words.map(foldSpelling).join(' '),
    wordCount: words.length,
  };
}

export function createNameSearch(entries: readonly NameEntry[]): NameSearch {
  const documents = entries.map((entry, id) => ({ id, ...entry, ...toPhrase(entry.name) }));
  const engine = new MiniSearch<NameDocument>({
    fields: ['text', 'foldedText'],
    tokenize: text => text.split(' '),
  });
  engine.addAll(documents);
  return { documents, engine };
}

/** Returns 0 for the same name, up to 4 for a name that only has similar words. */
function getMatchLevel(name: Phrase, query: Phrase): number {
  if (name.text === query.text) {
    return 0;
  }
  if (name.foldedText === query.foldedText && query.text.length >= MIN_FOLDED_MATCH_LENGTH) {
    return 1;
  }
  if (name.text.startsWith(query.text)) {
    return 2;
  }
  // A typing mistake is rarely in the first letter.
  return name.text[0] === query.text[0] && name.wordCount === query.wordCount ? 3 : 4;
}

function rankMatches(
  { documents, engine }: NameSearch,
  query: Phrase,
  strategy: SearchOptions,
): NameDocument[] {
  return engine
    .search(query.text, strategy)
    .flatMap(({ id, queryTerms }) => {
      const document = documents[id];
      return document
        ? { document, termCount: queryTerms.length, level: getMatchLevel(document, query) }
        : [];
    })
    .sort(
      (first, second) =>
        second.termCount - first.termCount ||
        first.level - second.level ||
        first.document.priority - second.document.priority ||
        first.document.text.length - second.document.text.length ||
        first.document.id - second.document.id,
    )
    .map(({ document }) => document);
}

/** Returns the distinct IDs of the matching ingredients: best first, in the order of `searches`. */
export function searchNames(searches: readonly NameSearch[], queryText: string): string[] {
  const query = toPhrase(queryText);
  for (const strategy of STRATEGIES) {
    const matches = searches.flatMap(search => rankMatches(search, query, strategy));
    if (matches.length > 0) {
      return [...new Set(matches.map(({ ingredientId }) => ingredientId))];
    }
  }
  return [];
}
