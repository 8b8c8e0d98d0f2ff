import { listOpenBatches } from '../../db/batchQueries';
import { createTestStore } from '../../test/ledger/testStore';
import { addSampleHousehold } from './addSampleHousehold';

test.each([
  ['just after midnight', new Date(2027, 0, 10, 0, 5)],
  ['in the evening', new Date(2027, 5, 15, 22, 0)],
])('leaves three open batches when loaded %s', async (_description, now) => {
  const store = await createTestStore(() => now.getTime());
  await addSampleHousehold(store);
  const openBatches = await listOpenBatches(store.database);
  const remainders = openBatches.map(batch => [batch.dishName, batch.remainingKatoris]);
  expect(Object.fromEntries(remainders)).toEqual({ 'Dal tadka': 3.5, Roti: 5, Rajma: 1 });
});
