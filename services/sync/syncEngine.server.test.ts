import { eraseLedger } from '../../db/eraseLedger';
import { addBatch, addServing } from '../../test/ledger/factories';
import {
  createEngine,
  sockets,
  startEngine,
  waitForStatus,
  waitUntil,
} from '../../test/sync/engine';
import { createLinkedPhone, createTwoPhones } from '../../test/sync/scenarios';
import { createNetworkError, TestPhone } from '../../test/sync/TestPhone';
import { INITIAL_SYNC_STATUS } from './syncStatus';

const listPhases = statuses =>
  statuses.map(({ phase }) => phase).filter((phase, index, all) => phase !== all[index - 1]);

const waitForRowCount = (source, entity, expectedCount) =>
  waitUntil(async () => expect((await source.readRows())[entity]).toHaveLength(expectedCount));

const waitForSocket = index => waitUntil(() => expect(sockets[index]?.hasSignal).toBe(true));

describe('the engine syncs', () => {
  test('after a write', async () => {
    const { account, phone } = await createLinkedPhone();
    await startEngine(phone);

    await addBatch(phone.store);

    await waitForRowCount(account, 'batch', 1);
  });

  test('when another phone logs a serving', async () => {
    const { phone, otherPhone, batchId } = await createTwoPhones();
    await startEngine(phone);
    await waitForSocket(0);

    await addServing(otherPhone.store, batchId);
    await otherPhone.sync();

    await waitForRowCount(phone, 'serving', 1);
  });

  test('when the network returns', async () => {
    const { account, phone } = await createLinkedPhone();
    const { connectivity } = await startEngine(phone);
    connectivity.setOnline(false);
    await addBatch(phone.store);

    connectivity.setOnline(true);

    await waitForRowCount(account, 'batch', 1);
  });

  test('again by itself after a failure', async () => {
    const { phone } = await createLinkedPhone();
    phone.interceptOnce('/sync/state', () => Promise.reject(createNetworkError()));

    const { engine, statuses } = await startEngine(phone);

    await waitForStatus(engine, { phase: 'backedUp' });
    expect(listPhases(statuses)).toEqual(['syncing', 'failed', 'syncing', 'backedUp']);
  });

  test('once more, not once each, for the requests made during a sync', async () => {
    const { phone } = await createLinkedPhone();
    const { engine } = await startEngine(phone);
    const laterSyncs = [];
    phone.requests = [];
    phone.interceptOnce('/sync/state', send => {
      laterSyncs.push(engine.syncNow(), engine.syncNow(), engine.syncNow());
      return send();
    });

    await engine.syncNow();
    await Promise.all(laterSyncs);

    expect(phone.requests).toHaveLength(2);
  });

  test('after refreshing an access token that the server refused', async () => {
    const { account, phone } = await createLinkedPhone();
    await phone.tokenStore.writeTokens({ ...account.session, accessToken: 'expired' });

    const { engine } = await startEngine(phone);

    expect(engine.getStatus().phase).toBe('backedUp');
  });
});

describe('the socket', () => {
  test('reconnects after it drops', async () => {
    const { phone } = await createLinkedPhone();
    await startEngine(phone);
    await waitForSocket(0);

    sockets[0].terminate();

    await waitForSocket(1);
  });

  test('reveals that the account was deleted on another phone', async () => {
    const { account, phone } = await createLinkedPhone();
    await startEngine(phone);
    await waitForSocket(0);

    await account.delete();

    await waitUntil(() => expect(phone.sessionRefusals).toContain('account_deleted'));
  });

  test('closes when the engine stops', async () => {
    const { phone } = await createLinkedPhone();
    const { engine } = await startEngine(phone);
    await waitForSocket(0);

    engine.stop();

    expect(sockets[0].readyState).toBe(WebSocket.CLOSING);
  });
});

describe('the status', () => {
  test('has the time of the last sync', async () => {
    const { phone } = await createLinkedPhone();
    phone.now += 5_000;

    const { engine } = await startEngine(phone);

    expect(engine.getStatus()).toMatchObject({ phase: 'backedUp', lastSyncedAt: phone.now });
  });

  test('counts the rows that wait while offline, and no request is made', async () => {
    const { phone, batchId } = await createTwoPhones();
    const { engine, connectivity } = await startEngine(phone);
    phone.requests = [];

    connectivity.setOnline(false);
    await addServing(phone.store, batchId);
    await addServing(phone.store, batchId);

    await waitForStatus(engine, { phase: 'offline', pendingCount: 2 });
    expect(phone.requests).toEqual([]);
  });

  test('counts the rows that wait while the engine is stopped', async () => {
    const { phone } = await createLinkedPhone();
    const { engine } = createEngine(phone);

    await addBatch(phone.store);

    await waitForStatus(engine, { phase: 'stopped', pendingCount: 1 });
  });

  test('passes through restoring on a new phone', async () => {
    const { account } = await createTwoPhones();

    const { engine, statuses } = await startEngine(await TestPhone.create(account));

    expect(listPhases(statuses)).toEqual(['syncing', 'restoring', 'backedUp']);
    expect(engine.getStatus().restoreProgress).toBeNull();
  });

  test('is failed after a storage error, which is reported', async () => {
    const { phone } = await createLinkedPhone();
    const { engine } = await startEngine(phone);
    const error = new Error('disk full');
    jest.spyOn(phone.store.keyValueStore, 'getAllKeys').mockRejectedValueOnce(error);

    await engine.syncNow();

    expect([engine.getStatus().phase, phone.reportedErrors]).toEqual(['failed', [error]]);
  });
});

describe('when Plus has lapsed', () => {
  async function createPausedEngine() {
    const { account, phone } = await createLinkedPhone();
    await account.setPurchaseState('expired');
    return { account, phone, ...(await startEngine(phone)) };
  }

  test('a write stays local and makes no request', async () => {
    const { phone, engine } = await createPausedEngine();
    phone.requests = [];

    await addBatch(phone.store);

    await waitForStatus(engine, { phase: 'paused', pendingCount: 1 });
    expect([phone.requests, phone.sessionRefusals]).toEqual([[], []]);
  });

  test('the phase becomes paused only once', async () => {
    const { engine, statuses } = await createPausedEngine();

    await engine.syncNow();

    expect(listPhases(statuses)).toEqual(['syncing', 'paused']);
  });

  test('syncNow uploads the waiting rows after a renewal', async () => {
    const { account, phone, engine } = await createPausedEngine();
    await addBatch(phone.store);
    await account.setPurchaseState('active');

    await engine.syncNow();

    expect((await account.readRows()).batch).toHaveLength(1);
  });
});

describe('the merge question', () => {
  async function createAskingEngine() {
    const { account } = await createTwoPhones();
    const phone = await TestPhone.create(account);
    await addBatch(phone.store, { dishName: 'Rajma' });
    return { phone, ...(await startEngine(phone)) };
  }

  test('stays open through other syncs', async () => {
    const { engine, statuses } = await createAskingEngine();

    await engine.syncNow();

    expect(listPhases(statuses)).toEqual(['syncing', 'needsMergeChoice']);
  });

  test('is closed by its first answer', async () => {
    const { phone, engine } = await createAskingEngine();

    await Promise.all([engine.resolveMerge('combine'), engine.resolveMerge('useBackup')]);

    expect(engine.getStatus().mergeQuestion).toBeNull();
    expect((await phone.readRows()).batch).toHaveLength(2);
  });
});

describe('a sign-out', () => {
  test('drops the reply of the running sync', async () => {
    const { phone, otherPhone } = await createTwoPhones();
    await addBatch(otherPhone.store);
    await otherPhone.sync();
    const { engine } = createEngine(phone);
    phone.interceptOnce('/sync', async send => {
      const response = await send();
      engine.stop();
      await eraseLedger(phone.store);
      return response;
    });

    engine.start();
    await engine.syncNow();

    expect((await phone.readRows()).batch).toEqual([]);
    expect([engine.getStatus().phase, phone.reportedErrors]).toEqual(['stopped', []]);
  });

  test('that keeps the ledger resets the status', async () => {
    const { phone } = await createLinkedPhone();
    const { engine, connectivity } = await startEngine(phone);
    connectivity.setOnline(false);
    await addBatch(phone.store);

    await engine.detachLedger();

    expect(engine.getStatus()).toEqual(INITIAL_SYNC_STATUS);
  });
});
