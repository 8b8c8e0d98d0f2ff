import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { setClock } from '../../test/clock';
import { failWith, refuseWith, TEST_EMAIL } from '../../test/fakes/FakeApi';
import { renderGuestApp } from '../../test/renderAccountApp';
import { findButton, pressButton } from '../../test/screenActions';

const renderWelcome = () => renderGuestApp(async () => {});

async function renderCodeScreen() {
  const app = await renderWelcome();
  await app.requestCode();
  await screen.findByText('Check your email');
  return app;
}

const REQUEST_FAILURES = [
  ['rate limited', refuseWith(429, 'rate_limited', { 'retry-after': '720' }), /Wait 12 minutes/],
  ['slow', failWith(AxiosError.ETIMEDOUT), /taking too long/],
  ['unreachable', failWith(), /Couldn’t reach Degchi/],
];

describe('the email field', () => {
  test('sends the address without its spaces and capitals', async () => {
    const { api, requestCode } = await renderWelcome();

    await requestCode(' Asha@Example.com ');

    await screen.findByText('Check your email');
    expect(api.listBodies('/auth/code')).toEqual([{ email: TEST_EMAIL }]);
  });

  test('sends one code for a double tap', async () => {
    const { api, user } = await renderWelcome();
    await user.paste(screen.getByLabelText('Your email'), TEST_EMAIL);
    const { onClick } = screen.getByRole('button', { name: 'Email me a code' }).props;

    await act(() => {
      onClick({ nativeEvent: {} });
      onClick({ nativeEvent: {} });
    });

    await screen.findByText('Check your email');
    expect(api.listBodies('/auth/code')).toHaveLength(1);
  });

  test('refuses a malformed address without a request', async () => {
    const { api, requestCode } = await renderWelcome();

    await requestCode('asha@gmail');

    expect(await screen.findByText(/look like an email/)).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  test.each([
    ...REQUEST_FAILURES,
    ['undeliverable', refuseWith(400, 'email_undeliverable'), /can’t send mail to that address/],
  ])('when %s, says so and keeps the address and the guest option', async (_state, route, text) => {
    const { api, requestCode } = await renderWelcome();
    api.routes['/auth/code'] = route;

    await requestCode();

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your email')).toHaveDisplayValue(TEST_EMAIL);
    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeEnabled();
  });
});

describe('the code screen', () => {
  test('offers one-time-code autofill and says that backup needs Plus', async () => {
    await renderCodeScreen();

    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
    expect(screen.getByText(/need Degchi Plus/)).toBeOnTheScreen();
  });

  test('a pasted code signs in and leads to Setup', async () => {
    const { enterCode } = await renderCodeScreen();

    await enterCode('123 456');

    expect(await screen.findByText('Where do you cook?')).toBeOnTheScreen();
  });

  test('a wrong code is cleared for another try', async () => {
    const { enterCode } = await renderCodeScreen();

    await enterCode('654321');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test.each(['code_expired', 'code_attempts_exhausted'])(
    '%s offers a new code at once',
    async code => {
      const { api, enterCode } = await renderCodeScreen();
      api.routes['/auth/verify'] = refuseWith(400, code);
      await enterCode();

      await pressButton('Send a new code');

      expect(await screen.findByText('New code sent')).toBeOnTheScreen();
      expect(api.listBodies('/auth/code')).toHaveLength(2);
    },
  );

  test.each(REQUEST_FAILURES)(
    'when %s, keeps the code for a retry',
    async (_state, route, text) => {
      const { api, enterCode } = await renderCodeScreen();
      const workingRoute = api.routes['/auth/verify'];
      api.routes['/auth/verify'] = route;
      await enterCode();
      await screen.findByText(text);

      api.routes['/auth/verify'] = workingRoute;
      await pressButton('Sign in');

      expect(await screen.findByText('Where do you cook?')).toBeOnTheScreen();
    },
  );

  test('offers a new code after the countdown', async () => {
    await renderCodeScreen();
    expect(screen.getByText(/Resend in/)).toBeOnTheScreen();

    setClock(Date.now() + 30_000);

    expect(await findButton('Send a new code')).toBeOnTheScreen();
  });

  test('lets the user continue as a guest', async () => {
    await renderCodeScreen();

    await pressButton('Continue as guest');

    expect(await screen.findByText('Where do you cook?')).toBeOnTheScreen();
  });
});

test('a guest who signs in from Settings comes back to it with the ledger', async () => {
  const { signInFromSettings } = await renderGuestApp();

  await signInFromSettings();

  expect(await findButton(`Sign out, ${TEST_EMAIL}`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Asha, No targets/ })).toBeOnTheScreen();
});
