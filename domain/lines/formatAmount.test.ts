import { buildLine } from '../../test/ledger/factories';
import { createFormats } from '../formats';
import { formatLineAmount } from './formatAmount';

test.each([
  [{ grams: 1500 }, '1,500 g'],
  [{ grams: 13.8, unit: 'ml', quantity: 15 }, '15 ml · 14 g'],
  [{ grams: 205, householdUnit: 'cup', householdQuantity: 1 }, '1 cup · 205 g'],
  [{ grams: 0.76, householdUnit: 'pinch', householdQuantity: 2 }, '2 pinches · 0.8 g'],
  [{ grams: 0.04, householdUnit: 'pinch', householdQuantity: 1 }, '1 pinch · 0.04 g'],
  [{ grams: 0 }, 'To taste'],
])('formats %j as "%s"', (fields, expectedText) => {
  expect(formatLineAmount(buildLine(fields), createFormats('en-IN'))).toBe(expectedText);
});
