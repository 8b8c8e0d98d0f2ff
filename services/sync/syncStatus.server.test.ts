import { addBatch, addServing } from '../../test/ledger/factories';
import { createEngine, listPhases, startEngine, waitForStatus } from '../../test/sync/engine';
import { createLinkedPhone, createTwoPhones } from '../../test/sync/scenarios';
import { TestPhone } from '../../test/sync/TestPhone';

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
