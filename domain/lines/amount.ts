import type { Ingredient } from '../entities/ingredient';
import {
  countUnits,
  getUnitGrams,
  type HouseholdUnit,
  householdUnits,
  type KitchenMeasures,
  type MetricUnit,
  volumeUnits,
} from '../units';

export const lineUnits = ['g', 'kg', 'ml', 'l', ...householdUnits] as const;

export type LineUnit = (typeof lineUnits)[number];

export interface Amount {
  quantity: number;
  unit: LineUnit;
}

export interface BaseAmount {
  quantity: number;
  unit: MetricUnit | HouseholdUnit;
}

/** Converts kg to g and l to ml. */
export function toBaseAmount({ quantity, unit }: Amount): BaseAmount {
  if (unit === 'kg' || unit === 'l') {
    return { quantity: quantity * 1000, unit: unit === 'kg' ? 'g' : 'ml' };
  }
  return { quantity, unit };
}

export function isHouseholdUnit(unit: LineUnit): unit is HouseholdUnit {
  return householdUnits.some(householdUnit => householdUnit === unit);
}

/** Returns the grams in one `unit`, or null if `ingredient` has no weight for it. */
export function getLineUnitGrams(
  unit: LineUnit,
  ingredient: Ingredient,
  measures: KitchenMeasures,
): number | null {
  const base = toBaseAmount({ quantity: 1, unit });
  const grams = getUnitGrams(base.unit, ingredient, measures);
  return grams === null ? null : grams * base.quantity;
}

/** Lists the units in which `ingredient` can be measured without asking for a weight. */
export function listIngredientUnits({ unitGrams }: Ingredient): LineUnit[] {
  return ['g', 'ml', ...volumeUnits, ...countUnits.filter(unit => unit in unitGrams)];
}
