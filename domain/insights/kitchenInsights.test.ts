import { summarizeKitchen } from './kitchenInsights';

const buildBatch = overrides => ({
  dishKey: 'dal',
  portionUnit: 'katori',
  yieldKatori: 4,
  remainingKatoris: 0,
  status: 'open',
  ...overrides,
});
const buildDiscarded = overrides => buildBatch({ status: 'discarded', ...overrides });

test('the share eaten weighs each batch equally, whatever its unit', () => {
  const roti = buildDiscarded({ portionUnit: 'piece', yieldKatori: 20, remainingKatoris: 10 });

  expect(summarizeKitchen([buildBatch(), roti]).eatenShare).toBe(0.75);
});

test('a batch finished by hand counts as eaten', () => {
  expect(
    summarizeKitchen([buildBatch({ status: 'finished', remainingKatoris: 3 })]).eatenShare,
  ).toBe(1);
});

test('what is still in an open batch is neither eaten nor discarded', () => {
  expect(summarizeKitchen([buildBatch({ remainingKatoris: 4 })]).eatenShare).toBeNull();
});

test('katoris and pieces of one dish are never added', () => {
  const batches = [
    buildDiscarded({ remainingKatoris: 1 }),
    buildDiscarded({ remainingKatoris: 3, portionUnit: 'piece' }),
    buildDiscarded({ remainingKatoris: 0.5 }),
  ];

  expect(summarizeKitchen(batches).discardedDishes).toMatchObject([
    { batch: { portionUnit: 'piece' }, discardedKatoris: 3 },
    { batch: { portionUnit: 'katori' }, discardedKatoris: 1.5 },
  ]);
});
