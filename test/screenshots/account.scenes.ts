import {
  addServedDal,
  createEmail,
  enterCode,
  readCode,
  requestCode,
  startWithPlus,
} from '../e2e/support/account';
import { getButton, getText, openSettingsRow } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

async function openCodeScreen(phone) {
  const email = createEmail();
  await phone.launch();
  await requestCode(phone, email);
  return readCode(phone, email);
}

defineScenes({
  'sign-in': async ({ page, phone }) => {
    await phone.startWithLedger(addServedDal);
    await openSettingsRow(page, 'Sign in,');
    await expect(getButton(page, 'Email me a code')).toBeVisible();
  },
  'sign-in-invalid-email': async ({ page, phone }) => {
    await phone.launch();
    await requestCode(phone, 'asha@gmail');
    await expect(getText(page, /look like an email/)).toBeVisible();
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
    await expect(getText(page, /Wait 12 minutes/)).toBeVisible();
  },
  'sign-in-code': async ({ page, phone }) => {
    await enterCode(phone, (await openCodeScreen(phone)).slice(0, 4));
    await expect(getText(page, /Resend in/)).toBeVisible();
  },
  'sign-in-code-expired': async ({ page, phone }) => {
    await page.route('**/auth/verify', route =>
      route.fulfill({ status: 400, json: { code: 'code_expired' } }),
    );
    await enterCode(phone, await openCodeScreen(phone));
    await expect(getButton(page, 'Send a new code')).toBeVisible();
  },
  'sign-in-code-unreachable': async ({ page, phone }) => {
    const code = await openCodeScreen(phone);
    await phone.setOffline(true);
    await enterCode(phone, code);
    await expect(getText(page, /Couldn’t reach Degchi/)).toBeVisible();
  },
  'account-section': async ({ page, phone }) => {
    await startWithPlus(phone);
    await getButton(page, 'Terms of use').scrollIntoViewIfNeeded();
    await expect(getButton(page, /^Sync now/)).toBeVisible();
  },
  'account-sign-out': async ({ page, phone }) => {
    await startWithPlus(phone);
    await openSettingsRow(page, 'Sign out,');
    await expect(getText(page, 'Everything is backed up.')).toBeVisible();
  },
  'account-sign-out-offline': async ({ page, phone }) => {
    await startWithPlus(phone);
    await phone.setOffline(true);
    await openSettingsRow(page, 'Sign out,');
    await expect(getButton(page, 'Remove it from this phone')).toBeVisible();
  },
  'account-session-expired': async ({ page, phone }) => {
    await startWithPlus(phone);
    await page.route(/\/(entitlement|auth\/refresh)$/, route =>
      route.fulfill({ status: 401, json: { code: 'invalid_token' } }),
    );
    await phone.resumeApp();
    await expect(getButton(page, 'Sign in again')).toBeVisible();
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
    await expect(getText(page, 'Your account was deleted')).toBeVisible();
  },
  'account-deletion-interrupted': async ({ page, phone }) => {
    await startWithPlus(phone);
    await page.route('**/api/account', () => {}, { times: 1 });
    await openSettingsRow(page, 'Delete account,');
    await page.getByRole('textbox').fill('DELETE');
    await Promise.all([
      page.waitForRequest('**/api/account'),
      getButton(page, 'Delete my account').click(),
    ]);
    await phone.setOffline(true);
    await phone.restart();
    await expect(getButton(page, 'Finish deleting')).toBeVisible();
  },
  'account-delete': async ({ page, phone }) => {
    await startWithPlus(phone);
    await openSettingsRow(page, 'Delete account,');
    await page.getByRole('textbox').fill('DELETE');
    await expect(getButton(page, 'Delete my account')).toBeEnabled();
  },
  'account-delete-guest': async ({ page, phone }) => {
    await phone.startWithLedger(addServedDal);
    await openSettingsRow(page, 'Delete account,');
    await expect(getText(page, /You’re not signed in/)).toBeVisible();
  },
  'account-export': async ({ page, phone }) => {
    await startWithPlus(phone);
    await openSettingsRow(page, 'Export');
    await expect(getButton(page, /^Account archive/)).toBeVisible();
  },
});
