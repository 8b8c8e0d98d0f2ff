import type { Ingredient } from '../entities/ingredient';
import type { IngredientIndex } from '../search/ingredientIndex';
import type { KitchenMeasures } from '../units';
import type { Amount, LineUnit } from './amount';

/** Maps a line's `phrase` to the ID of the ingredient that the user chose for it. */
export type Corrections = Readonly<Record<string, string>>;

export interface ParseContext {
  index: IngredientIndex;
  locale: string;
  measures: KitchenMeasures;
  corrections: Corrections;
  /** "rice" is raw in a pot and cooked when eaten as is. */
  usage: 'pot' | 'eaten';
}

/** Has a key for each part that the user must confirm, with the likely choices (possibly none). */
export interface UnsureParts {
  food?: Ingredient[];
  unit?: LineUnit[];
  amount?: Amount[];
}

/** Plain data, so a draft can store it. An unsure part holds the best guess, or null. */
export interface ParsedLine {
  text: string;
  /** The food's name as typed, normalised. */
  typedName: string;
  /** The key under which a correction of the food is remembered. Empty if nothing names a food. */
  phrase: string;
  ingredient: Ingredient | null;
  quantity: number | null;
  unit: LineUnit | null;
  gramsPerUnit: number | null;
  /** 0 for an unmeasured line such as "salt to taste"; null while unknown. */
  grams: number | null;
  unsure: UnsureParts;
  /** If false, `ingredient` and `grams` are set and the line can be saved. */
  needsReview: boolean;
  /** What the text says about the amount besides its quantity and unit. */
  details: AmountDetails;
}

export interface AmountDetails {
  /** The weight of the whole amount, as in "1 cup chana (200 g)". */
  statedGrams: number | null;
  /** Scales the weight of a piece, as in "2 large onions". */
  sizeFactor: number;
  /** Set for a unit word with no fixed size, such as "spoon" or "packet". */
  unitChoices: LineUnit[] | null;
  /** The unit word means part of a piece for some foods: a slice of onion, but not of bread. */
  isPartUnit: boolean;
  /** A number is left over, as in "1 cup + 2 tbsp". */
  hasExtraNumber: boolean;
  /** The text declines to give an amount, as in "to taste". */
  isUnmeasured: boolean;
}
