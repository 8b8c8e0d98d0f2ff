import { convertVolumeToYield, getBatchStatus, getRemainingKatoris, roundYield } from './portions';

test.each([
  [4.3, 4.5],
  [4.24, 4],
  [4.25, 4.5],
  [0.1, 0.5],
])('a yield of %p rounds to %p', (typedYield, expected) => {
  expect(roundYield(typedYield)).toBe(expected);
});

test('900 ml in a 200 ml katori yields 4.5', () => {
  expect(convertVolumeToYield(900, 200)).toBe(4.5);
});

test('an over-served batch has 0 remaining', () => {
  expect(getRemainingKatoris({ remainingKatoris: -1.5 })).toBe(0);
});

test.each([
  ['open', 0.5, 'open'],
  ['open', 0, 'finished'],
  ['discarded', 0, 'discarded'],
  ['finished', 2, 'finished'],
])('a batch stored as %s with %p remaining reads as %s', (status, remainingKatoris, expected) => {
  expect(getBatchStatus({ status, remainingKatoris })).toBe(expected);
});
