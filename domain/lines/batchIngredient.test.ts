import { buildManualIngredient } from '../../test/parseContext';
import { getLineNutrients } from '../nutrition';
import { createBatchIngredient } from './batchIngredient';

const oil = buildManualIngredient({ name: 'Oil', kcalPer100: 884, gPerMl: 0.92 });

function createLine(amount, region = 'IN') {
  return createBatchIngredient(
    { id: 'line', ingredient: oil, ...amount },
    { region, katoriMl: 150 },
  );
}

test('15 ml of oil is 122 kcal', () => {
  expect(getLineNutrients(createLine({ quantity: 15, unit: 'ml' })).kcal).toBeCloseTo(122, 0);
});

test('litres are stored as ml', () => {
  expect(createLine({ quantity: 0.5, unit: 'l' })).toMatchObject({
    quantity: 500,
    unit: 'ml',
    grams: 460,
    householdUnit: null,
  });
});

test('a household amount is kept beside its grams', () => {
  expect(createLine({ quantity: 2, unit: 'katori' })).toMatchObject({
    quantity: 276,
    unit: 'g',
    grams: 276,
    householdUnit: 'katori',
    householdQuantity: 2,
  });
});

test('a cup is larger outside India', () => {
  expect(createLine({ quantity: 1, unit: 'cup' }, 'US').grams).toBeCloseTo(240 * 0.92);
});

test('gramsPerUnit overrides the weight of a household unit', () => {
  expect(createLine({ quantity: 2, unit: 'tbsp', gramsPerUnit: 10 }).grams).toBe(20);
});

test('gramsPerUnit does not change what a gram weighs', () => {
  expect(createLine({ quantity: 2, unit: 'g', gramsPerUnit: 10 }).grams).toBe(2);
});

test('an unmeasured line weighs 0 g', () => {
  expect(createLine({ quantity: null, unit: null })).toMatchObject({ quantity: 0, grams: 0 });
});

test('a unit with no weight throws instead of counting 0', () => {
  expect(() => createLine({ quantity: 1, unit: 'piece' })).toThrow('gramsPerUnit is required');
});
