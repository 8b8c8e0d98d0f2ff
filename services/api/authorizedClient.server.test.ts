import axios from 'axios';

import {
  createEmail,
  dropReply,
  dropRequest,
  refuseRequest,
  SessionPhone,
} from '../../test/session/SessionPhone';
import { waitUntil } from '../../test/sync/engine';
import { API_URL } from '../../test/sync/TestAccount';

const getEntitlement = phone => phone.session.httpClient.get('/entitlement');
const countRefreshes = phone => phone.requestedUrls.filter(url => url === '/auth/refresh').length;

test('concurrent requests with an expired token share one refresh', async () => {
  const phone = await SessionPhone.createSignedIn();
  await phone.expireAccessToken();

  const responses = await Promise.all(Array.from({ length: 5 }, () => getEntitlement(phone)));

  expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200, 200]);
  expect(countRefreshes(phone)).toBe(1);
});

test('refreshed tokens are written to the keychain', async () => {
  const phone = await SessionPhone.createSignedIn();
  await phone.expireAccessToken();

  await getEntitlement(phone);

  expect(await SessionPhone.probeTokens(await phone.readTokens())).toBe(200);
});

test.each([
  ['the network drops its request', dropRequest],
  ['the network drops its reply', dropReply],
  ['the server fails', refuseRequest(503, 'database_unavailable')],
  ['a proxy answers 401', refuseRequest(401, undefined)],
])('the user stays signed in if during a refresh %s', async (_description, handleRefresh) => {
  const phone = await SessionPhone.createSignedIn();
  phone.routes['/auth/refresh'] = handleRefresh;
  await phone.expireAccessToken();
  await expect(getEntitlement(phone)).rejects.toThrow();

  phone.routes = {};

  await waitUntil(async () => expect((await getEntitlement(phone)).status).toBe(200));
  expect(phone.state.account).not.toBeNull();
});

test('a refused refresh token signs out and keeps the ledger', async () => {
  const phone = await SessionPhone.createSignedIn();
  const { refreshToken } = await phone.readTokens();
  await axios.post(`${API_URL}/auth/sign-out`, { refreshToken });

  await expect(getEntitlement(phone)).rejects.toThrow();

  expect(phone.state).toMatchObject({ account: null, notice: { kind: 'sessionExpired' } });
  expect(await phone.readTokens()).toBeNull();
  expect(await phone.listMemberNames()).toEqual(['Asha']);
});

test('a request that is refused again after a refresh is not repeated a third time', async () => {
  const phone = await SessionPhone.createSignedIn();
  phone.routes['/entitlement'] = refuseRequest(401, 'invalid_token');
  phone.requestedUrls = [];

  await expect(getEntitlement(phone)).rejects.toThrow();

  expect(phone.requestedUrls).toEqual(['/entitlement', '/auth/refresh', '/entitlement']);
});

test('a 403 neither refreshes nor signs out', async () => {
  const phone = await SessionPhone.createSignedIn();

  await expect(phone.session.httpClient.get('/sync/state')).rejects.toMatchObject({ status: 403 });

  expect(countRefreshes(phone)).toBe(0);
  expect(phone.state.account).not.toBeNull();
});

test('a refresh that returns after a sign-out stores no tokens', async () => {
  const phone = await SessionPhone.createSignedIn();
  phone.routes['/auth/refresh'] = async send => {
    const response = await send();
    await phone.session.accounts.signOut('keep');
    return response;
  };
  await phone.expireAccessToken();

  await expect(getEntitlement(phone)).rejects.toThrow();

  expect(await phone.readTokens()).toBeNull();
});

test('a request of the previous account is not repeated with the next account’s token', async () => {
  const phone = await SessionPhone.createSignedIn();
  phone.routes['/account'] = async (send, config) => {
    phone.routes = {};
    await phone.session.accounts.signOut('keep');
    await phone.signIn(createEmail());
    return refuseRequest(401, 'invalid_token')(send, config);
  };

  await expect(phone.session.httpClient.delete('/account')).rejects.toMatchObject({ status: 401 });

  expect(await SessionPhone.probeTokens(await phone.readTokens())).toBe(200);
});
