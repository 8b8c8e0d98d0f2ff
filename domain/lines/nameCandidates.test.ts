import { listFullNames, listPartialNames } from './nameCandidates';

test('an aside is tried as part of the name first, and alone last', () => {
  expect(listFullNames({ head: ['mango'], asides: [['raw']], notes: [] })).toEqual([
    'raw mango',
    'mango raw',
    'mango',
    'raw',
  ]);
});

test('alternatives share their last word', () => {
  const head = ['chicken', 'or', 'vegetable', 'stock'];

  expect(listFullNames({ head, asides: [], notes: [] })[0]).toBe('chicken stock');
});

test('a substitute in brackets is not a name', () => {
  expect(listFullNames({ head: ['lobster'], asides: [['or', 'prawns']], notes: [] })).toEqual([
    'lobster',
  ]);
});

test('partial names are longest first, then last first', () => {
  expect(listPartialNames(['saffron', 'milk'])).toEqual(['saffron milk', 'milk', 'saffron']);
});
