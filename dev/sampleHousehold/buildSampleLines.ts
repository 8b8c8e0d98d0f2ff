import type { BatchIngredient } from '../../domain/entities/batch';
import type { Ingredient } from '../../domain/entities/ingredient';
import { getUnitGrams } from '../../domain/units';
import type { RecipeLine } from './recipes';

const foods: Record<string, [string, number, number, number, number, number, number]> = {
  atta: ['Atta', 340, 13.2, 72, 2.5, 0.57, 0],
  besan: ['Besan', 387, 22.4, 57.8, 6.7, 0.45, 0],
  bhindi: ['Bhindi', 33, 1.9, 7.5, 0.2, 0.42, 10],
  cauliflower: ['Cauliflower', 25, 1.9, 5, 0.3, 0.45, 450],
  ghee: ['Ghee', 900, 0, 0, 100, 0.91, 0],
  'green-peas': ['Green peas', 81, 5.4, 14.4, 0.4, 0.62, 0],
  'kabuli-chana': ['Kabuli chana', 378, 20.5, 63, 6, 0.8, 0],
  milk: ['Milk', 61, 3.1, 4.8, 3.2, 1.03, 0],
  oil: ['Oil', 884, 0, 0, 100, 0.92, 0],
  onion: ['Onion', 40, 1.1, 9.3, 0.1, 0.65, 90],
  paneer: ['Paneer', 328, 26, 0.9, 24.5, 0.6, 20],
  peanuts: ['Peanuts', 567, 25.8, 16.1, 49.2, 0.62, 0.6],
  poha: ['Poha', 365, 7.1, 80, 0.7, 0.38, 0],
  potato: ['Potato', 77, 2, 17.5, 0.1, 0.65, 110],
  rajma: ['Rajma', 337, 22.5, 61.3, 1.1, 0.8, 0],
  rice: ['Rice', 365, 7.1, 80, 0.7, 0.85, 0],
  sooji: ['Sooji', 360, 12.7, 72.8, 1.1, 0.72, 0],
  spinach: ['Spinach', 23, 2.9, 3.6, 0.4, 0.15, 5],
  sugar: ['Sugar', 387, 0, 100, 0, 0.85, 4],
  tomato: ['Tomato', 18, 0.9, 3.9, 0.2, 0.75, 80],
  'toor-dal': ['Toor dal', 324, 21.8, 58.6, 1.9, 0.85, 0],
};

export function buildSampleLines(
  recipeLines: RecipeLine[],
  generateId: () => string,
): { lines: BatchIngredient[]; ingredients: Ingredient[] } {
  const lines = recipeLines.map(([catalogId, quantity, unit]): BatchIngredient => {
    const food = foods[catalogId];
    if (!food) {
      throw new Error(`Unknown catalogId "${catalogId}"`);
    }
    const [name, kcalPer100, proteinPer100, carbsPer100, fatPer100, gPerMl, piece] = food;
    const grams =
      quantity *
      (getUnitGrams(unit, { gPerMl, unitGrams: { piece } }, { region: 'IN', katoriMl: 150 }) ?? 0);
    const amount =
      unit === 'g' || unit === 'ml'
        ? { quantity, unit, householdUnit: null, householdQuantity: null }
        : { quantity: grams, unit: 'g' as const, householdUnit: unit, householdQuantity: quantity };
    return {
      id: generateId(),
      ingredientId: generateId(),
      name,
      kcalPer100,
      proteinPer100,
      carbsPer100,
      fatPer100,
      grams,
      ...amount,
    };
  });
  return { lines, ingredients: [] };
}
