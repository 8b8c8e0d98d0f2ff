import { createIngredientSource } from './ingredientSource';

const INVALID_FILES = { foods: { pulses: [{ name: 'No figures' }] }, ambiguousNames: [] };

test('creating a source and an index reads no catalog entry', () => {
  expect(() => createIngredientSource(INVALID_FILES, [{}]).createIndex([])).not.toThrow();
});

test('the first search validates the catalog', () => {
  const index = createIngredientSource(INVALID_FILES, []).createIndex([]);

  expect(() => index.search('dal')).toThrow('per100g');
});
