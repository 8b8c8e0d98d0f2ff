import { readAmounts } from './readAmount';

function describeAmounts(text) {
  return readAmounts(text.split(' '), 'en-IN').map(
    ({ quantity, definition, rest }) =>
      `${quantity} ${definition?.unit ?? 'count'}: ${rest.join(' ')}`,
  );
}

test.each([
  ['a unit of two words', '2 छोटे चम्मच तेल', '2 tsp: तेल'],
  ['a unit after a modifier', '1 heaped tbsp besan', '1 tbsp: heaped besan'],

  ['a unit that implies one', 'pinch salt', '1 pinch: salt'],
  ['a multiplied amount', '2 x 200 g paneer', '400 g: paneer'],
  ['no unit inside a longer word', '2 cupcakes', '2 count: cupcakes'],
])('reads %s', (_, text, expectedAmount) => {
  expect(describeAmounts(text)[0]).toBe(expectedAmount);
});

test('a unit word is also offered as part of the name', () => {
  expect(describeAmounts('1 bottle gourd')).toContain('1 count: bottle gourd');
});

test('"few sprigs" is not an amount', () => {
  expect(describeAmounts('few sprigs')).toEqual([]);
});
