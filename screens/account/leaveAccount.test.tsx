import { act, screen } from '@testing-library/react-native';

import { listMembers } from '../../db/members';
import { failWith, refuseWith, TEST_EMAIL } from '../../test/fakes/FakeApi';
import { renderGuestApp, renderSignedInApp } from '../../test/renderAccountApp';
import { setAppState } from '../../test/renderApp';
import { findButton, openTab, pressButton } from '../../test/screenActions';

const findWelcome = () => findButton('Email me a code');
const findGuestRow = () => findButton(/^Sign in,/);

async function typeConfirmation({ user }, text) {
  await pressButton(/^Delete account,/);
  await user.paste(await screen.findByLabelText('Type DELETE to confirm'), text);
}

async function refuseSession(api, code) {
  api.routes['/entitlement'] = api.routes['/auth/refresh'] = refuseWith(401, code);
  await setAppState('active');
}

describe('sign-out', () => {
  test('warns a free account that its ledger has no backup', async () => {
    await renderSignedInApp('none');

    await pressButton(/^Sign out,/);

    expect(await screen.findByText(/isn’t being backed up/)).toBeOnTheScreen();
  });

  test('counts the changes that are still waiting', async () => {
    const { services } = await renderSignedInApp('active');
    await act(() => services.connectivity.setOnline(false));
    await pressButton(/^Katori size/);
    await pressButton(/^Increase/);
    await pressButton(/^Save/);

    await pressButton(/^Sign out,/);

    expect(await screen.findByText(/^1 change isn’t backed up/)).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  test.each([
    ['DELET', false],
    ['delete ', true],
  ])('after typing %j, the button’s enabled state is %s', async (text, isEnabled) => {
    const app = await renderSignedInApp('none');

    await typeConfirmation(app, text);

    const query = { name: 'Delete my account', disabled: !isEnabled };
    expect(screen.getByRole('button', query)).toBeOnTheScreen();
  });

  test('says that Plus is neither refunded nor cancelled', async () => {
    await renderSignedInApp('active');

    await pressButton(/^Delete account,/);

    expect(await screen.findByText(/not refunded or cancelled/)).toBeOnTheScreen();
  });

  test('erases a guest’s phone offline and returns to Welcome', async () => {
    const app = await renderGuestApp();
    await act(() => app.services.connectivity.setOnline(false));
    await openTab('Settings');
    await typeConfirmation(app, 'DELETE');

    await pressButton('Erase this phone’s ledger');

    await findWelcome();
    expect(await listMembers(app.store.database)).toEqual([]);
  });

  test('needs the network when signed in', async () => {
    const app = await renderSignedInApp('none');
    await typeConfirmation(app, 'DELETE');

    await act(() => app.services.connectivity.setOnline(false));

    expect(screen.getByText(/Connect to delete your account/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('shows a failed request and keeps the ledger', async () => {
    const app = await renderSignedInApp('none');
    app.api.routes['/account'] = failWith();
    await typeConfirmation(app, 'DELETE');

    await pressButton('Delete my account');

    expect(await screen.findByText(/Couldn’t reach Degchi/)).toBeOnTheScreen();
    expect(await listMembers(app.store.database)).toHaveLength(1);
  });
});

describe('an account deleted elsewhere', () => {
  test('can keep the ledger as a guest', async () => {
    const { api, store } = await renderSignedInApp('none');
    await refuseSession(api, 'account_deleted');

    await pressButton('Keep the ledger on this phone');

    await findGuestRow();
    expect(await listMembers(store.database)).toHaveLength(1);
  });

  test('can remove the ledger', async () => {
    const { api, store } = await renderSignedInApp('none');
    await refuseSession(api, 'account_deleted');

    await pressButton('Remove it from this phone');

    await findWelcome();
    expect(await listMembers(store.database)).toEqual([]);
  });
});

test('an expired session offers to sign in again with the same email', async () => {
  const { api } = await renderSignedInApp('none');
  await refuseSession(api, 'invalid_token');

  await pressButton('Sign in again');

  expect(await screen.findByLabelText('Your email')).toHaveDisplayValue(TEST_EMAIL);
});
