import { z } from 'zod';

import { batchSchema } from '../entities/batch';
import type { Formats } from '../formats';
import { limits } from '../limits';
import { createBatchIngredient } from '../lines/batchIngredient';
import { formatAmount, getEnteredAmount } from '../lines/formatAmount';
import type { ParsedLine } from '../lines/parsedLine';
import type { StandaloneFood } from '../meals/standaloneFood';
import { createNumberField } from '../numbers';
import { getLineNutrients, type NutrientName } from '../nutrition';
import type { KitchenMeasures } from '../units';

export type TypedFoodValues = Record<'name' | NutrientName, string>;

export const BLANK_TYPED_FOOD: TypedFoodValues = {
  name: '',
  kcal: '',
  protein: '',
  carbs: '',
  fat: '',
};

/** The form for a name and kcal. One portion is capped at the highest daily target. */
export function createTypedFoodSchema(locale: string): z.ZodType<StandaloneFood, TypedFoodValues> {
  const macroField = createNumberField({ locale, max: limits.macroTargetGrams, blankValue: 0 });
  return z
    .object({
      name: batchSchema.shape.dishName,
      kcal: createNumberField({ locale, max: limits.kcalTarget }),
      protein: macroField,
      carbs: macroField,
      fat: macroField,
    })
    .transform(({ name, ...nutrients }) => ({ name, nutrients, line: null }));
}

export function toTypedFoodValues(
  { name, nutrients }: StandaloneFood,
  formats: Formats,
): TypedFoodValues {
  const formatMacro = (grams: number): string =>
    grams > 0 ? formats.formatInputNumber(grams) : '';
  return {
    name,
    kcal: formats.formatInputNumber(nutrients.kcal),
    protein: formatMacro(nutrients.protein),
    carbs: formatMacro(nutrients.carbs),
    fat: formatMacro(nutrients.fat),
  };
}

/** Returns text such as "2 pieces Banana", which the line parser reads back. */
export function toFoodText({ name, line }: StandaloneFood, formats: Formats): string {
  const amount = line && getEnteredAmount(line);
  return amount ? `${formatAmount(amount, formats)} ${name}` : name;
}

/** Returns null while the line needs the user's review. */
export function toLineFood(
  parsedLine: ParsedLine,
  lineId: string,
  measures: KitchenMeasures,
): StandaloneFood | null {
  const { ingredient, needsReview } = parsedLine;
  if (needsReview || !ingredient) {
    return null;
  }
  const line = createBatchIngredient({ ...parsedLine, id: lineId, ingredient }, measures);
  const name = [...line.name].slice(0, limits.dishNameLength).join('');
  return { name, nutrients: getLineNutrients(line), line };
}
