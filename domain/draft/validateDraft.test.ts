import { buildContext, buildDraft } from '../../test/editor/draftFactories';
import { buildLine } from '../../test/ledger/factories';
import { createFormats } from '../formats';
import { validateDraft } from './validateDraft';

const context = { ...buildContext(), formats: createFormats('en-IN'), batch: null };

test('a valid draft gives trimmed fields and the rounded yield', () => {
  const draft = buildDraft({ dishName: ' Dal ', note: '  ', yieldCount: 4.3 });

  expect(validateDraft(draft, context).fields).toMatchObject({
    dishName: 'Dal',
    note: null,
    yieldKatori: 4.5,
    katoriMl: 150,
  });
});

test.each([
  ['dishName', 'Name the dish.', { dishName: ' ' }],
  ['dishName', 'Use at most 60 characters.', { dishName: 'a'.repeat(61) }],
  ['lines', 'Add at least one ingredient.', { lines: [] }],
  ['lines', 'Toor dal: Use at most 50 kg.', { lines: [buildLine({ grams: 60_000 })] }],
  [
    'lines',
    'Check the marked ingredient before saving.',
    { lines: buildDraft({}, ['rice']).lines },
  ],
  [
    'lines',
    'The last ingredient you typed couldn’t be added. Change it or clear it.',
    { lineText: '1 onion' },
  ],
  ['yield', 'Enter how much it made, as a number above 0.', { yieldCount: null }],
  ['lines', 'A pot can have at most 100 ingredients.', { lines: Array(101).fill(buildLine()) }],
  ['yield', 'A pot can make at most 500 katoris.', { yieldCount: 501 }],
  ['note', 'Use at most 1000 characters.', { note: 'a'.repeat(1001) }],
])('refuses %s with "%s"', (field, message, overrides) => {
  expect(validateDraft(buildDraft(overrides), context)).toEqual({
    fields: null,
    errors: { [field]: message },
  });
});

test('accepts an unchanged yield that two phones have together overserved', () => {
  const batch = { yieldKatori: 4, remainingKatoris: -1, portionUnit: 'katori' };

  expect(validateDraft(buildDraft(), { ...context, batch }).fields).not.toBeNull();
});
