import { screen } from '@testing-library/react-native';

import { FakeBilling } from '../dev/FakeBilling';
import { buildEntitlement, FakeApi, TEST_CODE, TEST_EMAIL } from './fakes/FakeApi';
import { addMember } from './ledger/factories';
import { renderApp } from './renderApp';
import { findButton, openTab, pressButton } from './screenActions';

/** Starts the app as a guest, with a fake API and fake billing. */
export async function renderGuestApp(seedLedger = addMember) {
  const api = new FakeApi().install();
  const billing = new FakeBilling('https://api.invalid');
  const app = await renderApp({ seedLedger, services: { billing } });

  async function requestCode(email = TEST_EMAIL) {
    await app.user.paste(await screen.findByLabelText('Your email'), email);
    await pressButton('Email me a code');
  }
  async function enterCode(code = TEST_CODE) {
    await app.user.paste(await screen.findByLabelText('6-digit code'), code);
  }
  async function signInFromSettings() {
    await openTab('Settings');
    await pressButton(/^Sign in,/);
    await requestCode();
    await enterCode();
  }
  return {
    ...app,
    api,
    billing,

    requestCode,
    enterCode,
    signInFromSettings,
  };
}

/** Ends on Settings, signed in. With an active entitlement, the first backup has finished. */
export async function renderSignedInApp(entitlementStatus, seedLedger = addMember) {
  const app = await renderGuestApp(seedLedger);
  app.api.entitlement = buildEntitlement(entitlementStatus);
  await app.signInFromSettings();
  const name = entitlementStatus === 'active' ? /^Degchi Plus, Backed up/ : /^Sign out,/;
  await findButton(name);
  return app;
}
