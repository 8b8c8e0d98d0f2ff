import { createNumberField, parseNumber } from './numbers';

describe('parseNumber', () => {
  test.each([
    ['1,5', 'en-IN', 1.5],
    ['1.5', 'en-IN', 1.5],
    ['1,000', 'en-IN', 1000],
    ['1.000', 'en-IN', 1],
    ['0,500', 'en-IN', 0.5],
    ['1,00,000', 'en-IN', 100_000],
    ['1,000.5', 'en-US', 1000.5],
    ['1,000', 'en-DE', 1],
    ['1.000', 'en-DE', 1000],
    ['1.5', 'en-DE', 1.5],
    ['1.000,5', 'en-IN', 1000.5],
    ['1 000', 'en-IN', 1000],
    [' .5 ', 'en-IN', 0.5],
    ['2.', 'en-IN', 2],
    ['२५०', 'en-IN', 250],
    ['0', 'en-IN', 0],
  ])('reads %p in %s as %p', (text, locale, expected) => {
    expect(parseNumber(text, locale)).toBe(expected);
  });

  test.each(['', ' ', '.', '-1', '1e3', '0x10', '1,2,3', '1 5', 'two', '9'.repeat(400)])(
    'refuses %p',
    text => {
      expect(parseNumber(text, 'en-IN')).toBeNull();
    },
  );
});

describe('createNumberField', () => {
  const getMessage = (text, options = {}) =>
    createNumberField({ locale: 'en-IN', max: 10_000, ...options }).safeParse(text).error?.issues[0]
      .message;

  test('accepts zero', () => {
    expect(createNumberField({ locale: 'en-IN', max: 950 }).parse('0')).toBe(0);
  });

  test('refuses a blank', () => {
    expect(getMessage('  ')).toBe('Enter a number.');
  });

  test('gives an optional field its blank value', () => {
    expect(createNumberField({ locale: 'en-IN', max: 950, blankValue: 0 }).parse('')).toBe(0);
  });

  test('names the range when the value is outside it', () => {
    expect(getMessage('10001')).toBe('Enter a number from 0 to 10,000.');
  });

  test('refuses a fraction in an integer field', () => {
    expect(getMessage('1,5', { isInteger: true })).toBe('Enter a whole number.');
  });
});
