import { createIngredientSource, type IngredientSource } from '../../services/ingredientSource';

function createEntry(catalogId: string, name: string, kcal: number, fields: object): object {
  return {
    catalogId,
    name,
    state: 'dry',
    sourceRows: [{ table: 'fdc', id: '1', description: name }],
    per100g: { kcal, protein: 0, carbs: kcal / 4, fat: 0 },
    gPerMl: 0.8,
    aliases: {},
    ...fields,
  };
}

/** Four foods and one template with round figures, for tests that must not depend on the catalog. */
export function createFakeIngredientSource(): IngredientSource {
  const foods = {
    pulses: [createEntry('lentils', 'Lentils', 340, { aliases: { hinglish: ['masoor'] } })],
    grains: [
      createEntry('rice', 'Rice', 360, { eatenAs: 'cooked-rice' }),
      createEntry('cooked-rice', 'Cooked rice', 120, { state: 'cooked' }),
    ],
    vegetables: [createEntry('onion', 'Onion', 40, { state: 'raw', unitGrams: { piece: 100 } })],
  };
  const template = {
    id: 'plain-dal',
    name: 'Plain dal',
    aliases: ['lentil soup'],
    portionUnit: 'katori',
    yieldCount: 4,
    lines: [
      { quantity: 200, unit: 'g', catalogId: 'lentils' },
      { quantity: 1, unit: 'piece', catalogId: 'onion' },
    ],
  };
  return createIngredientSource({ foods, ambiguousNames: [] }, [template]);
}
