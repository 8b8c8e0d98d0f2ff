import { addBatch, addMember } from '../ledger/factories';
import {
  deleteAccount,
  signIn,
  signInFromSettings,
  startWithPlus,
  waitForBackup,
} from './support/account';
import { getButton, getText, openTab, tapButton } from './support/controls';
import { cookPot } from './support/editor';
import { expect, test } from './support/fixtures';
import { getMemberCard } from './support/serving';

const SERVING_PULL = /\/api\/sync\?entity=serving/;

/** Starts on Log serving. */
async function logServing(phone, katoris: string) {
  await phone.page.getByRole('textbox', { name: 'Asha' }).fill(katoris);
  await tapButton(phone.page, 'Log 1 serving');
}

async function serveDal(phone, katoris: string) {
  await openTab(phone.page, 'Today');
  await tapButton(phone.page, 'Serve Dal');
  await logServing(phone, katoris);
}

/** Both phones end on Today, with 2.5 katoris of Dal left. */
async function startTwoPhones(phone, secondPhone) {
  const email = await startWithPlus(phone);
  await openTab(phone.page, 'Today');
  await secondPhone.launch();
  await signIn(secondPhone, email);
  await expect(getButton(secondPhone.page, /^Dal, .*2\.5 left/)).toBeVisible();
}

/** The backup has Dal, and the second phone signs in with Rajma of its own. */
async function signInWithOwnLedger(phone, secondPhone) {
  const email = await startWithPlus(phone);
  await secondPhone.startWithLedger(async store => {
    await addMember(store, { name: 'Ravi' });
    await addBatch(store, { dishName: 'Rajma' });
  });
  await signInFromSettings(secondPhone, email);
}

test('acceptance 10: a batch and its servings reappear after a reinstall', async ({
  page,
  phone,
}) => {
  const email = await startWithPlus(phone, addMember);
  await openTab(page, 'Today');
  await cookPot(page, { name: 'Dal', yieldCount: 4 });
  await tapButton(page, 'Log serving');
  await logServing(phone, '1.5');
  await expect(getButton(page, /^Dal, .*2\.5 left/)).toBeVisible();
  await waitForBackup(phone);

  await phone.reinstall();
  await signIn(phone, email);

  await tapButton(page, /^Dal, .*2\.5 left/);
  await expect(getButton(page, /Asha.*1\.5 katoris/)).toBeVisible();
});

test('a restore shows its progress and resumes after a restart', async ({ page, phone }) => {
  const email = await startWithPlus(phone);
  await phone.reinstall();
  await page.route(SERVING_PULL, route => route.abort());
  await signIn(phone, email);
  await expect(getText(page, '1 of 3 entries')).toBeVisible();

  await page.unroute(SERVING_PULL);
  await phone.restart();

  await expect(getMemberCard(page, 'Asha')).toContainText('255 kcal');
});

test('a serving appears live on a second phone', async ({ phone, secondPhone }) => {
  await startTwoPhones(phone, secondPhone);

  await serveDal(phone, '1');

  await expect(getButton(secondPhone.page, /^Dal, .*1\.5 left/)).toBeVisible();
  await expect(getMemberCard(secondPhone.page, 'Asha')).toContainText('425 kcal');
});

test('an offline serving waits, and is backed up on reconnect', async ({ page, phone }) => {
  await startWithPlus(phone);
  await phone.setOffline(true);
  await serveDal(phone, '1');
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Degchi Plus, Offline · 1 change waiting')).toBeVisible();

  await phone.setOffline(false);

  await waitForBackup(phone);
});

test('combining gives both phones both ledgers', async ({ phone, secondPhone }) => {
  await signInWithOwnLedger(phone, secondPhone);

  await tapButton(secondPhone.page, /^Combine both/);

  for (const eachPhone of [secondPhone, phone]) {
    await openTab(eachPhone.page, 'Today');
    await expect(getButton(eachPhone.page, 'Serve Dal')).toBeVisible();
    await expect(getButton(eachPhone.page, 'Serve Rajma')).toBeVisible();
  }
});

test('using the backup replaces the phone’s ledger', async ({ phone, secondPhone }) => {
  await signInWithOwnLedger(phone, secondPhone);

  await tapButton(secondPhone.page, /^Use the backup/);
  await tapButton(secondPhone.page, 'Erase and use the backup');

  await expect(getButton(secondPhone.page, 'Serve Dal')).toBeVisible();
  await expect(getButton(secondPhone.page, 'Serve Rajma')).toHaveCount(0);
});

test('a guest who has entered nothing takes the backup unasked', async ({ phone, secondPhone }) => {
  const email = await startWithPlus(phone);
  await secondPhone.startAsGuest();

  await signInFromSettings(secondPhone, email);

  await expect(getMemberCard(secondPhone.page, 'Asha')).toContainText('255 kcal');
});

test('deleting the account asks the other phone whether to keep its copy', async ({
  phone,
  secondPhone,
}) => {
  await startTwoPhones(phone, secondPhone);

  await deleteAccount(phone);

  await expect(getText(secondPhone.page, 'Your account was deleted')).toBeVisible();
  await tapButton(secondPhone.page, 'Keep the ledger on this phone');
  await expect(getButton(secondPhone.page, /^Dal, .*2\.5 left/)).toBeVisible();
});
