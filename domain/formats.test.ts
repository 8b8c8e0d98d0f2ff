import { createFormats } from './formats';

const TODAY_KEY = '2027-01-10';
const indianFormats = createFormats('en-IN');

test.each([
  ['en-IN', '1,23,457'],
  ['en-US', '123,457'],
  ['en-DE', '123.457'],
])('%s groups digits as %s', (locale, expected) => {
  expect(createFormats(locale).formatInteger(123_456.7)).toBe(expected);
});

test.each([
  ['en-IN', '1:05 pm'],
  ['en-GB', '13:05'],
])('%s writes the time as %s', (locale, expected) => {
  expect(createFormats(locale).formatTime(new Date(2027, 0, 10, 13, 5))).toBe(expected);
});

test.each([
  ['en-IN', 'Sunday, 10 January'],
  ['en-US', 'Sunday, January 10'],
])('%s writes the date as %s', (locale, expected) => {
  expect(createFormats(locale).formatLongDate(TODAY_KEY, TODAY_KEY)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-08', 'Fri, 8 Jan'],
  ['2026-12-31', 'Thu, 31 Dec 2026'],
])('names the day %s as %s', (dayKey, expected) => {
  expect(indianFormats.formatRelativeDay(dayKey, TODAY_KEY)).toBe(expected);
});

test.each([
  [0.5, 'katori', '0.5 katoris'],
  [1, 'katori', '1 katori'],
  [2, 'piece', '2 pieces'],
])('writes %p × %s as %s', (portionCount, unit, expected) => {
  expect(indianFormats.formatPortions(portionCount, unit)).toBe(expected);
});
