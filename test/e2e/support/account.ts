import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { SeedLedger } from '../../../dev/appSnapshot';
import type { FakePurchaseState, PurchaseBehavior } from '../../../dev/FakeBilling';
import { addBatch, addMember, addServing } from '../../ledger/factories';
import type { Phone } from './Phone';

/** Asha has eaten 1.5 of the 4 katoris of Dal. */
export const addServedDal: SeedLedger = async store => {
  const memberId = await addMember(store);
  await addServing(store, await addBatch(store), { memberId, katoris: 1.5 });
};

export function createEmail(): string {
  return `asha.${randomUUID().slice(0, 8)}@example.com`;
}

export function getButton({ page }: Phone, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the top one stay in the page, so text is matched only where it is visible. */
export function getText({ page }: Phone, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function openTab({ page }: Phone, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function requestCode(phone: Phone, email: string) {
  await phone.page.getByRole('textbox', { name: 'Your email' }).fill(email);
  await getButton(phone, 'Email me a code').click();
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
  await openTab(phone, 'Settings');
  await getButton(phone, /^Sign in,/).click();
  await signIn(phone, email);
}

export async function openPlusCard(phone: Phone) {
  await openTab(phone, 'Settings');
  await getButton(phone, /^Degchi Plus,/).click();
}

export async function setPurchaseBehavior({ page }: Phone, behavior: PurchaseBehavior) {
  await page.evaluate(value => window.phone.billing.setState({ behavior: value }), behavior);
}

export async function setPurchaseState({ page }: Phone, state: FakePurchaseState) {
  await page.evaluate(value => window.phone.billing.setPurchaseState(value), state);
}

export async function waitForBackup(phone: Phone) {
  await openTab(phone, 'Settings');
  await expect(getButton(phone, /^Degchi Plus, Backed up/)).toBeVisible();
}

/** Ends on Upgrade, signed in to a new free account. Returns its email. */
export async function startOnUpgrade(phone: Phone, seedLedger = addServedDal): Promise<string> {
  const email = createEmail();
  await phone.startWithLedger(seedLedger);
  await openPlusCard(phone);
  await getButton(phone, 'Sign in to get Plus').click();
  await signIn(phone, email);
  await expect(getButton(phone, 'Get Plus')).toBeVisible();
  return email;
}

/** Ends on Settings, with the ledger backed up to a new Plus account. Returns its email. */
export async function startWithPlus(phone: Phone, seedLedger = addServedDal): Promise<string> {
  const email = await startOnUpgrade(phone, seedLedger);
  await getButton(phone, 'Get Plus').click();
  await getButton(phone, 'Done').click();
  await waitForBackup(phone);
  return email;
}

export async function deleteAccount(phone: Phone) {
  await openTab(phone, 'Settings');
  await getButton(phone, /^Delete account,/).click();
  await phone.page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await getButton(phone, 'Delete my account').click();
  await expect(getButton(phone, 'Email me a code')).toBeVisible();
}
