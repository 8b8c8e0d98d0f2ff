import type { FoodGroup, FoodState } from '../catalog/foodSchema';
import type { Ingredient } from '../entities/ingredient';
import type { IngredientIndex, IngredientOption } from '../search/ingredientIndex';
import { type Qualifier, qualifierByWord } from '../search/nameVocabulary';
import { type Reading, readOpeningAmount } from './listReadings';
import { type FoodMatch, matchFood, matchName } from './matchFood';
import { isAlternative } from './nameCandidates';
import type { ParseContext } from './parsedLine';
import { additionWords } from './vocabulary/noteWords';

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

/** Dry foods of these groups absorb water when cooked, which about triples their weight. */
const ABSORBENT_GROUPS: FoodGroup[] = ['pulses', 'grains', 'flours'];

export interface FoodResolution {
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

function hasStateConflict({ food }: IngredientOption, qualifiers: Qualifier[]): boolean {
  return (
    food !== null &&
    qualifiers.some(qualifier => COMPATIBLE_STATES[qualifier]?.includes(food.state) === false)
  );
}

/** Swaps each food for its cooked form, unless the line says that it is raw. */
function applyEatenUsage(match: FoodMatch, index: IngredientIndex): FoodMatch {
  if (match.extraQualifiers.some(qualifier => qualifier === 'raw' || qualifier === 'dried')) {
    return match;
  }
  const options = match.options.map(option => toEatenOption(option, index));
  return { ...match, options, isCertain: match.isCertain && !options.some(isDryStaple) };
}

/** "1 cup chana, boiled" does not say whether the cup was measured before or after boiling. */
function applyCookedNote(match: FoodMatch, { notes }: Reading, index: IngredientIndex): FoodMatch {
  const [option] = match.options;
  const words = notes.flat();
  const isCooked =
    match.extraQualifiers.includes('cooked') ||
    words.some(word => qualifierByWord.get(word) === 'cooked');
  if (!option || !isDryStaple(option) || !isCooked) {
    return match;
  }
  const cookedOption = toEatenOption(option, index);
  const options = words.includes('soaked') ? [option, cookedOption] : [cookedOption, option];
  return { ...match, options, isCertain: false };
}

/** Finds the second food in "2 onions, 3 tomatoes" or "2 roti with ghee", which looks like a note. */
function listOtherFoods(reading: Reading, { index, locale }: ParseContext): IngredientOption[] {
  return reading.notes
    .filter(note => !isAlternative(note))
    .flatMap(note => {
      const item = additionWords.has(note[0] ?? '') ? note.slice(1) : note;
const name = readOpeningAmount(item, locale)?.rest ?? item;
      const match = matchName(name.join(' '), reading, index);
      return match?.isCertain && !name.every(word => qualifierByWord.has(word))
        ? match.options
        : [];
    });
}

export function resolveFood(
  reading: Reading,
  phrase: string,
  context: ParseContext,
): FoodResolution {
  const { index, corrections, usage } = context;
  const corrected = index.findOption(corrections[phrase] ?? '');
  if (corrected) {
    return { ingredient: corrected.ingredient, extraQualifiers: [] };
  }
  const nameMatch = matchFood(reading, index);
  const { options, isCertain, extraQualifiers } =
    usage === 'eaten'
      ? applyEatenUsage(nameMatch, index)
      : applyCookedNote(nameMatch, reading, index);
  const allOptions = [...options, ...listOtherFoods(reading, context)];
  const choices = [...new Set(allOptions.map(({ ingredient }) => ingredient))];
  const isSettled =
    isCertain &&
    choices.length === 1 &&
    !options.some(option => hasStateConflict(option, extraQualifiers));
  return {
    ingredient: choices[0] ?? null,
    choices: isSettled ? undefined : choices.slice(0, MAX_CHOICE_COUNT),
    extraQualifiers,
  };
}
