import { buildContext, buildDraft } from '../../test/editor/draftFactories';
import { buildLine } from '../../test/ledger/factories';
import { createFormats } from '../formats';
import { createLineFormSchema, toLineFormValues, toLineSubject } from './lineForm';

const formats = createFormats('en-IN');
const context = { ...buildContext(), formats };

function submitLine(line, changes = {}) {
  const subject = toLineSubject(line, context.index);
  const values = { ...toLineFormValues(subject, formats), ...changes };
  return createLineFormSchema(subject, context).safeParse(values);
}

test('an untouched third of a cup keeps its exact weight', () => {
  const [line] = buildDraft({}, ['1/3 cup rice']).lines;

  expect(submitLine(line).data.grams).toBeCloseTo(line.grams, 9);
});

test('a line keeps its saved figures although the ingredient has other ones now', () => {
  const ingredientId = context.index.getCatalogOption('lentils').ingredient.id;
  const line = buildLine({ ingredientId, kcalPer100: 111 });

  expect(submitLine(line, { quantity: '300' }).data).toMatchObject({ kcalPer100: 111, grams: 300 });
});

test('a line in ml keeps the density of its deleted ingredient', () => {
  const line = buildLine({ unit: 'ml', quantity: 15, grams: 13.8 });

  expect(submitLine(line, { quantity: '30' }).data.grams).toBeCloseTo(27.6);
});

test('a household unit takes the typed weight', () => {
  const { data } = submitLine(buildLine(), { quantity: '1,5', unit: 'cup', gramsPerUnit: '180' });

  expect(data).toMatchObject({ householdQuantity: 1.5, householdUnit: 'cup', grams: 270 });
});

test('an unmeasured line weighs 0 g', () => {
  expect(submitLine(buildLine(), { unit: 'unmeasured' }).data.grams).toBe(0);
});

test.each([
  [{ quantity: '' }, 'quantity', 'Enter a number above 0.'],
  [{ quantity: '0' }, 'quantity', 'Enter a number above 0.'],
  [{ quantity: '50001' }, 'quantity', 'Use at most 50 kg.'],
  [{ unit: 'piece', gramsPerUnit: '' }, 'gramsPerUnit', 'Enter a weight above 0.'],
])('refuses %j', (changes, field, message) => {
  expect(submitLine(buildLine(), changes).error.issues).toMatchObject([{ path: [field], message }]);
});
