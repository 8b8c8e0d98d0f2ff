import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { SeedLedger } from '../../../dev/appSnapshot';
import type { FakePurchaseState, PurchaseBehavior } from '../../../dev/FakeBilling';
import { addBatch, addMember, addServing } from '../../ledger/factories';
import { getButton, openTab, tapButton } from './controls';
import type { Phone } from './Phone';

/** Asha has eaten 1.5 of the 4 katoris of Dal. */
export const addServedDal: SeedLedger = async store => {
  const memberId = await addMember(store);
  await addServing(store, await addBatch(store), { memberId, katoris: 1.5 });
};

export function createEmail(): string {
  return `asha.${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestCode(phone: Phone, email: string) {
  await phone.page.getByRole('textbox', { name: 'Your email' }).fill(email);
  await tapButton(phone.page, 'Email me a code');
}

/** Reads the latest code that the server's SMTP catcher has received for `email`. */
export async function readCode({ page }: Phone, email: string): Promise<string> {
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const response = await page.request.get('/api/dev/mail', { params: { to: email } });
  const [latestMail] = await response.json();
  return latestMail.code;
}

export async function enterCode({ page }: Phone, code: string) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** Signs in from the open email form. */
export async function signIn(phone: Phone, email: string) {
  await requestCode(phone, email);
  await enterCode(phone, await readCode(phone, email));
  await expect(phone.page.getByRole('heading', { name: 'Check your email' })).toBeHidden();
}

export async function signInFromSettings(phone: Phone, email: string) {
  await openTab(phone.page, 'Settings');
  await tapButton(phone.page, /^Sign in,/);
  await signIn(phone, email);
}

export async function openPlusCard(phone: Phone) {
  await openTab(phone.page, 'Settings');
  await tapButton(phone.page, /^Degchi Plus,/);
}

export async function setPurchaseBehavior({ page }: Phone, behavior: PurchaseBehavior) {
  await page.evaluate(value => window.phone.billing.setState({ behavior: value }), behavior);
}

export async function setPurchaseState({ page }: Phone, state: FakePurchaseState) {
  await page.evaluate(value => window.phone.billing.setPurchaseState(value), state);
}

export async function waitForBackup(phone: Phone) {
  await openTab(phone.page, 'Settings');
  await expect(getButton(phone.page, /^Degchi Plus, Backed up/)).toBeVisible();
}

/** Ends on Upgrade, signed in to a new free account. Returns its email. */
export async function startOnUpgrade(phone: Phone, seedLedger = addServedDal): Promise<string> {
  const email = createEmail();
  await phone.startWithLedger(seedLedger);
  await openPlusCard(phone);
  await tapButton(phone.page, 'Sign in to get Plus');
  await signIn(phone, email);
  await expect(getButton(phone.page, 'Get Plus')).toBeVisible();
  return email;
}

/** Ends on Settings, with the ledger backed up to a new Plus account. Returns its email. */
export async function startWithPlus(phone: Phone, seedLedger = addServedDal): Promise<string> {
  const email = await startOnUpgrade(phone, seedLedger);
  await tapButton(phone.page, 'Get Plus');
  await tapButton(phone.page, 'Done');
  await waitForBackup(phone);
  return email;
}

export async function deleteAccount(phone: Phone) {
  await openTab(phone.page, 'Settings');
  await tapButton(phone.page, /^Delete account,/);
  await phone.page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await tapButton(phone.page, 'Delete my account');
  await expect(getButton(phone.page, 'Email me a code')).toBeVisible();
}
