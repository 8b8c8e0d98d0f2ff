import { buildLine } from '../test/ledger/factories';
import {
  getLineNutrients,
  getPortionNutrients,
  sumLineNutrients,
  toBatchTotals,
} from './nutrition';
import { getUnitGrams } from './units';

const INDIAN_MEASURES = { region: 'IN', katoriMl: 150 };

test('a batch total sums grams / 100 × the per-100 value of each line', () => {
  const lines = [buildLine({ grams: 200 }), buildLine({ grams: 50, kcalPer100: 40 })];

  expect(sumLineNutrients(lines)).toEqual({ kcal: 700, protein: 60, carbs: 150, fat: 3.75 });
});

test('15 ml of oil at 0.92 g/ml has 122 kcal', () => {
  const grams = 15 * getUnitGrams('ml', { gPerMl: 0.92, unitGrams: {} }, INDIAN_MEASURES);

  expect(getLineNutrients(buildLine({ grams, kcalPer100: 884 })).kcal).toBeCloseTo(122, 1);
});

test('680 kcal in 4.5 katoris is 151 each', () => {
  const batch = { ...toBatchTotals(sumLineNutrients([buildLine()])), yieldKatori: 4.5 };

  expect(getPortionNutrients(batch).kcal).toBeCloseTo(151.1, 1);
});
