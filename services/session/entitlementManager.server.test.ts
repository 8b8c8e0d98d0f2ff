import { addMember } from '../../test/ledger/factories';
import { dropRequest, refuseRequest, SessionPhone } from '../../test/session/SessionPhone';
import { waitUntil } from '../../test/sync/engine';
import { getFailureCode } from '../api/requestFailure';
import { PENDING_PURCHASE_LIFETIME_MS } from './entitlementManager';

const waitForPlusStatus = (phone, status) =>
  waitUntil(() => expect(phone.getPlusStatus()).toBe(status));

const restorePlus = phone => phone.session.entitlements.restorePlus(phone.state.account);

async function killDuringPayment() {
  const phone = await SessionPhone.createSignedIn();
  phone.billing.setState({ behavior: 'neverReturns' });
  void phone.purchasePlus();
  await waitUntil(() => expect(phone.billing.state.unfinishedAccountId).not.toBeNull());
  await phone.relaunch();
  return phone;
}

describe('a purchase', () => {
  test.each([
    ['success', 'active', 'active'],
    ['pending', 'pending', 'pending'],
    ['cancel', 'cancelled', 'none'],
    ['failure', 'failed', 'none'],
  ])('with the store behavior %s ends as %s', async (behavior, expectedOutcome, expectedStatus) => {
    const phone = await SessionPhone.createSignedIn();
    phone.billing.setState({ behavior });

    expect(await phone.purchasePlus()).toBe(expectedOutcome);
    expect(phone.getPlusStatus()).toBe(expectedStatus);
  });

  test('does not start while the server is unreachable', async () => {
    const phone = await SessionPhone.createSignedIn();
    phone.routes['*'] = dropRequest;

    await expect(phone.purchasePlus()).rejects.toThrow();

    expect(phone.billing.state.receipts).toEqual([]);
  });

  test('does not start if another phone has bought Plus', async () => {
    const phone = await SessionPhone.createSignedIn();
    const otherPhone = await SessionPhone.create();
    await otherPhone.signIn(phone.state.account.email);
    await otherPhone.purchasePlus();

    expect(await phone.purchasePlus()).toBe('active');
    expect(phone.billing.state.receipts).toEqual([]);
  });

  test.each([
    ['the network drops', dropRequest],
    ['the store is down', refuseRequest(503, 'store_unavailable')],
  ])('stays pending if %s, and is confirmed at the next launch', async (_cause, handleVerify) => {
    const phone = await SessionPhone.createSignedIn();
    phone.routes['/entitlement/verify'] = handleVerify;
    await expect(phone.purchasePlus()).rejects.toThrow();
    expect(phone.getPlusStatus()).toBe('pending');

    phone.routes = {};
    await phone.relaunch();

    await waitForPlusStatus(phone, 'active');
  });

  test('that the server refuses is no longer pending', async () => {
    const phone = await SessionPhone.createSignedIn();
    phone.billing.purchase = async () => ({
      outcome: 'purchased',
      receipt: { store: 'google', token: 'unknown' },
    });

    expect(await phone.purchasePlus().catch(getFailureCode)).toBe('invalid_purchase');
    expect(phone.getPlusStatus()).toBe('none');
  });

  test('that the store completes later activates on foreground', async () => {
    const phone = await SessionPhone.createSignedIn();
    phone.billing.setState({ behavior: 'pending' });
    await phone.purchasePlus();

    await phone.billing.setPurchaseState('active');
    phone.session.handleForeground();

    await waitForPlusStatus(phone, 'active');
  });
});

describe('a kill during the payment', () => {
  test('leaves the purchase pending', async () => {
    const phone = await killDuringPayment();

    await phone.session.entitlements.refreshEntitlement();

    expect(phone.getPlusStatus()).toBe('pending');
  });

  test('activates Plus at launch if the store took the payment', async () => {
    const phone = await killDuringPayment();
    await phone.billing.setPurchaseState('active');

    await phone.relaunch();

    await waitForPlusStatus(phone, 'active');
  });

  test('stops being pending after three days without a payment', async () => {
    const phone = await killDuringPayment();
    phone.clockOffset = PENDING_PURCHASE_LIFETIME_MS + 1;

    await phone.session.entitlements.refreshEntitlement();

    expect(phone.getPlusStatus()).toBe('none');
  });
});

describe('restoring purchases', () => {
  test('gives Plus to the account that replaces a deleted one', async () => {
    const phone = await SessionPhone.createWithPlus();
    const { email } = phone.state.account;
    await phone.session.accounts.deleteAccount();
    await phone.signIn(email);

    expect(await restorePlus(phone)).toBe('active');
  });

  test('refuses the purchase of another account', async () => {
    const buyerPhone = await SessionPhone.createWithPlus();
    const phone = await SessionPhone.createSignedIn();
    phone.billing.setState({ receipts: buyerPhone.billing.state.receipts });

    const failureCode = await restorePlus(phone).catch(getFailureCode);

    expect(failureCode).toBe('purchase_owned_by_another_account');
  });
});

describe('the end of Plus', () => {
  test('offline, comes exactly at validUntil', async () => {
    const phone = await SessionPhone.createWithPlus();
    const { validUntil } = phone.state.entitlement;
    phone.routes['*'] = dropRequest;

    phone.clockOffset = validUntil - Date.now() - 3_600_000;
    expect(phone.getPlusStatus()).toBe('active');
    phone.clockOffset = validUntil - Date.now();
    expect(phone.getPlusStatus()).toBe('expired');
  });

  test('a 403 stops sync, keeps the change and asks for Upgrade', async () => {
    const phone = await SessionPhone.createWithPlus();
    phone.routes['/sync/state'] = refuseRequest(403, 'plus_required');

    await addMember(phone.store, { name: 'Ravi' });

    await phone.waitForSync({ phase: 'stopped', pendingCount: 1 });
    expect(phone.getPlusStatus()).toBe('expired');
    expect(phone.state.isUpgradePromptPending).toBe(true);
  });

  test('asks for Upgrade only once', async () => {
    const phone = await SessionPhone.createWithPlus();
    await phone.billing.setPurchaseState('expired');
    await phone.session.entitlements.refreshEntitlement();
    await phone.session.store.updateState(() => ({ isUpgradePromptPending: false }));

    await phone.relaunch();
    await phone.session.entitlements.refreshEntitlement();

    expect(phone.state.isUpgradePromptPending).toBe(false);
  });

  test('a renewal uploads what was entered meanwhile', async () => {
    const phone = await SessionPhone.createWithPlus();
    await phone.billing.setPurchaseState('expired');
    await phone.session.entitlements.refreshEntitlement();
    await addMember(phone.store, { name: 'Ravi' });

    await phone.purchasePlus();

    await phone.waitForSync({ phase: 'backedUp', pendingCount: 0 });
    expect((await phone.session.httpClient.get('/sync/summary')).data.memberCount).toBe(2);
  });
});
