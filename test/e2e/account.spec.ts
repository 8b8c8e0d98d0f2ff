import { readFile } from 'node:fs/promises';

import { addMember } from '../ledger/factories';
import {
  addServedDal,
  createEmail,
  deleteAccount,
  enterCode,
  openPlusCard,
  readCode,
  requestCode,
  setPurchaseBehavior,
  setPurchaseState,
  signIn,
  startOnUpgrade,
  startWithPlus,
  waitForBackup,
} from './support/account';
import { getButton, getText, openTab, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

const EMPTY_TODAY = /Nothing cooked today/;

test('acceptance 7: Add member opens Upgrade on the free plan with 2 members', async ({
  page,
  phone,
}) => {
  await phone.startWithLedger(async store => {
    await addMember(store, { name: 'Asha' });
    await addMember(store, { name: 'Ravi' });
  });
  await openTab(page, 'Settings');

  await tapButton(page, 'Add member');

  await expect(getText(page, 'Room for the whole household')).toBeVisible();
});

test('acceptance 11: Plus becomes active only after the server confirms the payment', async ({
  page,
  phone,
}) => {
  await startOnUpgrade(phone);
  await page.route('**/entitlement/verify', route => route.abort());

  await tapButton(page, 'Get Plus');
  await expect(getButton(page, 'Check again')).toBeVisible();
  expect(await page.evaluate(() => window.phone.billing.state.receipts)).toHaveLength(1);

  await page.unroute('**/entitlement/verify');
  await tapButton(page, 'Check again');
  await expect(getText(page, 'Plus is active')).toBeVisible();
});

test('acceptance 11: Plus stays pending if the app is closed mid-payment', async ({
  page,
  phone,
}) => {
  await startOnUpgrade(phone);
  await setPurchaseBehavior(phone, 'neverReturns');
  await tapButton(page, 'Get Plus');
  await page.waitForFunction(() => window.phone.billing.state.unfinishedAccountId);

  await phone.restart();
  await openPlusCard(phone);
  await tapButton(page, 'Check again');
  await expect(getText(page, /Not confirmed yet/)).toBeVisible();

  await setPurchaseState(phone, 'active');
  await phone.restart();
  await waitForBackup(phone);
});

test('acceptance 12: after Delete account, signing in again finds no batches, members or servings', async ({
  page,
  phone,
}) => {
  const email = await startWithPlus(phone);

  await deleteAccount(phone);
  await signIn(phone, email);

  await tapButton(page, 'Skip');
  // With Plus restored, anything left on the server would be pulled.
  await openPlusCard(phone);
  await tapButton(page, 'Restore purchase');
  await tapButton(page, 'Done');
  await waitForBackup(phone);
  await expect(getButton(page, /^Me,/)).toBeVisible();
  await expect(getButton(page, /^Asha,/)).toHaveCount(0);
  await openTab(page, 'Today');
  await expect(getText(page, EMPTY_TODAY)).toBeVisible();
  await expect(page.getByText('Dal', { exact: true })).toHaveCount(0);
});

test('Delete account cancels the scheduled reminders', async ({ page, phone }) => {
  const countTriggers = async () => (await phone.getNotificationState()).triggers.length;
  await startWithPlus(phone);
  await tapButton(page, /^Reminders/);
  await tapButton(page, 'Add reminder');
  await tapButton(page, 'Save reminder');
  await expect.poll(countTriggers).toBe(7);
  await tapButton(page, 'Back');

  await deleteAccount(phone);

  await expect.poll(countTriggers).toBe(0);
});

test('a wrong code shows an error, and the mailed one then leads to Setup', async ({
  page,
  phone,
}) => {
  const email = createEmail();
  await phone.launch();
  await requestCode(phone, email.toUpperCase());
  const code = await readCode(phone, email);

  await enterCode(phone, code === '000000' ? '000001' : '000000');
  await expect(getText(page, /That code isn’t right/)).toBeVisible();
  await enterCode(phone, code);

  await expect(getText(page, 'Where do you cook?')).toBeVisible();
});

test('the sixth code in an hour shows how long to wait', async ({ page, phone }) => {
  const email = createEmail();
  await phone.launch();
  for (let requestCount = 0; requestCount < 5; requestCount++) {
    await page.request.post('/api/auth/code', { data: { email } });
  }

  await requestCode(phone, email);

  await expect(getText(page, /Too many tries\. Wait \d+ minutes?/)).toBeVisible();
});

test('a server that never answers shows a retry message and the guest option', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await page.route('**/auth/code', () => {});

  await requestCode(phone, createEmail());

  await expect(getText(page, /taking too long/)).toBeVisible({ timeout: 30_000 });
  await expect(getButton(page, 'Continue as guest')).toBeEnabled();
});

test('Plus allows a third member after an offline restart', async ({ page, phone }) => {
  await startWithPlus(phone, async store => {
    await addServedDal(store);
    await addMember(store, { name: 'Ravi' });
  });
  await phone.setOffline(true);
  await phone.restart();
  await openTab(page, 'Settings');

  await tapButton(page, 'Add member');

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('signing out and keeping the ledger leaves a guest with it', async ({ page, phone }) => {
  await startWithPlus(phone);

  await tapButton(page, /^Sign out,/);
  await tapButton(page, 'Keep the ledger on this phone');

  await expect(getButton(page, /^Sign in,/)).toBeVisible();
  await openTab(page, 'Today');
  await expect(getButton(page, /^Dal, .*2\.5 left/)).toBeVisible();
});

test('signing out and removing the ledger returns to Welcome, also after a restart', async ({
  page,
  phone,
}) => {
  await startWithPlus(phone);

  await tapButton(page, /^Sign out,/);
  await tapButton(page, 'Remove it from this phone');

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await phone.restart();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
});

test('Export shares the account’s archive', async ({ page, phone }) => {
  await startWithPlus(phone);
  await tapButton(page, /^Export/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Account archive/).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK/);
});
