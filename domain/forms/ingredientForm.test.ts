import { DAL_PER_100 } from '../../test/ledger/factories';
import { createFormats } from '../formats';
import { createIngredientFormSchema, toIngredientFormValues } from './ingredientForm';

const DAL = { name: 'Dal', ...DAL_PER_100, gPerMl: 0.85, unitGrams: { handful: 40 } };
const ZERO_FIGURES = { kcal: '0', protein: '0', carbs: '0', fat: '0' };

function submitForm(changes = {}) {
  const values = { ...toIngredientFormValues(DAL, createFormats('en-IN')), ...changes };
  return createIngredientFormSchema('en-IN').safeParse(values);
}

test('an untouched form gives the same fields', () => {
  expect(submitForm().data).toEqual(DAL);
});

test('120 kcal per 30 g is stored as 400 per 100 g', () => {
  const { data } = submitForm({
    ...ZERO_FIGURES,
    basis: 'perServing',
    servingGrams: '30',
    kcal: '120',
  });

  expect(data.kcalPer100).toBe(400);
});

test('a serving that is all fat stays within 100 g per 100 g', () => {
  const { data } = submitForm({
    ...ZERO_FIGURES,
    basis: 'perServing',
    servingGrams: '4.4',
    fat: '4.4',
  });

  expect(data.fatPer100).toBe(100);
});

test('zero is a value', () => {
  expect(submitForm(ZERO_FIGURES).data).toMatchObject({ kcalPer100: 0, fatPer100: 0 });
});

test('a blank density is 1 g per ml', () => {
  expect(submitForm({ gramsPer100Ml: '' }).data.gPerMl).toBe(1);
});

test.each([
  [{ kcal: '' }, 'kcal', 'Enter a number.'],
  [{ kcal: '951' }, 'kcal', 'At most 950 kcal fits in 100 g.'],
  [{ basis: 'perServing', servingGrams: '50' }, 'carbs', 'At most 100 g fits in 100 g.'],
  [
    { basis: 'perServing', servingGrams: '0' },
    'servingGrams',
    'Enter the serving’s weight, above 0.',
  ],
])('refuses %j', (changes, field, message) => {
  expect(submitForm(changes).error.issues).toMatchObject([{ path: [field], message }]);
});
