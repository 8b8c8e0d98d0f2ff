import { normalizeText } from './text';

test('ignores letter case, spacing and Latin accents', () => {
  expect(normalizeText('  Tomato   Purée ')).toBe('tomato puree');
});

test('keeps Devanagari vowel signs', () => {
  expect(normalizeText('दाल')).not.toBe(normalizeText('दिल'));
});
