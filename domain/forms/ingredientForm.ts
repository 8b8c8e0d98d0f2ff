import { z } from 'zod';

import { ingredientSchema, type Ingredient, type NutrientsPer100 } from '../entities/ingredient';
import type { Formats } from '../formats';
import { getNutrientUnit } from '../labels';
import { limits } from '../limits';
import { createNumberField, parseNumber } from '../numbers';
import { nutrientNames, type NutrientName } from '../nutrition';
import { householdUnits, type HouseholdUnit } from '../units';

export interface IngredientFormValues extends Record<NutrientName, string> {
  name: string;
  /** What the four figures are for: 100 g, or `servingGrams`. */
  basis: 'per100' | 'perServing';
  servingGrams: string;
  gramsPer100Ml: string;
  unitGrams: Record<HouseholdUnit, string>;
}

export type IngredientFormFields = NutrientsPer100 &
  Pick<Ingredient, 'name' | 'gPerMl' | 'unitGrams'>;

/** Removes the floating-point error that would put 3.3 g in 3.3 g above 100 g in 100 g. */
const CONVERSION_PRECISION = 1e6;

function getLimitPer100(nutrient: NutrientName): number {
  return nutrient === 'kcal' ? limits.kcalPer100 : limits.macroPer100;
}

export function convertToPer100(value: number, servingGrams: number): number {
  return Math.round(((value * 100) / servingGrams) * CONVERSION_PRECISION) / CONVERSION_PRECISION;
}

export function toIngredientFormValues(
  ingredient: Partial<IngredientFormFields>,
  formats: Formats,
): IngredientFormValues {
  const formatValue = (value?: number): string =>
    value === undefined ? '' : formats.formatInputNumber(value);
  const unitEntries = householdUnits.map(unit => [unit, formatValue(ingredient.unitGrams?.[unit])]);
  return {
    name: ingredient.name ?? '',
    basis: 'per100',
    servingGrams: '',
    kcal: formatValue(ingredient.kcalPer100),
    protein: formatValue(ingredient.proteinPer100),
    carbs: formatValue(ingredient.carbsPer100),
    fat: formatValue(ingredient.fatPer100),
    gramsPer100Ml: formatValue(ingredient.gPerMl && ingredient.gPerMl * 100),
    unitGrams: Object.fromEntries(unitEntries),
  };
}

export function createIngredientFormSchema(
  locale: string,
): z.ZodType<IngredientFormFields, IngredientFormValues> {
  const figureField = createNumberField({ locale, max: limits.lineGrams });
  const { min: minDensity, max: maxDensity } = limits.gPerMl;

  return z
    .object({
      name: ingredientSchema.shape.name,
      basis: z.enum(['per100', 'perServing']),
      servingGrams: z.string(),
      kcal: figureField,
      protein: figureField,
      carbs: figureField,
      fat: figureField,
      gramsPer100Ml: createNumberField({
        locale,
        min: minDensity * 100,
        max: maxDensity * 100,
        blankValue: 100,
      }),
      unitGrams: z.record(
        z.enum(householdUnits),
        createNumberField({ locale, max: limits.lineGrams, blankValue: 0 }),
      ),
    })
    .transform((values, context) => {
      const isPerServing = values.basis === 'perServing';
      const servingGrams = isPerServing ? parseNumber(values.servingGrams, locale) : 100;
      if (!servingGrams) {
        const message = 'Enter the serving’s weight, above 0.';
        context.addIssue({ code: 'custom', path: ['servingGrams'], message });
        return z.NEVER;
      }
      const getPer100 = (name: NutrientName): number => convertToPer100(values[name], servingGrams);
      for (const name of nutrientNames.filter(each => getPer100(each) > getLimitPer100(each))) {
        const message = `At most ${getLimitPer100(name)} ${getNutrientUnit(name)} fits in 100 g.`;
        context.addIssue({ code: 'custom', path: [name], message });
      }
      return {
        name: values.name,
        kcalPer100: getPer100('kcal'),
        proteinPer100: getPer100('protein'),
        carbsPer100: getPer100('carbs'),
        fatPer100: getPer100('fat'),
        gPerMl: values.gramsPer100Ml / 100,
        unitGrams: Object.fromEntries(
          Object.entries(values.unitGrams).filter(([, grams]) => grams > 0),
        ),
      };
    });
}
