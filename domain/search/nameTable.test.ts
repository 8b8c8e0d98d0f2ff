import { createNameTable, lookUpName, splitName } from './nameTable';

const table = createNameTable([
  ['mango', 'ripe'],
  ['raw mango', 'green'],
  ['mango powder', 'amchur'],
  ['corn flour', 'starch'],
]);

function findValue(name) {
  return lookUpName([table], splitName(name))?.value;
}

test('a name splits into its core and qualifiers, without preparation words', () => {
  expect(splitName('finely chopped dry red chillies')).toEqual({
    core: 'red chili',
    qualifiers: ['dried'],
  });
});

test('a qualifier counts wherever it stands', () => {
  expect(findValue('mango raw')).toBe('green');
});

test('a qualifier that no name has is ignored', () => {
  expect(findValue('large mango')).toBe('ripe');
});

test('powder outranks another qualifier', () => {
  expect(findValue('raw mango powder')).toBe('amchur');
});

test('spaces do not matter', () => {
  expect(findValue('cornflour')).toBe('starch');
});

test('an unknown word prevents a match', () => {
  expect(findValue('mango pickle')).toBeUndefined();
});
