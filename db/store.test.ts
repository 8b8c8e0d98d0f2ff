import { addBatch, addServing } from '../test/ledger/factories';
import { createLedgerServices, TEST_NOW } from '../test/ledger/testStore';
import { fillDatabase } from '../test/storage/fillDatabase';
import { listOpenBatches } from './batchQueries';
import { logMeal } from './servings';
import { openLedgerStore } from './store';

describe.each([
  ['the transaction', 1],
  ['only the statement', 2],
])('when SQLite is full and rolls back %s', (_scope, portionCount) => {
  let store;
  let freeSpace;
  let saveMeal;

  beforeEach(async () => {
    const services = await createLedgerServices();
    store = await openLedgerStore(services, () => TEST_NOW);
    const batchId = await addBatch(store, { yieldKatori: 5 });
    await addServing(store, batchId);
    freeSpace = await fillDatabase(await services.openSqlExecutor());
    const portions = Array(portionCount).fill({ batchId, memberId: null, katoris: 1 });
    saveMeal = () => logMeal(store, { servedAt: TEST_NOW, portions });
  });

  test('the error names the cause', async () => {
    await expect(saveMeal()).rejects.toMatchObject({
      cause: { message: 'database or disk is full' },
    });
  });

  test('earlier rows stay readable and unchanged', async () => {
    await expect(saveMeal()).rejects.toThrow();

    expect(await listOpenBatches(store.database)).toMatchObject([{ remainingKatoris: 4 }]);
  });

  test('the write succeeds once there is space', async () => {
    await expect(saveMeal()).rejects.toThrow();
    await freeSpace();

    await saveMeal();

    const [batch] = await listOpenBatches(store.database);
    expect(batch.remainingKatoris).toBe(4 - portionCount);
  });
});
