import { getUnitGrams } from './units';

const WATER = { gPerMl: 1, unitGrams: {} };
const INDIAN_MEASURES = { region: 'IN', katoriMl: 180 };

test.each([
  ['IN', 200],
  ['US', 240],
])('a cup in %s holds %p ml', (region, expected) => {
  expect(getUnitGrams('cup', WATER, { region, katoriMl: 150 })).toBe(expected);
});

test('a katori holds the configured volume', () => {
  expect(getUnitGrams('katori', { gPerMl: 0.5, unitGrams: {} }, INDIAN_MEASURES)).toBe(90);
});

test('an ingredient’s own unit weight overrides its density', () => {
  expect(getUnitGrams('tbsp', { gPerMl: 1, unitGrams: { tbsp: 9 } }, INDIAN_MEASURES)).toBe(9);
});

test('a count unit without a weight is unknown, not 0', () => {
  expect(getUnitGrams('piece', WATER, INDIAN_MEASURES)).toBeNull();
});
