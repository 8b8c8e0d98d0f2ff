import type { FoodGroup, FoodState } from '../catalog/foodSchema';
import type { Ingredient } from '../entities/ingredient';
import type { IngredientIndex, IngredientOption } from '../search/ingredientIndex';
import { splitName } from '../search/nameTable';
import { fillerWords, type Qualifier, qualifierByWord } from '../search/nameVocabulary';
import { type Reading, readOpeningAmount } from './listReadings';
import { type FoodMatch, matchFood, matchName } from './matchFood';
import { isAlternative } from './nameCandidates';
import type { ParseContext } from './parsedLine';
import { additionWords, sizeWords } from './vocabulary/noteWords';
import { findUnitDefinition } from './vocabulary/unitWords';

const MAX_CHOICE_COUNT = 4;

/** The states that a food can have and still fit the qualifier: "dried tomato" is not a raw one. */
const COMPATIBLE_STATES: Partial<Record<Qualifier, FoodState[]>> = {
  cooked: ['cooked', 'raw'],
  fried: ['cooked'],
  dried: ['dry'],
  powder: ['dry'],
  seeds: ['dry'],
  fresh: ['raw', 'cooked'],
  raw: ['raw', 'dry'],
};

/** The leaves of any other food are a different food: banana leaf, turmeric leaves. */
const LEAF_GROUPS: FoodGroup[] = ['greens', 'herbs'];

/** Dry foods of these groups absorb water when cooked, which about triples their weight. */
const ABSORBENT_GROUPS: FoodGroup[] = ['pulses', 'grains', 'flours'];

export interface FoodResolution {
  phrase: string;
  ingredient: Ingredient | null;
  /** Undefined when the food is certain. */
  choices?: Ingredient[];
  extraQualifiers: Qualifier[];
}

function isDryStaple({ food }: IngredientOption): boolean {
  return food?.state === 'dry' && ABSORBENT_GROUPS.includes(food.group);
}

function toEatenOption(option: IngredientOption, index: IngredientIndex): IngredientOption {
  return option.food?.eatenAs ? index.getCatalogOption(option.food.eatenAs) : option;
}

function hasQualifierConflict({ food }: IngredientOption, qualifiers: Qualifier[]): boolean {
  if (food === null) {
    return false;
  }
  if (qualifiers.includes('leaves') && !LEAF_GROUPS.includes(food.group)) {
    return true;
  }
  return qualifiers.some(qualifier => COMPATIBLE_STATES[qualifier]?.includes(food.state) === false);
}

/** Swaps each food for its cooked form, unless the line says that it is raw. */
function listEatenOptions(
  { options, extraQualifiers }: FoodMatch,
  index: IngredientIndex,
): IngredientOption[] {
  const isRaw = extraQualifiers.includes('raw') || extraQualifiers.includes('dried');
  return isRaw ? options : options.map(option => toEatenOption(option, index));
}

function hasCookedNote({ notes }: Reading): boolean {
  return notes.flat().some(word => qualifierByWord.get(word) === 'cooked');
}

/** "1 cup chana, boiled" is dry by recipe convention, but cooks also write it for boiled chana. */
function listPotOptions(
  { options, extraQualifiers }: FoodMatch,
  reading: Reading,
  index: IngredientIndex,
): IngredientOption[] {
  if (extraQualifiers.includes('cooked')) {
    return options.map(option => toEatenOption(option, index));
  }
  const dryOptions = hasCookedNote(reading) ? options.filter(isDryStaple) : [];
  return [...options, ...dryOptions.map(option => toEatenOption(option, index))];
}

/** Finds the second food in "2 onions, 3 tomatoes" or "2 roti with ghee", which looks like a note. */
function listOtherFoods(reading: Reading, { index, locale }: ParseContext): IngredientOption[] {
  return reading.notes
    .filter(note => !isAlternative(note) && !note.some(word => sizeWords.has(word)))
    .flatMap(note => {
      const item = additionWords.has(note[0] ?? '') ? note.slice(1) : note;
      const name = readOpeningAmount(item, locale)?.rest ?? item;
      const isDescription =
        findUnitDefinition(name) || name.every(word => qualifierByWord.has(word));
      const options = isDescription
        ? []
        : (matchName(name.join(' '), reading, index)?.options ?? []);
      return options.length === 1 ? options : [];
    });
}

/**
 * A correction applies only to lines that raise the same question. So the key separates eaten from
 * pot lines, and includes the notes when they are why the food is unsure.
 */
function createPhrase(
  { head, asides, notes }: Reading,
  hasRelevantNotes: boolean,
  usage: ParseContext['usage'],
): string {
  const words = [head, ...asides, ...(hasRelevantNotes ? notes : [])]
    .flat()
    .filter(token => !fillerWords.has(token))
    .join(' ');
  return usage === 'eaten' && words !== '' ? `eaten: ${words}` : words;
}

export function resolveFood(reading: Reading, context: ParseContext): FoodResolution {
  const { index, corrections, usage } = context;
  const otherFoods = listOtherFoods(reading, context);
  const phrase = createPhrase(reading, otherFoods.length > 0 || hasCookedNote(reading), usage);
  const corrected = index.findOption(corrections[phrase] ?? '');
  if (corrected) {
    return {
      phrase,
      ingredient: corrected.ingredient,
      extraQualifiers: splitName(phrase).qualifiers,
    };
  }
  const match = matchFood(reading, index);
  const { isWholeName, extraQualifiers } = match;
  const options =
    usage === 'eaten' ? listEatenOptions(match, index) : listPotOptions(match, reading, index);
  const allOptions = [...options, ...otherFoods];
  const choices = [...new Set(allOptions.map(({ ingredient }) => ingredient))];
  const mayBeCooked = usage === 'eaten' || hasCookedNote(reading);
  const hasWrongState = options.some(
    option => hasQualifierConflict(option, extraQualifiers) || (mayBeCooked && isDryStaple(option)),
  );
  const isCertain = isWholeName && choices.length === 1 && !hasWrongState;
  return {
    phrase,
    ingredient: choices[0] ?? null,
    choices: isCertain ? undefined : choices.slice(0, MAX_CHOICE_COUNT),
    extraQualifiers,
  };
}
