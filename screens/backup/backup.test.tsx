import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { listMembers } from '../../db/members';
import { createFormats } from '../../domain/formats';
import { INITIAL_SYNC_STATUS } from '../../services/sync/syncStatus';
import { buildEntitlement, failWith } from '../../test/fakes/FakeApi';
import { TEST_NOW } from '../../test/ledger/testStore';
import { renderGuestApp, renderSignedInApp } from '../../test/renderAccountApp';
import { findButton, openTab, pressButton } from '../../test/screenActions';
import { describeBackup } from './describeBackup';

const findCard = summary => findButton(`Degchi Plus, ${summary}`);

test.each([
  [{ phase: 'backedUp', lastSyncedAt: TEST_NOW }, 'Backed up just now'],
  [{ phase: 'backedUp', lastSyncedAt: TEST_NOW - millisecondsInMinute }, 'Backed up 1 minute ago'],
  [
    { phase: 'backedUp', lastSyncedAt: TEST_NOW - 120 * millisecondsInMinute },
    'Backed up at 11:42 am',
  ],
  [
    { phase: 'backedUp', lastSyncedAt: TEST_NOW - 1440 * millisecondsInMinute },
    'Backed up on 9 Jan',
  ],
  [{ phase: 'backedUp', rejectedCount: 2 }, '2 changes not backed up'],
  [{ phase: 'syncing' }, 'Syncing…'],
  [{ phase: 'offline' }, 'Offline'],
  [{ phase: 'offline', pendingCount: 1200 }, 'Offline · 1,200 changes waiting'],
  [{ phase: 'failed', pendingCount: 1 }, 'Couldn’t sync · 1 change waiting'],
  [{ phase: 'paused' }, 'Backup paused'],
])('the status %j reads %j', (fields, expectedSummary) => {
  const status = { ...INITIAL_SYNC_STATUS, ...fields };

  expect(describeBackup(status, TEST_NOW, createFormats('en-IN')).summary).toBe(expectedSummary);
});

test('Sync now recovers from a failed sync', async () => {
  const { api } = await renderSignedInApp('active');
  const workingRoute = api.routes['/sync/state'];
  api.routes['/sync/state'] = failWith();
  await pressButton(/^Sync now/);
  await findCard('Couldn’t sync');

  api.routes['/sync/state'] = workingRoute;
  await pressButton(/^Sync now/);

  expect(await findCard('Backed up just now')).toBeOnTheScreen();
});

test('the ingredient search shows a banner while sync is failing', async () => {
  const { api } = await renderSignedInApp('active');
  api.routes['/sync/state'] = failWith();
  await pressButton(/^Sync now/);

  await openTab('Today');
  await pressButton('Cook a pot');
  await pressButton(/^Search/);

  expect(await screen.findByText(/Sync isn’t working right now/)).toBeOnTheScreen();
});

describe('a phone with a ledger that signs in to an account with a backup', () => {
  async function renderMergeQuestion() {
    const app = await renderGuestApp();
    app.api.entitlement = buildEntitlement('active');
    app.api.backup = { rowCount: 60, memberCount: 1, batchCount: 12, servingCount: 47 };
    await app.signInFromSettings();
    await screen.findByText(/1 member, 12 pots and 47 servings/);
    return app;
  }

  test('uploads nothing until the question is answered from the Backup screen', async () => {
    const { api } = await renderMergeQuestion();
    await pressButton('Close');
    await pressButton('Degchi Plus, Backup needs your answer');
    expect(api.listBodies('/sync/push')).toEqual([]);

    await pressButton('Choose what to keep');
    await pressButton(/^Combine both/);

    await waitFor(() => expect(api.listBodies('/sync/push')).toHaveLength(1));
  });

  test('is asked again before its ledger is erased', async () => {
    const { store } = await renderMergeQuestion();

    await pressButton(/^Use the backup/);

    expect(await screen.findByText('Erase this phone’s ledger?')).toBeOnTheScreen();
    expect(await listMembers(store.database)).toHaveLength(1);
  });
});

describe('the restore screen', () => {
  async function renderRestore(entitlementStatus, routes = {}) {
    const app = await renderGuestApp(async () => {});
    app.api.entitlement = buildEntitlement(entitlementStatus);
    Object.assign(app.api.routes, routes);
    await app.requestCode();
    await app.enterCode();
    return app;
  }

  test('retries an entitlement that failed to load', async () => {
    const { api } = await renderRestore('none', { '/entitlement': failWith() });
    await screen.findByText('Couldn’t reach your backup');

    api.routes['/entitlement'] = () => api.entitlement;
    await pressButton('Try again');

    expect(await screen.findByText('Where do you cook?')).toBeOnTheScreen();
  });

  test('can be skipped while offline', async () => {
    const { services } = await renderRestore('active', { '/sync/state': failWith() });
    await screen.findByText('Couldn’t reach your backup');
    await act(() => services.connectivity.setOnline(false));

    await pressButton('Skip for now');

    expect(await screen.findByText('Where do you cook?')).toBeOnTheScreen();
  });

  test('offers to renew an ended Plus', async () => {
    await renderRestore('expired');

    await pressButton('Renew Plus');

    expect(await screen.findByText(/₹799/)).toBeOnTheScreen();
  });
});
