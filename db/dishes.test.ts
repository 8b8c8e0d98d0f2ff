import { addBatch } from '../test/ledger/factories';
import { getQueryPlan } from '../test/ledger/getQueryPlan';
import { createTestStore, TEST_NOW } from '../test/ledger/testStore';
import { deleteBatch } from './batches';
import { listDishKeys, listLatestBatches } from './dishes';
import { listIngredientsByLastUse } from './ingredients';

const HOUR_MS = 3_600_000;

function getTimeBefore(hourCount: number) {
  return TEST_NOW - hourCount * HOUR_MS;
}

test('lists each dish once, most recently cooked first', async () => {
  const store = await createTestStore();
  await addBatch(store, { dishName: 'Rajma', cookedAt: getTimeBefore(3) });
  await addBatch(store, { dishName: 'Dal', cookedAt: getTimeBefore(2) });
  await addBatch(store, { dishName: 'RAJMA', cookedAt: getTimeBefore(1) });

  expect(await listDishKeys(store.database)).toEqual(['rajma', 'dal']);
});

test('omits a dish whose only batch is deleted', async () => {
  const store = await createTestStore();
  await deleteBatch(store, await addBatch(store));

  expect(await listDishKeys(store.database)).toEqual([]);
});

test('returns the latest batch of a dish', async () => {
  const store = await createTestStore();
  const latestId = await addBatch(store, { cookedAt: getTimeBefore(1) });
  await addBatch(store, { cookedAt: getTimeBefore(2) });

  expect(await listLatestBatches(store.database, ['dal'])).toMatchObject([{ id: latestId }]);
});

test.each([
  ['dish keys', listDishKeys],
  ['the latest batch', database => listLatestBatches(database, ['dal'])],
])('reads %s only by seeking in the dish index', async (_, runQuery) => {
  const batchSteps = (await getQueryPlan(runQuery)).filter(step => / batches\b/.test(step));

  expect(batchSteps).not.toHaveLength(0);
  batchSteps.forEach(step => expect(step).toMatch(/^SEARCH .* batches_by_dish/));
});

test('reads last-used times in index order, so that the limit ends the read', async () => {
  expect(await getQueryPlan(listIngredientsByLastUse)).toEqual([
    'SCAN batches USING INDEX batches_by_time',
  ]);
});
