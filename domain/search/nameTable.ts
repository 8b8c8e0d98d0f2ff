import {
  fillerWords,
  type Qualifier,
  qualifierByWord,
  qualifiers,
  synonymByWord,
} from './nameVocabulary';
import { foldSpelling, splitWords } from './spelling';

/** "finely chopped dry red chillies" has the core "red chili" and the qualifier `dried`. */
export interface NameParts {
  core: string;
  qualifiers: Qualifier[];
}

export interface NameRow<Value> {
  qualifiers: Qualifier[];
  value: Value;
}

/** Exact names, keyed by their core. */
export type NameTable<Value> = ReadonlyMap<string, NameRow<Value>[]>;

export function splitName(name: string): NameParts {
  const words = splitWords(name)
    .filter(word => !fillerWords.has(word))
    .map(word => synonymByWord.get(word) ?? word);
  const coreWords = words.filter(word => !qualifierByWord.has(word));
  if (coreWords.length === 0) {
    // A qualifier on its own can be a food: "badi" is both "large" and a lentil dumpling.
    return { core: words.map(foldSpelling).join(' '), qualifiers: [] };
  }
  return {
    core: coreWords.map(foldSpelling).join(' '),
    qualifiers: qualifiers.filter(qualifier =>
      words.some(word => qualifierByWord.get(word) === qualifier),
    ),
  };
}

/** Writers disagree on spaces: cornflour and corn flour, कालीमिर्च and काली मिर्च. */
function toKey({ core }: NameParts): string {
  return core.replaceAll(' ', '');
}

export function createNameTable<Value>(
  entries: readonly (readonly [name: string, value: Value])[],
): NameTable<Value> {
  const table = new Map<string, NameRow<Value>[]>();
  for (const [name, value] of entries) {
    const parts = splitName(name);
    const key = toKey(parts);
    table.set(key, [...(table.get(key) ?? []), { qualifiers: parts.qualifiers, value }]);
  }
  return table;
}

function getFirstQualifierIndex(row: NameRow<unknown>): number {
  return qualifiers.findIndex(qualifier => row.qualifiers.includes(qualifier));
}

/** Returns the row that shares the most qualifiers with `name` and needs no others. */
export function lookUpName<Value>(
  tables: readonly NameTable<Value>[],
  name: NameParts,
): NameRow<Value> | undefined {
  if (name.core === '') {
    return undefined;
  }
  return tables
    .flatMap(table => table.get(toKey(name)) ?? [])
    .filter(row => row.qualifiers.every(qualifier => name.qualifiers.includes(qualifier)))
    .sort(
      (first, second) =>
        second.qualifiers.length - first.qualifiers.length ||
        getFirstQualifierIndex(first) - getFirstQualifierIndex(second),
    )[0];
}
