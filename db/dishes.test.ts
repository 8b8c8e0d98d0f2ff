import { millisecondsInHour } from 'date-fns/constants';

import { addBatch } from '../test/ledger/factories';
import { createTestStore, TEST_NOW } from '../test/ledger/testStore';
import { deleteBatch, updateBatch } from './batches';
import { findBatch } from './batchQueries';
import { listLatestBatches } from './dishes';
import { eraseLedger } from './eraseLedger';
import { dishes } from './schema';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

function addDish(dishName: string, ageInHours = 0) {
  return addBatch(store, { dishName, cookedAt: TEST_NOW - ageInHours * millisecondsInHour });
}

async function listNames(typedName = '') {
  return (await listLatestBatches(store.database, typedName)).map(batch => batch.dishName);
}

test('lists each dish once, most recently cooked first', async () => {
  await addDish('Rajma', 3);
  await addDish('Dal', 2);
  await addDish('RAJMA', 1);

  expect(await listNames()).toEqual(['RAJMA', 'Dal']);
});

test('omits a dish whose only batch is deleted', async () => {
  await deleteBatch(store, await addDish('Dal'));

  expect(await listNames()).toEqual([]);
});

test('returns the latest batch of a dish, whichever was saved last', async () => {
  const latestId = await addDish('Dal', 1);
  await addDish('Dal', 2);

  expect(await listLatestBatches(store.database, '')).toMatchObject([{ id: latestId }]);
});

test('returns the previous batch after the latest is deleted', async () => {
  const previousId = await addDish('Dal', 2);

  await deleteBatch(store, await addDish('Dal', 1));

  expect(await listLatestBatches(store.database, '')).toMatchObject([{ id: previousId }]);
});

test('a renamed batch leaves its previous dish', async () => {
  await addDish('Dal', 2);
  const batchId = await addDish('Dal', 1);
  const fields = { ...(await findBatch(store.database, batchId)), dishName: 'Sambar' };

  await updateBatch(store, { batchId, fields, shouldRecomputeServings: false });

  expect(await listNames()).toEqual(['Sambar', 'Dal']);
});

test('matches every typed word, in any order and case', async () => {
  await addDish('Dal tadka');
  await addDish('Moong dal');

  expect(await listNames(' TAD  dal')).toEqual(['Dal tadka']);
});

test('accepts a pasted text of thousands of words', async () => {
  await addDish('Dal');

  expect(await listNames('rice '.repeat(5_000))).toEqual([]);
});

test('an erase leaves no dish name behind', async () => {
  await addDish('Dal');

  await eraseLedger(store);

  expect(await store.database.select().from(dishes)).toEqual([]);
});
