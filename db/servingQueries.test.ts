import { addBatch, addServing } from '../test/ledger/factories';
import { getQueryPlan } from '../test/ledger/getQueryPlan';
import { createTestStore, TEST_NOW } from '../test/ledger/testStore';
import { listRecentDishServings } from './servingQueries';

const YEAR_MS = 365 * 24 * 60 * 60_000;

describe('listRecentDishServings', () => {
  test('finds the servings of an old batch behind a new, unserved one', async () => {
    const store = await createTestStore();
    const servedAt = TEST_NOW - YEAR_MS;
    const oldBatchId = await addBatch(store, { dishName: 'KHEER', cookedAt: servedAt });
    const servingId = await addServing(store, oldBatchId, { servedAt });
    await addBatch(store, { dishName: 'Kheer' });
    await addServing(store, await addBatch(store, { dishName: 'Dal' }));

    expect(await listRecentDishServings(store.database, 'kheer')).toMatchObject([
      { id: servingId },
    ]);
  });

  test('seeks the latest batches and their servings in indexes', async () => {
    const plan = await getQueryPlan(database => listRecentDishServings(database, 'dal'));

    expect(plan.filter(step => /^(SEARCH|SCAN)/.test(step))).toEqual([
      'SEARCH batches USING INDEX sqlite_autoindex_batches_1 (id=?)',
      'SEARCH batches USING INDEX batches_by_dish (dish_key=? AND batch_type=?)',
      'SEARCH servings USING INDEX servings_by_batch (batch_id=?)',
    ]);
  });
});
