import { sumBy } from './collections';
import type { Batch, BatchIngredient } from './entities/batch';
import type { NutrientsPer100 } from './entities/ingredient';

export const macroNames = ['protein', 'carbs', 'fat'] as const;
export const nutrientNames = ['kcal', ...macroNames] as const;

export type NutrientName = (typeof nutrientNames)[number];
export type Nutrients = Record<NutrientName, number>;
export type BatchTotals = Pick<Batch, 'totalKcal' | 'totalProtein' | 'totalCarbs' | 'totalFat'>;

/** Absorbs the floating-point error of summing the same lines in another order. */
const EQUALITY_TOLERANCE = 1e-6;

function createNutrients(getValue: (name: NutrientName) => number): Nutrients {
  return {
    kcal: getValue('kcal'),
    protein: getValue('protein'),
    carbs: getValue('carbs'),
    fat: getValue('fat'),
  };
}

export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  return createNutrients(name => sumBy(items, item => item[name]));
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return createNutrients(name => nutrients[name] * factor);
}

export function areNutrientsEqual(first: Nutrients, second: Nutrients): boolean {
  return nutrientNames.every(name => Math.abs(first[name] - second[name]) < EQUALITY_TOLERANCE);
}

export function getLineNutrients(
  line: NutrientsPer100 & Pick<BatchIngredient, 'grams'>,
): Nutrients {
  return createNutrients(name => (line.grams * line[`${name}Per100`]) / 100);
}

export function sumLineNutrients(lines: readonly BatchIngredient[]): Nutrients {
  return sumNutrients(lines.map(getLineNutrients));
}

export function toBatchTotals({ kcal, protein, carbs, fat }: Nutrients): BatchTotals {
  return { totalKcal: kcal, totalProtein: protein, totalCarbs: carbs, totalFat: fat };
}

export function getBatchNutrients(batch: BatchTotals): Nutrients {
  return {
    kcal: batch.totalKcal,
    protein: batch.totalProtein,
    carbs: batch.totalCarbs,
    fat: batch.totalFat,
  };
}

/** Returns the nutrients in `katoris` portions of `batch`. */
export function getPortionNutrients(
  batch: BatchTotals & Pick<Batch, 'yieldKatori'>,
  katoris = 1,
): Nutrients {
  const totals = getBatchNutrients(batch);
  return createNutrients(name => (totals[name] * katoris) / batch.yieldKatori);
}
