import { addBatch } from '../test/ledger/factories';
import { KillableStorage } from '../test/sync/KillableStorage';
import { eraseLedger } from './eraseLedger';
import { openLedgerStore } from './store';

test('the database file keeps no text of the erased rows', async () => {
  const storage = await KillableStorage.create();
  const store = await openLedgerStore(storage.launch());
  for (let index = 0; index < 20; index += 1) {
    await addBatch(store, { dishName: 'Rajma' });
  }

  await eraseLedger(store);

  expect(Buffer.from(storage.connection.export()).includes('Rajma')).toBe(false);
});

test('only the keys of the ledger are removed', async () => {
  const store = await openLedgerStore((await KillableStorage.create()).launch());
  await store.keyValueStore.setMany({ 'ledger:corrections': '[]', session: '{}' });

  await eraseLedger(store);

  expect(await store.keyValueStore.getAllKeys()).toEqual(['session']);
});
