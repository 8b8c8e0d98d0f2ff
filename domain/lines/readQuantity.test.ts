import { readQuantity } from './readQuantity';

test.each([
  ['1 1/2 cups', 1.5, 2],
  ['2 to 3 onions', 2.5, 3],
  ['1 1/2 to 2 cups', 1.75, 4],
  ['dedh kilo', 1.5, 1],
  ['आधा कप', 0.5, 1],
  ['1,5 kg', 1.5, 1],
  ['1,000 g', 1000, 1],
  ['2 1 inch', 2, 1],
  ['2 or more', 2, 1],
])('%p starts with the quantity %p', (text, quantity, tokenCount) => {
  expect(readQuantity(text.split(' '), 'en-IN')).toEqual({ quantity, tokenCount });
});

test('the locale decides whether a comma groups digits', () => {
  expect(readQuantity(['1,250'], 'de-DE').quantity).toBe(1.25);
});

test.each(['onion', '1/0', '1.2.3'])('%p is not a quantity', token => {
  expect(readQuantity([token], 'en-IN')).toBeNull();
});
