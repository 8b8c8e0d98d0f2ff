import { getDishKind } from './dishKind';

test.each([
  ['Dal tadka', 'dal'],
  ['RAJMA', 'curry'],
  ['Aloo paratha', 'bread'],
  ['Moong dal khichdi', 'upma'],
  ['Curd rice', 'rice'],
  ['Rice kheer', 'kheer'],
  ['Palak paneer', 'greens'],
  ['Office lunch', 'thali'],
  ['Aloo-gobi', 'sabzi'],
  ['Masala chai', 'cup'],
  ['2 mangoes', 'fruit'],
  ['Rotis', 'bread'],
  ['मूंग दाल', 'dal'],
])('the name %s selects the %s drawing', (dishName, expectedKind) => {
  expect(getDishKind({ dishName })).toBe(expectedKind);
});

test('an unknown name uses the heaviest known ingredient', () => {
  const lines = [
    { name: 'Potato', grams: 100 },
    { name: 'Water', grams: 900 },
    { name: 'Basmati rice', grams: 300 },
  ];

  expect(getDishKind({ dishName: 'Sunday special', lines })).toBe('rice');
});

test('an unknown dish uses its portion unit', () => {
  expect(getDishKind({ dishName: 'Kahwa', portionUnit: 'cup' })).toBe('cup');
});

test('a keyword inside a longer word does not match', () => {
  expect(getDishKind({ dishName: 'Sundal', portionUnit: 'katori' })).toBe('curry');
});

test('an unknown food that is not from a pot is a thali', () => {
  expect(getDishKind({ dishName: 'Tacos', batchType: 'standalone' })).toBe('thali');
});
