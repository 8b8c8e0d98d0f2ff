import {
  addServedDal,
  createEmail,
  enterCode,
  getButton,
  getText,
  openTab,
  readCode,
  requestCode,
  startWithPlus,
} from '../e2e/support/account';
import { expect } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

async function openCodeScreen(phone) {
  const email = createEmail();
  await phone.launch();
  await requestCode(phone, email);
  return readCode(phone, email);
}

async function openSettingsRow(phone, name) {
  await openTab(phone, 'Settings');
  await getButton(phone, name).click();
}

defineScenes({
  'sign-in': async ({ phone }) => {
    await phone.startWithLedger(addServedDal);
    await openSettingsRow(phone, /^Sign in,/);
    await expect(getButton(phone, 'Email me a code')).toBeVisible();
  },
  'sign-in-invalid-email': async ({ phone }) => {
    await phone.launch();
    await requestCode(phone, 'asha@gmail');
    await expect(getText(phone, /look like an email/)).toBeVisible();
  },
  'sign-in-rate-limited': async ({ page, phone }) => {
    await page.route('**/auth/code', route =>
      route.fulfill({
        status: 429,
        headers: { 'retry-after': '720' },
        json: { code: 'rate_limited' },
      }),
    );
    await phone.launch();
    await requestCode(phone, createEmail());
    await expect(getText(phone, /Wait 12 minutes/)).toBeVisible();
  },
  'sign-in-code': async ({ phone }) => {
    await enterCode(phone, (await openCodeScreen(phone)).slice(0, 4));
    await expect(getText(phone, /Resend in/)).toBeVisible();
  },
  'sign-in-code-expired': async ({ page, phone }) => {
    await page.route('**/auth/verify', route =>
      route.fulfill({ status: 400, json: { code: 'code_expired' } }),
    );
    await enterCode(phone, await openCodeScreen(phone));
    await expect(getButton(phone, 'Send a new code')).toBeVisible();
  },
  'sign-in-code-unreachable': async ({ phone }) => {
    const code = await openCodeScreen(phone);
    await phone.setOffline(true);
    await enterCode(phone, code);
    await expect(getText(phone, /Couldn’t reach Degchi/)).toBeVisible();
  },
  'account-section': async ({ phone }) => {
    await startWithPlus(phone);
    await getButton(phone, 'Terms of use').scrollIntoViewIfNeeded();
    await expect(getButton(phone, /^Sync now/)).toBeVisible();
  },
  'account-sign-out': async ({ phone }) => {
    await startWithPlus(phone);
    await openSettingsRow(phone, /^Sign out,/);
    await expect(getText(phone, 'Everything is backed up.')).toBeVisible();
  },
  'account-sign-out-offline': async ({ phone }) => {
    await startWithPlus(phone);
    await phone.setOffline(true);
    await openSettingsRow(phone, /^Sign out,/);
    await expect(getButton(phone, 'Remove it from this phone')).toBeVisible();
  },
  'account-session-expired': async ({ page, phone }) => {
    await startWithPlus(phone);
    await page.route(/\/(entitlement|auth\/refresh)$/, route =>
      route.fulfill({ status: 401, json: { code: 'invalid_token' } }),
    );
    await phone.resumeApp();
    await expect(getButton(phone, 'Sign in again')).toBeVisible();
  },
  'account-deleted-elsewhere': async ({ page, phone }) => {
    const email = await startWithPlus(phone);
    const response = await page.request.post('/api/dev/sessions', {
      data: { email, hasPlus: false },
    });
    const { accessToken } = await response.json();
    await page.request.delete('/api/account', {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    await expect(getText(phone, 'Your account was deleted')).toBeVisible();
  },
  'account-deletion-interrupted': async ({ page, phone }) => {
    await startWithPlus(phone);
    await page.route('**/api/account', () => {}, { times: 1 });
    await openSettingsRow(phone, /^Delete account,/);
    await page.getByRole('textbox').fill('DELETE');
    await Promise.all([
      page.waitForRequest('**/api/account'),
      getButton(phone, 'Delete my account').click(),
    ]);
    await phone.setOffline(true);
    await phone.restart();
    await expect(getButton(phone, 'Finish deleting')).toBeVisible();
  },
  'account-delete': async ({ page, phone }) => {
    await startWithPlus(phone);
    await openSettingsRow(phone, /^Delete account,/);
    await page.getByRole('textbox').fill('DELETE');
    await expect(getButton(phone, 'Delete my account')).toBeEnabled();
  },
  'account-delete-guest': async ({ phone }) => {
    await phone.startWithLedger(addServedDal);
    await openSettingsRow(phone, /^Delete account,/);
    await expect(getText(phone, /You’re not signed in/)).toBeVisible();
  },
  'account-export': async ({ phone }) => {
    await startWithPlus(phone);
    await openSettingsRow(phone, /^Export/);
    await expect(getButton(phone, /^Account archive/)).toBeVisible();
  },
});
