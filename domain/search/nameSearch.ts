import MiniSearch, { type Query, type SearchResult } from 'minisearch';

import type { NameEntry } from './nameEntries';
import { listQueries } from './searchQueries';
import { foldSpelling, splitWords } from './spelling';

/** A shorter query is more likely the start of a word than another spelling of a whole word. */
const MIN_FOLDED_MATCH_LENGTH = 4;

/** Bounds the work on pasted text. No name needs more words to be found. */
const MAX_QUERY_WORDS = 6;

interface Phrase {
  text: string;
  /** Folded and without spaces, so that "toordal" and "toor daal" are equal. */
  joinedText: string;
  /** The distinct words, their folded forms and `joinedText`, separated by spaces. */
  terms: string;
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
  const foldedWords = words.map(foldSpelling);
  return {
    text: words.join(' '),
    joinedText: foldedWords.join(''),
    terms: [...new Set([...words, ...foldedWords, foldedWords.join('')])].join(' '),
    wordCount: words.length,
  };
}

export function createNameSearch(entries: readonly NameEntry[]): NameSearch {
  const documents = entries.map((entry, id) => ({ id, ...entry, ...toPhrase(entry.name) }));
  const engine = new MiniSearch<NameDocument>({
    fields: ['terms'],
    tokenize: text => text.split(' '),
    processTerm: term => term,
  });
  engine.addAll(documents);
  return { documents, engine };
}

/** Returns 0 for the same name, up to 5 for a name that only has similar words. */
function getMatchLevel(name: Phrase, query: Phrase): number {
  if (name.text === query.text) {
    return 0;
  }
  if (name.joinedText === query.joinedText && query.text.length >= MIN_FOLDED_MATCH_LENGTH) {
    return 1;
  }
  if (name.text.startsWith(query.text)) {
    return 2;
  }
  if (query.joinedText.includes(name.joinedText) && name.wordCount < query.wordCount) {
    return 3;
  }
  // A typing mistake is rarely in the first letter.
  return name.text[0] === query.text[0] && name.wordCount === query.wordCount ? 4 : 5;
}

function findMatches(
  { documents, engine }: NameSearch,
  query: Phrase,
  engineQuery: Query,
): Pick<SearchResult, 'id' | 'queryTerms'>[] {
  // One letter starts a word in thousands of names. Those that it starts are enough, and far faster to find.
  return query.text.length === 1
    ? documents
        .filter(({ text }) => text[0] === query.text)
        .map(({ id }) => ({ id, queryTerms: [query.text] }))
    : engine.search(engineQuery);
}

function rankMatches(search: NameSearch, query: Phrase, engineQuery: Query): NameDocument[] {
  return findMatches(search, query, engineQuery)
    .flatMap(({ id, queryTerms }) => {
      const document = search.documents[id];
      return document
        ? {
            document,
            termCount: Math.min(queryTerms.length, query.wordCount),
            level: getMatchLevel(document, query),
          }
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
  const words = splitWords(queryText).slice(0, MAX_QUERY_WORDS);
  const query = toPhrase(words.join(' '));
  for (const engineQuery of listQueries(words)) {
    const matches = searches.flatMap(search => rankMatches(search, query, engineQuery));
    if (matches.length > 0) {
      return [...new Set(matches.map(({ ingredientId }) => ingredientId))];
    }
  }
  return [];
}
