import { tokenizeLine } from './tokenizeLine';

test.each([
  ['a vulgar fraction stays apart from its whole number', '2½ tbsp', '2 1/2 tbsp'],
  ['a hyphenated mixed number is not a range', '1-1/2 cups', '1 1/2 cups'],
  ['a hyphen between numbers is a range', '1/2–1 tsp', '1/2 to 1 tsp'],
  ['digits split from letters', 'Paneer250G', 'paneer 250 g'],
  ['Devanagari digits become ASCII', '१२ काजू', '12 काजू'],
  ['a decimal comma stays in its number', '1,5 kg, washed', '1,5 kg , washed'],
  ['a leading decimal point is not a bullet', '.5 kg', '.5 kg'],
  ['a bullet is dropped', ' • ghee', 'ghee'],
  ['a list number is dropped', '3. 2 onions', '2 onions'],
  [
    'a spaced hyphen or a colon separates like a comma',
    'Atta: 2 cups - sifted',
    'atta , 2 cups , sifted',
  ],
  ['an inch mark is a unit', '1" ginger', '1 inch ginger'],
  ['a number phrase becomes a number', 'two and a half cups', 'two 1/2 cups'],
])('%s', (_, line, expectedTokens) => {
  expect(tokenizeLine(line).join(' ')).toBe(expectedTokens);
});
