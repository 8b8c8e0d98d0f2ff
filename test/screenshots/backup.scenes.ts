import { addSampleHousehold } from '../../dev/sampleHousehold/addSampleHousehold';
import {
  addServedDal,
  createEmail,
  getButton,
  getText,
  openPlusCard,
  setPurchaseState,
  signIn,
  signInFromSettings,
  startWithPlus,
} from '../e2e/support/account';
import { expect } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

const SERVING_PULL = /\/api\/sync\?entity=serving/;

async function changeKatoriSize(phone) {
  await getButton(phone, /^Katori size/).click();
  await phone.page.getByRole('radio', { name: /Large/ }).click();
  await getButton(phone, /^Save/).click();
}

async function openMergeSheet({ phone }) {
  const email = await startWithPlus(phone, addSampleHousehold);
  await phone.startWithLedger(addServedDal);
  await signInFromSettings(phone, email);
  await expect(getButton(phone, /^Combine both/)).toBeVisible();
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
  'backup-complete': async ({ phone }) => {
    await startWithPlus(phone);
    await openPlusCard(phone);
    await expect(getButton(phone, 'Sync now')).toBeVisible();
  },
  'backup-syncing': async ({ page, phone }) => {
    await startWithPlus(phone);
    await page.route('**/sync/state', () => {});
    await openPlusCard(phone);
    await getButton(phone, 'Sync now').click();
    await expect(getText(phone, 'Syncing…')).toBeVisible();
  },
  'backup-offline': async ({ phone }) => {
    await startWithPlus(phone);
    await phone.setOffline(true);
    await changeKatoriSize(phone);
    await openPlusCard(phone);
    await expect(getText(phone, 'Offline · 1 change waiting')).toBeVisible();
  },
  'backup-failed': async ({ page, phone }) => {
    await startWithPlus(phone);
    await page.route('**/sync/state', route => route.abort());
    await changeKatoriSize(phone);
    await openPlusCard(phone);
    await expect(getText(phone, /Couldn’t sync/)).toBeVisible();
  },
  'backup-rejected': async ({ page, phone, consoleErrors }) => {
    await startWithPlus(phone);
    const rejectedOps = [{ index: 0, message: 'Invalid row' }];
    await page.route('**/sync/push', route =>
      route.fulfill({ json: { previousVersion: 0, version: 0, rejectedOps } }),
    );
    await changeKatoriSize(phone);
    await openPlusCard(phone);
    await expect(getText(phone, '1 change not backed up')).toBeVisible();
    consoleErrors.length = 0;
  },
  'backup-paused': async ({ phone }) => {
    await startWithPlus(phone);
    await setPurchaseState(phone, 'expired');
    await phone.resumeApp();
    await getButton(phone, 'Close').click();
    await openPlusCard(phone);
    await expect(getButton(phone, 'Renew Plus')).toBeVisible();
  },
  'backup-merge': openMergeSheet,
  'backup-merge-erase': async ({ phone }) => {
    await openMergeSheet({ phone });
    await getButton(phone, /^Use the backup/).click();
    await expect(getButton(phone, 'Erase and use the backup')).toBeVisible();
  },
  'backup-merge-other-account': async ({ page, phone }) => {
    await startWithPlus(phone);
    await getButton(phone, /^Sign out,/).click();
    await getButton(phone, 'Keep the ledger on this phone').click();
    const email = createEmail();
    await page.request.post('/api/dev/sessions', { data: { email } });
    await signInFromSettings(phone, email);
    await expect(getButton(phone, /^Back it up/)).toBeVisible();
  },
  'backup-restoring': async ({ phone }) => {
    await startRestore(phone, () => {});
    await expect(getText(phone, /^[1-9]\d* of \d+ entries/)).toBeVisible();
  },
  'backup-restore-interrupted': async ({ phone }) => {
    await startRestore(phone, route => route.abort());
    await expect(getButton(phone, 'Try again')).toBeVisible();
    await phone.setOffline(true);
  },
  'backup-restore-expired': async ({ phone }) => {
    const email = await startWithPlus(phone);
    await setPurchaseState(phone, 'expired');
    await phone.reinstall();
    await signIn(phone, email);
    await expect(getButton(phone, 'Renew Plus')).toBeVisible();
  },
});
