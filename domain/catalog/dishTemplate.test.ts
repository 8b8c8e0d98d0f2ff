import { randomUUID } from 'node:crypto';

import { bundledIngredientSource } from '../../services/ingredientSource';
import { createFakeIngredientSource } from '../../test/fakes/fakeIngredientSource';
import { batchIngredientSchema } from '../entities/batch';
import { sumLineNutrients } from '../nutrition';
import { createDishFromTemplate, findTemplates } from './dishTemplate';

const INDIA = { region: 'IN', katoriMl: 150 };
const fakeSource = createFakeIngredientSource();
const templates = bundledIngredientSource.listTemplates();

function createFakeDish({ ownIngredients = [], measures = INDIA } = {}) {
  const index = fakeSource.createIndex(ownIngredients);
  return createDishFromTemplate(fakeSource.listTemplates()[0], {
    index,
    measures,
    generateId: randomUUID,
  });
}

function createBundledDish(template, measures = INDIA) {
  const index = bundledIngredientSource.createIndex([]);
  return createDishFromTemplate(template, { index, measures, generateId: randomUUID });
}

function editFakeFood(catalogId, fields) {
  return { ...fakeSource.createIndex([]).getCatalogOption(catalogId).ingredient, ...fields };
}

test('a dish is computed from the catalog', () => {
  expect(sumLineNutrients(createFakeDish().lines).kcal).toBe(720);
});

test('a dish uses the user’s edits to a food', () => {
  const { lines } = createFakeDish({
    ownIngredients: [editFakeFood('lentils', { kcalPer100: 300 })],
  });

  expect(sumLineNutrients(lines).kcal).toBe(640);
});

test('a dish falls back to the catalog’s piece weight if the user removed theirs', () => {
  const { lines } = createFakeDish({ ownIngredients: [editFakeFood('onion', { unitGrams: {} })] });

  expect(lines[1].grams).toBe(100);
});

test('a larger katori gives a smaller yield', () => {
  expect(createFakeDish({ measures: { region: 'IN', katoriMl: 200 } }).yieldKatori).toBe(3);
});

test('a yield in pieces does not depend on the katori', () => {
  const [roti] = findTemplates(templates, 'roti');

  expect(createBundledDish(roti, { region: 'IN', katoriMl: 300 }).yieldKatori).toBe(12);
});

test.each([
  ['DAL T', 'Dal tadka'],
  ['daal', 'Dal tadka'],
  ['chapathi', 'Roti'],
  ['खिचड़ी', 'Khichdi'],
  ['poha', 'Poha'],
])('%p suggests %s first', (typedName, expectedName) => {
  expect(findTemplates(templates, typedName)[0].name).toBe(expectedName);
});

test('an unknown dish name suggests nothing', () => {
  expect(findTemplates(templates, 'lasagne')).toEqual([]);
});

test('template IDs are unique', () => {
  expect(new Set(templates.map(({ id }) => id)).size).toBe(templates.length);
});

describe.each(templates)('the template $name', template => {
  test('has valid lines', () => {
    expect(() =>
      batchIngredientSchema.array().parse(createBundledDish(template).lines),
    ).not.toThrow();
  });

  test('has a plausible portion of 40 to 350 kcal', () => {
    const { lines, yieldKatori } = createBundledDish(template);
    const portionKcal = sumLineNutrients(lines).kcal / yieldKatori;

    expect(portionKcal).toBeGreaterThan(40);
    expect(portionKcal).toBeLessThan(350);
  });
});
