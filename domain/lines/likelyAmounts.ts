import type { FoodGroup } from '../catalog/foodSchema';
import type { Ingredient } from '../entities/ingredient';
import type { Amount } from './amount';

const SPOON_GROUPS: (FoodGroup | undefined)[] = ['oils', 'sweeteners', 'condiments', 'nuts'];
const SEASONING_GROUPS: (FoodGroup | undefined)[] = ['spices', 'herbs'];

const SEASONING_AMOUNTS: Amount[] = [
  { quantity: 0.5, unit: 'tsp' },
  { quantity: 1, unit: 'tsp' },
  { quantity: 1, unit: 'tbsp' },
];
const SPOON_AMOUNTS: Amount[] = [
  { quantity: 1, unit: 'tsp' },
  { quantity: 1, unit: 'tbsp' },
  { quantity: 2, unit: 'tbsp' },
];
const PIECE_AMOUNTS: Amount[] = [
  { quantity: 1, unit: 'piece' },
  { quantity: 2, unit: 'piece' },
  { quantity: 250, unit: 'g' },
];
const BULK_AMOUNTS: Amount[] = [
  { quantity: 1, unit: 'katori' },
  { quantity: 1, unit: 'cup' },
  { quantity: 100, unit: 'g' },
];

export function isSeasoning(group: FoodGroup | undefined): boolean {
  return SEASONING_GROUPS.includes(group);
}

/** Lists the amounts to offer when a line gives none. */
export function listLikelyAmounts(
  ingredient: Ingredient | null,
  group: FoodGroup | undefined,
): Amount[] {
  if (isSeasoning(group)) {
    return SEASONING_AMOUNTS;
  }
  if (SPOON_GROUPS.includes(group)) {
    return SPOON_AMOUNTS;
  }
  return ingredient?.unitGrams.piece ? PIECE_AMOUNTS : BULK_AMOUNTS;
}
