import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildEntitlement, failWith, refuseWith } from '../../test/fakes/FakeApi';
import { addMember } from '../../test/ledger/factories';
import { renderGuestApp, renderSignedInApp } from '../../test/renderAccountApp';
import { setAppState } from '../../test/renderApp';
import { findButton, openTab, pressButton } from '../../test/screenActions';

const OFFER_TITLE = 'Room for the whole household';
const EXPIRED_TITLE = 'Your Plus has ended';

const addMembers = memberCount => async store => {
  for (let index = 1; index <= memberCount; index++) {
    await addMember(store, { name: `Member ${index}` });
  }
};

async function renderOffer() {
  const app = await renderSignedInApp('none');
  await pressButton(/^Degchi Plus,/);
  await screen.findByText(/₹799/);
  return app;
}

async function expirePlus(api) {
  api.entitlement = buildEntitlement('expired');
  await setAppState('active');
}

describe('buying Plus', () => {
  test('a guest signs in and comes back to the offer', async () => {
    const { requestCode, enterCode } = await renderGuestApp();
    await openTab('Settings');
    await pressButton(/^Degchi Plus,/);

    await pressButton('Sign in to get Plus');
    await requestCode();
    await enterCode();

    expect(await findButton('Get Plus')).toBeOnTheScreen();
  });

  test.each([
    ['success', /Paid until Monday, 10 January 2028/],
    ['cancel', /Purchase cancelled/],
    ['failure', /didn’t go through/],
  ])('the store behavior %s shows %s', async (behavior, expectedText) => {
    const { billing } = await renderOffer();
    billing.setState({ behavior });

    await pressButton('Get Plus');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('an unconfirmed payment is pending until a check confirms it', async () => {
    const { api } = await renderOffer();
    const workingRoute = api.routes['/entitlement/verify'];
    api.routes['/entitlement/verify'] = failWith();
    await pressButton('Get Plus');
    await screen.findByText('Purchase pending');

    api.routes['/entitlement/verify'] = workingRoute;
    await pressButton('Check again');

    expect(await screen.findByText('Plus is active')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const { services } = await renderOffer();

    await act(() => services.connectivity.setOnline(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get Plus' })).toBeDisabled();
  });

  test('says so when billing is unavailable', async () => {
    const { billing } = await renderGuestApp();
    billing.setState({ behavior: 'unavailable' });
    await openTab('Settings');

    await pressButton(/^Degchi Plus,/);

    expect(await screen.findByText('Purchases aren’t available')).toBeOnTheScreen();
  });

  test('restoring without a purchase says that none was found', async () => {
    await renderOffer();

    await pressButton('Restore purchase');

    expect(await screen.findByText(/found no Plus purchase/)).toBeOnTheScreen();
  });

  test('links to the terms, the privacy policy and the store that sold Plus', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderOffer();
    await pressButton('Get Plus');

    for (const label of ['Manage subscription', 'Terms', 'Privacy']) {
      await pressButton(label);
    }

    expect(openUrl.mock.calls.flat()).toEqual([
      'https://play.google.com/store/account/subscriptions?sku=plus&package=app.degchi',
      'https://api.invalid/terms',
      'https://api.invalid/privacy',
    ]);
  });
});

describe('Add member', () => {
  test.each([
    ['none', 1, 'Name'],
    ['none', 2, OFFER_TITLE],
    ['active', 11, 'Name'],
    ['active', 12, /Plus has room for 12 members/],
    ['expired', 3, EXPIRED_TITLE],
  ])('with the entitlement %s and %i members shows %s', async (status, memberCount, text) => {
    await renderSignedInApp(status, addMembers(memberCount));

    await pressButton('Add member');

    expect(await screen.findByText(text, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('when Plus ends', () => {
  test('a 403 opens Upgrade once', async () => {
    const { api, restartApp } = await renderSignedInApp('active');
    api.entitlement = buildEntitlement('expired');
    api.routes['/sync/state'] = refuseWith(403, 'plus_required');
    await pressButton(/^Sync now/);
    await screen.findByText(EXPIRED_TITLE);

    await pressButton('Close');
    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.queryByText(EXPIRED_TITLE)).toBeNull();
  });

  test.each([
    ['screen', 'Add member'],
    ['sheet', /^Katori size/],
  ])('Upgrade waits until the open form %s closes', async (_kind, formButton) => {
    const { api } = await renderSignedInApp('active');
    await pressButton(formButton);

    await expirePlus(api);
    await screen.findByText('Backup paused', { includeHiddenElements: true });

    expect(screen.queryByText(EXPIRED_TITLE)).toBeNull();
    await pressButton('Close');
    expect(await screen.findByText(EXPIRED_TITLE)).toBeOnTheScreen();
  });
});
