import type { AmbiguousName } from '../catalog/ambiguousName';
import type { IngredientIndex, IngredientOption } from '../search/ingredientIndex';
import { splitName } from '../search/nameTable';
import type { Qualifier } from '../search/nameVocabulary';
import type { Reading } from './listReadings';
import { listFullNames, listPartialNames } from './nameCandidates';
import { hasDigit } from './readQuantity';

export interface FoodMatch {
  /** The best match first. */
  options: IngredientOption[];
  /** False for a guess from part of the name or from a similar spelling. */
  isWholeName: boolean;
  /** The qualifiers in the typed name that the matched name does not account for. */
  extraQualifiers: Qualifier[];
}

function findHintedChoice({ hints }: AmbiguousName, reading: Reading): string | undefined {
  const { head, asides, notes, unit, quantity } = reading;
  const tokens = [head, ...asides, ...notes].flat();
  return hints.find(
    ({ words, units, minCount = Infinity }) =>
      words.some(word => tokens.includes(word)) ||
      (unit !== null && units.includes(unit)) ||
      (unit === 'piece' && (quantity ?? 0) >= minCount),
  )?.catalogId;
}

export function matchName(
  name: string,
  reading: Reading,
  index: IngredientIndex,
): FoodMatch | null {
  const parts = splitName(name);
  const row = index.lookUpName(parts);
  if (!row) {
    return null;
  }
  const extraQualifiers = parts.qualifiers.filter(qualifier => !row.qualifiers.includes(qualifier));
  if ('ingredientId' in row.value) {
    const option = index.findOption(row.value.ingredientId);
    return option ? { options: [option], isWholeName: true, extraQualifiers } : null;
  }
  const hintedId = findHintedChoice(row.value, reading);
  const catalogIds = hintedId ? [hintedId] : row.value.choices;
  return {
    options: catalogIds.map(catalogId => index.getCatalogOption(catalogId)),
    isWholeName: true,
    extraQualifiers,
  };
}

/** Prefers a whole name with one meaning, then an ambiguous name, then a guess. */
export function matchFood(reading: Reading, index: IngredientIndex): FoodMatch {
  const matchNames = (names: string[]): FoodMatch[] =>
    names.flatMap(name => matchName(name, reading, index) ?? []);

  const fullMatches = matchNames(listFullNames(reading));
  const fullMatch = fullMatches.find(({ options }) => options.length === 1) ?? fullMatches[0];
  if (fullMatch) {
    return fullMatch;
  }
  const partialMatches = matchNames(listPartialNames(reading.head));
  const { core } = splitName(reading.head.filter(token => !hasDigit(token)).join(' '));
  const similarOptions = core === '' ? [] : index.search(core);
  return {
    options: [...partialMatches.flatMap(({ options }) => options), ...similarOptions],
    isWholeName: false,
    extraQualifiers: [],
  };
}
