import {
  addServedDal,
  openPlusCard,
  setPurchaseBehavior,
  setPurchaseState,
  startOnUpgrade,
  startWithPlus,
} from '../e2e/support/account';
import { getButton, getText } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

function createPurchaseScene(behavior, expectedText) {
  return async ({ phone }) => {
    await startOnUpgrade(phone);
    await setPurchaseBehavior(phone, behavior);
    await getButton(phone.page, 'Get Plus').click();
    await expect(getText(phone.page, expectedText)).toBeVisible();
  };
}

function createGuestScene(preparePhone, expectedText) {
  return async ({ phone }) => {
    await phone.startWithLedger(addServedDal);
    await preparePhone(phone);
    await openPlusCard(phone);
    await expect(getText(phone.page, expectedText)).toBeVisible();
  };
}

defineScenes({
  upgrade: createGuestScene(async () => {}, /₹799/),
  'upgrade-offline': createGuestScene(phone => phone.setOffline(true), 'You’re offline'),
  'upgrade-unavailable': createGuestScene(
    phone => setPurchaseBehavior(phone, 'unavailable'),
    'Purchases aren’t available',
  ),
  'upgrade-active': createPurchaseScene('success', 'Plus is active'),
  'upgrade-cancelled': createPurchaseScene('cancel', /Purchase cancelled/),
  'upgrade-failed': createPurchaseScene('failure', /didn’t go through/),
  'upgrade-pending': createPurchaseScene('pending', 'Check again'),
  'upgrade-interrupted': async ({ phone }) => {
    await createPurchaseScene('neverReturns', /₹799/)({ phone });
    await phone.page.waitForFunction(() => window.phone.billing.state.unfinishedAccountId);
    await phone.restart();
    await openPlusCard(phone);
    await expect(getButton(phone.page, 'Pay now')).toBeVisible();
  },
  'upgrade-expired': async ({ phone }) => {
    await startWithPlus(phone);
    await setPurchaseState(phone, 'expired');
    await phone.resumeApp();
    await expect(getButton(phone.page, 'Renew Plus')).toBeVisible();
  },
});
