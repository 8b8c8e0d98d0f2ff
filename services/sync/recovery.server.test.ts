import { getSettings, updateSettings } from '../../db/settings';
import { addBatch, addServing } from '../../test/ledger/factories';
import {
  createLinkedPhone,
  createTwoPhones,
  forEachKillPoint,
  listDishNames,
  syncInTurn,
} from '../../test/sync/scenarios';

describe('after a restore of the server’s database', () => {
  test('a phone uploads the lost rows again, unasked', async () => {
    const { account, phone } = await createTwoPhones();
    await account.restoreDatabase();

    await phone.sync();

    expect(await listDishNames(account)).toEqual(['Dal']);
  });

  test('a phone pulls rows with versions below its old cursor', async () => {
    const { account, phone, otherPhone, batchId } = await createTwoPhones();
    await updateSettings(phone.store, { katoriMl: 200 });
    await addBatch(phone.store);
    await phone.sync();
    await account.restoreDatabase();
    await addServing(otherPhone.store, batchId);

    await syncInTurn(otherPhone, phone);

    expect((await phone.readRows()).serving).toHaveLength(1);
  });

  test('a push that was already on its way stays queued', async () => {
    const { account, phone } = await createLinkedPhone();
    await addBatch(phone.store);
    phone.interceptOnce('/sync/push', send => account.restoreDatabase().then(send));

    await expect(phone.sync()).rejects.toThrow('409');

    expect(await phone.listQueuedKeys()).toHaveLength(1);
  });

  test('a page of the new epoch is not applied', async () => {
    const { account, phone, otherPhone } = await createTwoPhones();
    await addBatch(otherPhone.store, { dishName: 'Rajma' });
    await otherPhone.sync();
    phone.interceptOnce('/sync', send => account.restoreDatabase(2).then(send));

    await expect(phone.sync()).rejects.toThrow('The epoch changed');

    expect(await listDishNames(phone)).toEqual(['Dal']);
  });
});

describe('a phone restored from an iCloud backup, which has no key-value store', () => {
  async function loseKeyValueStore({ storage: { keyValueStore } }) {
    await keyValueStore.removeMany(await keyValueStore.getAllKeys());
  }

  test('uploads the rows that were queued', async () => {
    const { account, phone } = await createLinkedPhone();
    await addBatch(phone.store, { dishName: 'Dal' });
    await loseKeyValueStore(phone);

    await phone.sync();

    expect(await listDishNames(account)).toEqual(['Dal']);
  });

  test('gets its settings back, wherever the sync is killed', async () => {
    const { phone } = await createLinkedPhone();
    await updateSettings(phone.store, { katoriMl: 200 });
    await phone.sync();
    await forEachKillPoint(async stepCount => {
      await loseKeyValueStore(phone);
      const wasKilled = await phone.runWithKill(stepCount, () => phone.sync());

      await phone.sync();

      expect((await getSettings(phone.store)).katoriMl).toBe(200);
      return wasKilled;
    });
  });
});
