import type { BatchIngredient } from '../entities/batch';
import type { Ingredient } from '../entities/ingredient';
import type { KitchenMeasures } from '../units';
import { getLineUnitGrams, isHouseholdUnit, type LineUnit, toBaseAmount } from './amount';

export interface LineInput {
  id: string;
  ingredient: Ingredient;
  /** Null, with a null `unit`, for an unmeasured line such as "salt to taste". */
  quantity: number | null;
  unit: LineUnit | null;
  /** Overrides the weight of a household unit. */
  gramsPerUnit?: number | null;
}

type LineAmount = Pick<
  BatchIngredient,
  'quantity' | 'unit' | 'grams' | 'householdUnit' | 'householdQuantity'
>;

const NO_HOUSEHOLD_AMOUNT = { householdUnit: null, householdQuantity: null };

function getLineAmount(
  { ingredient, quantity, unit, gramsPerUnit }: LineInput,
  measures: KitchenMeasures,
): LineAmount {
  if (quantity === null || unit === null) {
    return { quantity: 0, unit: 'g', grams: 0, ...NO_HOUSEHOLD_AMOUNT };
  }
  const overriddenGrams = isHouseholdUnit(unit) ? gramsPerUnit : null;
  const unitGrams = overriddenGrams ?? getLineUnitGrams(unit, ingredient, measures);
  if (unitGrams === null) {
    throw new Error(`gramsPerUnit is required: the ingredient has no weight for unit "${unit}"`);
  }
  const grams = quantity * unitGrams;
  const base = toBaseAmount({ quantity, unit });
  if (base.unit === 'g' || base.unit === 'ml') {
    return { quantity: base.quantity, unit: base.unit, grams, ...NO_HOUSEHOLD_AMOUNT };
  }
  return {
    quantity: grams,
    unit: 'g',
    grams,
    householdUnit: base.unit,
    householdQuantity: quantity,
  };
}

/** Throws if the unit has no weight: check with `getLineUnitGrams`, or pass `gramsPerUnit`. */
export function createBatchIngredient(
  input: LineInput,
  measures: KitchenMeasures,
): BatchIngredient {
  const { id, name, kcalPer100, proteinPer100, carbsPer100, fatPer100 } = input.ingredient;
  return {
    id: input.id,
    ingredientId: id,
    name,
    kcalPer100,
    proteinPer100,
    carbsPer100,
    fatPer100,
    ...getLineAmount(input, measures),
  };
}
