import axios from 'axios';

import { addMember } from '../../test/ledger/factories';
import {
  createEmail,
  dropRequest,
  holdRequest,
  SessionPhone,
} from '../../test/session/SessionPhone';
import { waitUntil } from '../../test/sync/engine';
import { API_URL } from '../../test/sync/TestAccount';

test('a guest makes no request', async () => {
  const phone = await SessionPhone.create();

  await addMember(phone.store);
  phone.session.handleForeground();
  await phone.relaunch();

  expect(phone.requestedUrls).toEqual([]);
});

test('a free account keeps its ledger and does not sync', async () => {
  const phone = await SessionPhone.createSignedIn();

  await addMember(phone.store, { name: 'Ravi' });

  expect(await phone.listMemberNames()).toEqual(['Asha', 'Ravi']);
  expect(phone.requestedUrls).toEqual(['/auth/code', '/auth/verify', '/entitlement']);
});

test('tokens are stored only in the keychain', async () => {
  const phone = await SessionPhone.createSignedIn();
  const { keyValueStore } = phone.store;

  const values = await Promise.all((await keyValueStore.getAllKeys()).map(keyValueStore.getItem));

  const { accessToken, refreshToken } = await phone.readTokens();
  expect(values.join()).not.toContain(accessToken);
  expect(values.join()).not.toContain(refreshToken);
});

test('a launch has the account and Plus while the server never answers', async () => {
  const phone = await SessionPhone.createWithPlus();
  const { account } = phone.state;
  phone.routes['*'] = holdRequest;

  await phone.relaunch();

  expect(phone.state.account).toEqual(account);
  expect(phone.getPlusStatus()).toBe('active');
});

test('the first launch after a reinstall discards the keychain’s tokens', async () => {
  const phone = await SessionPhone.createSignedIn();

  await phone.reinstall();

  expect(phone.state.account).toBeNull();
  await waitUntil(async () => expect(await phone.readTokens()).toBeNull());
});

test('an account whose keychain entry is missing is signed out', async () => {
  const phone = await SessionPhone.createSignedIn();
  await phone.keychain.deleteSecret();

  await phone.relaunch();

  await waitUntil(() => expect(phone.state.notice?.kind).toBe('sessionExpired'));
});

test('a new free account has no restore to wait for', async () => {
  const phone = await SessionPhone.create();

  await phone.signIn(createEmail());

  expect(phone.state.isRestorePending).toBe(false);
});

test('a new phone restores the entitlement and then the backup', async () => {
  const { email } = (await SessionPhone.createWithPlus()).state.account;
  const phone = await SessionPhone.create();

  await phone.signIn(email);
  await waitUntil(() => expect(phone.state.isRestorePending).toBe(false));

  expect(phone.requestedUrls.slice(2, 4)).toEqual(['/entitlement', '/sync/state']);
  expect(await phone.listMemberNames()).toEqual(['Asha']);
});

test('a restore that a kill interrupted resumes at the next launch', async () => {
  const { email } = (await SessionPhone.createWithPlus()).state.account;
  const phone = await SessionPhone.create();
  phone.routes['/sync'] = holdRequest;
  await phone.signIn(email);
  await phone.waitForSync({ phase: 'restoring' });

  phone.routes = {};
  await phone.relaunch();

  expect(phone.state.isRestorePending).toBe(true);
  await waitUntil(() => expect(phone.state.isRestorePending).toBe(false));
  expect(await phone.listMemberNames()).toEqual(['Asha']);
});

test('an entitlement that failed to load at sign-in is loaded on reconnect', async () => {
  const { email } = (await SessionPhone.createWithPlus()).state.account;
  const phone = await SessionPhone.create();
  phone.routes['/entitlement'] = dropRequest;
  await phone.signIn(email);
  phone.connectivity.setOnline(false);

  phone.routes = {};
  phone.connectivity.setOnline(true);

  await waitUntil(async () => expect(await phone.listMemberNames()).toEqual(['Asha']));
});

test('changes made after a session expired are backed up at the next sign-in', async () => {
  const phone = await SessionPhone.createWithPlus();
  const { email } = phone.state.account;
  const { refreshToken } = await phone.readTokens();
  await axios.post(`${API_URL}/auth/sign-out`, { refreshToken });
  await addMember(phone.store, { name: 'Ravi' });
  await waitUntil(() => expect(phone.state.account).toBeNull());

  await phone.signIn(email);

  await phone.waitForSync({ phase: 'backedUp', pendingCount: 0 });
  expect((await phone.session.httpClient.get('/sync/summary')).data.memberCount).toBe(2);
});
