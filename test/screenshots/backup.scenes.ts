import { addSampleHousehold } from '../../dev/sampleHousehold/addSampleHousehold';
import {
  addServedDal,
  createEmail,
  openPlusCard,
  setPurchaseState,
  signIn,
  signInFromSettings,
  startWithPlus,
} from '../e2e/support/account';
import { getButton, getText } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

const SERVING_PULL = /\/api\/sync\?entity=serving/;

async function changeKatoriSize(phone) {
  await getButton(phone.page, /^Katori size/).click();
  await phone.page.getByRole('radio', { name: /Large/ }).click();
  await getButton(phone.page, /^Save/).click();
}

async function openMergeSheet({ phone }) {
  const email = await startWithPlus(phone, addSampleHousehold);
  await phone.startWithLedger(addServedDal);
  await signInFromSettings(phone, email);
  await expect(getButton(phone.page, /^Combine both/)).toBeVisible();
}

async function startRestore(phone, handleServingPull) {
  const email = await startWithPlus(phone, addSampleHousehold);
  await phone.reinstall();
  await phone.page.route(SERVING_PULL, handleServingPull);
  await signIn(phone, email);
}

defineScenes({
  'backup-card': async ({ phone }) => {
    await startWithPlus(phone, addSampleHousehold);
  },
  'backup-complete': async ({ page, phone }) => {
    await startWithPlus(phone);
    await openPlusCard(phone);
    await expect(getButton(page, 'Sync now')).toBeVisible();
  },
  'backup-syncing': async ({ page, phone }) => {
    await startWithPlus(phone);
    await page.route('**/sync/state', () => {});
    await openPlusCard(phone);
    await getButton(page, 'Sync now').click();
    await expect(getText(page, 'Syncing…')).toBeVisible();
  },
  'backup-offline': async ({ page, phone }) => {
    await startWithPlus(phone);
    await phone.setOffline(true);
    await changeKatoriSize(phone);
    await openPlusCard(phone);
    await expect(getText(page, 'Offline · 1 change waiting')).toBeVisible();
  },
  'backup-failed': async ({ page, phone }) => {
    await startWithPlus(phone);
    await page.route('**/sync/state', route => route.abort());
    await changeKatoriSize(phone);
    await openPlusCard(phone);
    await expect(getText(page, /Couldn’t sync/)).toBeVisible();
  },
  'backup-rejected': async ({ page, phone, consoleErrors }) => {
    await startWithPlus(phone);
    const rejectedOps = [{ index: 0, message: 'Invalid row' }];
    await page.route('**/sync/push', route =>
      route.fulfill({ json: { previousVersion: 0, version: 0, rejectedOps } }),
    );
    await changeKatoriSize(phone);
    await openPlusCard(phone);
    await expect(getText(page, '1 change not backed up')).toBeVisible();
    consoleErrors.length = 0;
  },
  'backup-paused': async ({ page, phone }) => {
    await startWithPlus(phone);
    await setPurchaseState(phone, 'expired');
    await phone.resumeApp();
    await getButton(page, 'Close').click();
    await openPlusCard(phone);
    await expect(getButton(page, 'Renew Plus')).toBeVisible();
  },
  'backup-merge': openMergeSheet,
  'backup-merge-erase': async ({ page, phone }) => {
    await openMergeSheet({ phone });
    await getButton(page, /^Use the backup/).click();
    await expect(getButton(page, 'Erase and use the backup')).toBeVisible();
  },
  'backup-merge-other-account': async ({ page, phone }) => {
    await startWithPlus(phone);
    await getButton(page, /^Sign out,/).click();
    await getButton(page, 'Keep the ledger on this phone').click();
    const email = createEmail();
    await page.request.post('/api/dev/sessions', { data: { email } });
    await signInFromSettings(phone, email);
    await expect(getButton(page, /^Back it up/)).toBeVisible();
  },
  'backup-restoring': async ({ page, phone }) => {
    await startRestore(phone, () => {});
    await expect(getText(page, /^[1-9]\d* of \d+ entries/)).toBeVisible();
  },
  'backup-restore-interrupted': async ({ page, phone }) => {
    await startRestore(phone, route => route.abort());
    await expect(getButton(page, 'Try again')).toBeVisible();
    await phone.setOffline(true);
  },
  'backup-restore-expired': async ({ page, phone }) => {
    const email = await startWithPlus(phone);
    await setPurchaseState(phone, 'expired');
    await phone.reinstall();
    await signIn(phone, email);
    await expect(getButton(page, 'Renew Plus')).toBeVisible();
  },
});
