import { millisecondsInDay } from 'date-fns/constants';

import { listOpenBatches } from '../../db/batchQueries';
import {
  createReminder,
  listReminders,
  storeNotificationIds,
  updateReminder,
} from '../../db/reminders';
import { getSettings, updateSettings } from '../../db/settings';
import { addBatch, addServing } from '../../test/ledger/factories';
import {
  addManyServings,
  createLinkedPhone,
  createTwoPhones,
  forEachKillPoint,
  syncInTurn,
} from '../../test/sync/scenarios';
import { createNetworkError, TestPhone } from '../../test/sync/TestPhone';

const listPulledPages = phone => phone.listRequests('/sync').map(request => request.params);

const listRestoredCounts = phone =>
  phone.statusChanges.flatMap(({ restoreProgress }) => restoreProgress?.restoredRowCount ?? []);

async function createBackup(servingCount) {
  const { account, phone } = await createLinkedPhone();
  await addManyServings(phone.store, servingCount);
  await phone.sync();
  return account;
}

test('a sync with nothing to do makes one request', async () => {
  const { phone } = await createTwoPhones();
  phone.requests = [];

  await phone.sync();

  expect(phone.requests.map(request => request.url)).toEqual(['/sync/state']);
});

test('only a changed entity is pulled, from the last version received', async () => {
  const { phone, otherPhone, batchId } = await createTwoPhones();
  await addServing(otherPhone.store, batchId);

  await syncInTurn(otherPhone, phone);

  expect(listPulledPages(phone)).toEqual([{ entity: 'serving', since: 1 }]);
});

test('a phone does not pull its own push back', async () => {
  const { phone } = await createLinkedPhone();
  await addManyServings(phone.store, 501);

  await phone.sync();

  expect(listPulledPages(phone)).toEqual([]);
});

test('a push does not skip the rows that another phone pushed just before', async () => {
  const { phone, otherPhone, batchId } = await createTwoPhones();
  await addServing(phone.store, batchId);
  phone.interceptOnce('/sync/push', async send => {
    await addServing(otherPhone.store, batchId);
    await otherPhone.sync();
    return send();
  });

  await phone.sync();

  expect((await phone.readRows()).serving).toHaveLength(2);
});

test('a row uploaded late with an old timestamp is pulled', async () => {
  const { phone, otherPhone } = await createTwoPhones();
  otherPhone.now -= 30 * millisecondsInDay;
  await addBatch(otherPhone.store);

  await syncInTurn(phone, otherPhone, phone);

  expect((await phone.readRows()).batch).toHaveLength(2);
});

test('a pulled row does not replace an edit made during the pull', async () => {
  const { phone, otherPhone } = await createTwoPhones();
  await updateSettings(otherPhone.store, { katoriMl: 200 });
  await otherPhone.sync();
  phone.interceptOnce('/sync', async send => {
    phone.now += 1;
    await updateSettings(phone.store, { katoriMl: 250 });
    return send();
  });

  await phone.sync();

  expect((await getSettings(phone.store)).katoriMl).toBe(250);
});

test('a pulled reminder keeps the notification IDs of this phone', async () => {
  const { phone, otherPhone } = await createTwoPhones();
  await createReminder(phone.store, {
    label: 'Lunch',
    time: '13:00',
    weekdays: [1],
    enabled: true,
  });
  const [{ id: reminderId }] = await listReminders(phone.store.database);
  await storeNotificationIds(phone.store.database, reminderId, ['monday']);
  await syncInTurn(phone, otherPhone);
  await updateReminder(otherPhone.store, { reminderId, fields: { time: '14:00' } });

  await syncInTurn(otherPhone, phone);

  expect(await listReminders(phone.store.database)).toMatchObject([
    { time: '14:00', osNotificationIds: ['monday'] },
  ]);
});

test('a pull tells the screens that the ledger changed', async () => {
  const { phone, otherPhone } = await createTwoPhones();
  await addBatch(otherPhone.store);
  const listener = jest.fn();
  phone.store.subscribeToChanges(listener);

  await syncInTurn(otherPhone, phone);

  expect(listener.mock.calls).toEqual([['remote']]);
});

describe('a restore', () => {
  test('reports its progress after each page', async () => {
    const newPhone = await TestPhone.create(await createBackup(1_200));

    await newPhone.sync();

    expect(listRestoredCounts(newPhone)).toEqual([0, 500, 1_000, 1_200]);
  });

  test('resumes after the last stored page', async () => {
    const newPhone = await TestPhone.create(await createBackup(1_200));
    newPhone.interceptRequest = (request, send) =>
      request.params?.since > 0 ? Promise.reject(createNetworkError()) : send();
    await expect(newPhone.sync()).rejects.toThrow('Network Error');
    await newPhone.relaunch();
    newPhone.statusChanges = [];

    await newPhone.sync();

    expect(listRestoredCounts(newPhone)).toEqual([500, 1_000, 1_200]);
  });

  test('never lists a finished batch as open', async () => {
    const { account, phone } = await createLinkedPhone();
    await addServing(phone.store, await addBatch(phone.store), { katoris: 4 });
    await phone.sync();
    const newPhone = await TestPhone.create(account);
    const snapshots = [];
    newPhone.store.subscribeToChanges(() =>
      snapshots.push(Promise.resolve(listOpenBatches(newPhone.store.database))),
    );

    await newPhone.sync();

    expect(await Promise.all(snapshots)).toEqual([[], [], []]);
  });

  test('that is killed at any step is finished by the next sync', async () => {
    const { account, phone, batchId } = await createTwoPhones();
    await updateSettings(phone.store, { katoriMl: 200 });
    await addServing(phone.store, batchId);
    await phone.sync();
    const expectedRows = await account.readRows();
    await forEachKillPoint(async stepCount => {
      const newPhone = await TestPhone.create(account);
      const wasKilled = await newPhone.runWithKill(stepCount, () => newPhone.sync());

      await newPhone.sync();

      expect(await newPhone.readRows()).toEqual(expectedRows);
      return wasKilled;
    });
  });
});
