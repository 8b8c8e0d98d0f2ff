import { foldSpelling, splitWords } from './spelling';

test.each([
  ['tomatoes', 'tomato'],
  ['chillies', 'chili'],
  ['leaves', 'leaf'],
  ['daal', 'dhal'],
  ['jeera', 'zira'],
  ['dhaniya', 'dhania'],
  ['भिण्डी', 'भिंडी'],
  ['प्याज़', 'प्याज'],
  ['सूखी', 'सुखी'],
])('%s and %s fold to one spelling', (first, second) => {
  expect(foldSpelling(first)).toBe(foldSpelling(second));
});

test.each([
  ['दाल', 'दिल'],
  ['puree', 'puri'],
  ['til', 'tel'],
])('%s and %s stay different', (first, second) => {
  expect(foldSpelling(first)).not.toBe(foldSpelling(second));
});

test('splitting drops case, punctuation and Latin accents', () => {
  expect(splitWords(' Lady’s-Finger (Purée) ')).toEqual(['ladys', 'finger', 'puree']);
});
