import { v5 as createNameBasedUuid } from 'uuid';

import type { Ingredient } from '../entities/ingredient';
import type { FoodEntry, FoodGroup } from './foodSchema';

/** Stored ingredient IDs derive from this value, so it must never change. */
const CATALOG_NAMESPACE = '7d0c5a52-3f0b-4c1e-9a57-6e2b8d41c9f3';

const PINCH_ML = 0.4;
const HANDFUL_ML = 50;
const PINCH_GROUPS: FoodGroup[] = ['spices', 'herbs', 'sweeteners'];
const HANDFUL_GROUPS: FoodGroup[] = [
  'pulses',
  'grains',
  'flours',
  'vegetables',
  'greens',
  'herbs',
  'fruits',
  'nuts',
  'snacks',
];

/** The groups in which cooking changes the figures, so the state is worth showing. */
const STATE_LABEL_GROUPS: FoodGroup[] = [
  'pulses',
  'grains',
  'vegetables',
  'greens',
  'eggs',
  'meat',
  'fish',
  'dishes',
];
const STATE_LABELS = { raw: 'Raw', dry: 'Dry', cooked: 'Cooked' };

export interface CatalogFood extends FoodEntry {
  group: FoodGroup;
  /** The row to save when the user picks this food. Its ID is the same on every phone. */
  ingredient: Ingredient;
}

function getUnitWeights(entry: FoodEntry, group: FoodGroup): Ingredient['unitGrams'] {
  const toGrams = (ml: number): number => Math.round(ml * entry.gPerMl * 100) / 100;
  return {
    ...(PINCH_GROUPS.includes(group) && { pinch: toGrams(PINCH_ML) }),
    ...(HANDFUL_GROUPS.includes(group) && { handful: toGrams(HANDFUL_ML) }),
    ...entry.unitGrams,
  };
}

export function createCatalogFood(entry: FoodEntry, group: FoodGroup): CatalogFood {
  const [{ table, id }] = entry.sourceRows;
  const ingredient: Ingredient = {
    id: createNameBasedUuid(entry.catalogId, CATALOG_NAMESPACE),
    updatedAt: 0,
    deletedAt: null,
    name: entry.name,
    source: table,
    fdcId: table === 'fdc' && id !== null ? Number(id) : null,
    catalogId: entry.catalogId,
    isApproximate: entry.isApproximate,
    kcalPer100: entry.per100g.kcal,
    proteinPer100: entry.per100g.protein,
    carbsPer100: entry.per100g.carbs,
    fatPer100: entry.per100g.fat,
    gPerMl: entry.gPerMl,
    unitGrams: getUnitWeights(entry, group),
  };
  return { ...entry, group, ingredient };
}

export function getStateLabel({ group, state }: CatalogFood): string | undefined {
  return STATE_LABEL_GROUPS.includes(group) ? STATE_LABELS[state] : undefined;
}

/** Returns a subtitle such as "Dry · मूंग दाल · pasi paruppu". */
export function describeFood(food: CatalogFood): string {
  const { aliases } = food;
  const otherName = (aliases.tamil ?? aliases.hinglish ?? aliases.english)?.[0];
  return [getStateLabel(food), aliases.devanagari?.[0], otherName].filter(Boolean).join(' · ');
}
