import { eraseLedger } from '../../db/eraseLedger';
import { addBatch, addServing } from '../../test/ledger/factories';
import {
  createEngine,
  listPhases,
  sockets,
  startEngine,
  waitForRowCount,
  waitForStatus,
  waitUntil,
} from '../../test/sync/engine';
import { createLinkedPhone, createTwoPhones } from '../../test/sync/scenarios';
import { createNetworkError } from '../../test/sync/TestPhone';
import { INITIAL_SYNC_STATUS } from './syncStatus';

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
