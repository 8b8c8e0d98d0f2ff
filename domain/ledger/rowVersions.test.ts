import { recomputeRow, reviseRow } from './rowVersions';

const ROW = { id: 'row', updatedAt: 50_000, deletedAt: null };

test('a user’s change takes the current time', () => {
  expect(reviseRow(ROW, {}, 90_000).updatedAt).toBe(90_000);
});

test('a user’s change beats the previous version when the clock is behind', () => {
  expect(reviseRow(ROW, {}, 10_000).updatedAt).toBe(51_000);
});

test('a recompute loses to any user’s change of the same version', () => {
  expect(recomputeRow(ROW, {}).updatedAt).toBeLessThan(reviseRow(ROW, {}, 0).updatedAt);
});
