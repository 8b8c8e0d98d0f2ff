import { saveCatalogPicks } from '../../db/ingredients';
import { createReminder } from '../../db/reminders';
import { updateSettings } from '../../db/settings';
import { enqueueKeys } from '../../db/syncQueue';
import { limits } from '../../domain/limits';
import { addBatch, addMember, addServing, buildLine } from '../../test/ledger/factories';
import {
  addManyServings,
  buildCatalogPick,
  createLinkedPhone,
  forEachKillPoint,
  listPushedOps,
  renameBatch,
} from '../../test/sync/scenarios';
import { createNetworkError } from '../../test/sync/TestPhone';
import { MAX_OPS_PER_PUSH, MAX_PUSH_CHARACTERS } from './push';

test('a row of every entity reaches the server unchanged', async () => {
  const { account, phone } = await createLinkedPhone();
  const { store } = phone;
  await updateSettings(store, { katoriMl: 200 });
  await saveCatalogPicks(store, [buildCatalogPick()]);
  await createReminder(store, { label: 'Lunch', time: '13:00', weekdays: [1, 4], enabled: true });
  const batchId = await addBatch(store, { dishName: 'दाल, "तड़का" 🍲', yieldKatori: 3 });
  await addServing(store, batchId, { memberId: await addMember(store) });

  await phone.sync();

  const serverRows = await account.readRows();
  expect(serverRows).toEqual(await phone.readRows());
  expect(Object.values(serverRows).map(rows => rows.length)).toEqual([1, 1, 1, 1, 1, 1]);
});

test('several edits of one row are pushed as one op, built from the current row', async () => {
  const { phone } = await createLinkedPhone();
  await renameBatch(phone.store, await addBatch(phone.store), 'Rajma');

  await phone.sync();

  expect(listPushedOps(phone)).toMatchObject([[{ row: { dishName: 'Rajma' } }]]);
});

test('a long queue is split at the op limit', async () => {
  const { phone } = await createLinkedPhone();
  await addManyServings(phone.store, MAX_OPS_PER_PUSH + 1);

  await phone.sync();

  expect(listPushedOps(phone).map(ops => ops.length)).toEqual([MAX_OPS_PER_PUSH, 1]);
});

test('large rows are split at the size limit', async () => {
  const { account, phone } = await createLinkedPhone();
  const name = 'द'.repeat(limits.ingredientNameLength);
  const lines = Array.from({ length: limits.lineCount }, () => buildLine({ name }));
  for (let index = 0; index < 12; index++) {
    await addBatch(phone.store, { lines });
  }

  await phone.sync();

  const lengths = listPushedOps(phone).map(ops => JSON.stringify(ops).length);
  expect(lengths).toHaveLength(2);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_PUSH_CHARACTERS);
  expect((await account.readRows()).batch).toHaveLength(12);
});

test('an acknowledged key leaves the queue', async () => {
  const { phone } = await createLinkedPhone();
  await addBatch(phone.store);

  await phone.sync();

  expect(await phone.listQueuedKeys()).toEqual([]);
});

test('a row edited during its push stays queued', async () => {
  const { phone } = await createLinkedPhone();
  const batchId = await addBatch(phone.store);
  phone.interceptOnce('/sync/push', async send => {
    await renameBatch(phone.store, batchId, 'Rajma');
    return send();
  });

  await phone.sync();

  expect(await phone.listQueuedKeys()).toEqual([{ entity: 'batch', id: batchId }]);
});

test('a push whose reply was lost is repeated without effect', async () => {
  const { account, phone } = await createLinkedPhone();
  await addBatch(phone.store);
  phone.interceptOnce('/sync/push', send =>
    send().then(() => Promise.reject(createNetworkError())),
  );
  await expect(phone.sync()).rejects.toThrow('Network Error');

  await phone.sync();

  expect(listPushedOps(phone)).toHaveLength(2);
  expect(await account.getVersion()).toBe(1);
});

test('a key without a row is dropped', async () => {
  const { phone } = await createLinkedPhone();
  await enqueueKeys(phone.store.keyValueStore, [{ entity: 'batch', id: phone.store.generateId() }]);

  await phone.sync();

  expect([listPushedOps(phone), await phone.listQueuedKeys()]).toEqual([[], []]);
});

test('a write that is killed at any step is either absent or backed up', async () => {
  const { account, phone } = await createLinkedPhone();
  await forEachKillPoint(async stepCount => {
    const wasKilled = await phone.runWithKill(stepCount, () => addBatch(phone.store));

    await phone.sync();

    expect(await account.readRows()).toEqual(await phone.readRows());
    return wasKilled;
  });
});

test('a push that is killed at any step is finished by the next sync', async () => {
  const { account, phone } = await createLinkedPhone();
  await forEachKillPoint(async stepCount => {
    await addBatch(phone.store);
    const wasKilled = await phone.runWithKill(stepCount, () => phone.sync());

    await phone.sync();

    expect((await account.readRows()).batch).toHaveLength(stepCount + 1);
    return wasKilled;
  });
});
