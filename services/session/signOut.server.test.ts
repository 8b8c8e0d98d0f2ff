import { addMember } from '../../test/ledger/factories';
import { dropReply, dropRequest, holdRequest, SessionPhone } from '../../test/session/SessionPhone';
import { waitUntil } from '../../test/sync/engine';
import { isKilledError } from '../../test/sync/KillableStorage';
import { GUEST_STATE } from './sessionState';

describe('sign-out', () => {
  test('with "keep" leaves a guest with the ledger and no sync', async () => {
    const phone = await SessionPhone.createWithPlus();

    await phone.session.accounts.signOut('keep');

    expect(phone.state).toEqual(GUEST_STATE);
    expect(phone.session.syncEngine.getStatus().phase).toBe('stopped');
    expect(await phone.listMemberNames()).toEqual(['Asha']);
  });

  test('with "remove" erases the phone and leaves the backup', async () => {
    const phone = await SessionPhone.createWithPlus();
    const { email } = phone.state.account;

    await phone.session.accounts.signOut('remove');

    expect(await phone.listMemberNames()).toEqual([]);
    await phone.signIn(email);
    await waitUntil(async () => expect(await phone.listMemberNames()).toEqual(['Asha']));
  });

  test('revokes the tokens on the server', async () => {
    const phone = await SessionPhone.createSignedIn();
    const tokens = await phone.readTokens();

    await phone.session.accounts.signOut('keep');

    await waitUntil(async () => expect(await SessionPhone.probeTokens(tokens)).toBe(401));
  });

  test('does not wait for the server', async () => {
    const phone = await SessionPhone.createSignedIn();
    phone.routes['*'] = holdRequest;

    await phone.session.accounts.signOut('keep');

    expect(await phone.readTokens()).toBeNull();
  });

  test('drops the reply of an entitlement request that was running', async () => {
    const phone = await SessionPhone.createWithPlus();
    phone.routes['/entitlement'] = async send => {
      const response = await send();
      await phone.session.accounts.signOut('keep');
      return response;
    };

    await phone.session.entitlements.refreshEntitlement();

    expect(phone.state).toEqual(GUEST_STATE);
  });
});

describe('account deletion', () => {
  test('a guest erases the phone without a request', async () => {
    const phone = await SessionPhone.create();
    await addMember(phone.store);

    await phone.session.accounts.deleteAccount();

    expect(await phone.listMemberNames()).toEqual([]);
    expect(phone.requestedUrls).toEqual([]);
  });

  test('removes the last export from the phone', async () => {
    const phone = await SessionPhone.create();

    await phone.session.accounts.deleteAccount();

    expect(phone.fileSharing.deleteSharedFile).toHaveBeenCalled();
  });

  test('the same email afterwards gets a new account', async () => {
    const phone = await SessionPhone.createWithPlus();
    const { id, email } = phone.state.account;

    await phone.session.accounts.deleteAccount();
    await phone.signIn(email);

    expect(phone.state.account.id).not.toBe(id);
    expect(await phone.listMemberNames()).toEqual([]);
  });

  test('a failed request erases nothing and sync resumes', async () => {
    const phone = await SessionPhone.createWithPlus();
    phone.routes['/account'] = dropRequest;

    await expect(phone.session.accounts.deleteAccount()).rejects.toThrow();

    expect(await phone.listMemberNames()).toEqual(['Asha']);
    await phone.waitForSync({ phase: 'backedUp' });
  });

  test('a second attempt after a lost reply finishes the erase', async () => {
    const phone = await SessionPhone.createSignedIn();
    phone.routes['/account'] = dropReply;
    await expect(phone.session.accounts.deleteAccount()).rejects.toThrow();

    phone.routes = {};
    await phone.session.accounts.deleteAccount();

    expect(phone.state).toEqual(GUEST_STATE);
    expect(await phone.listMemberNames()).toEqual([]);
  });

  test('a kill at any step after the first ends with both copies erased', async () => {
    let isKilled = true;
    let stepCount = 0;
    while (isKilled) {
      const phone = await SessionPhone.createSignedIn();
      const tokens = await phone.readTokens();
      phone.storage.killAfter(++stepCount);
      isKilled = await phone.session.accounts.deleteAccount().then(() => false, isKilledError);

      await phone.relaunch();

      await waitUntil(() => expect(phone.state).toEqual(GUEST_STATE));
      expect(await phone.listMemberNames()).toEqual([]);
      expect(await SessionPhone.probeTokens(tokens)).toBe(401);
    }
    expect(stepCount).toBeGreaterThan(5);
  });

  test('an interrupted deletion that cannot reach the server leaves a notice', async () => {
    const phone = await SessionPhone.createSignedIn();
    phone.routes['/account'] = holdRequest;
    void phone.session.accounts.deleteAccount();
    await waitUntil(() => expect(phone.requestedUrls).toContain('/account'));

    phone.routes['/account'] = dropRequest;
    await phone.relaunch();

    await waitUntil(() => expect(phone.state.notice?.kind).toBe('deletionInterrupted'));
    expect(await phone.listMemberNames()).toEqual(['Asha']);
  });
});

describe('an account deleted on another phone', () => {
  async function deleteOnOtherPhone() {
    const phone = await SessionPhone.createWithPlus();
    const otherPhone = await SessionPhone.create();
    await otherPhone.signIn(phone.state.account.email);
    await otherPhone.session.accounts.deleteAccount();
    await waitUntil(() => expect(phone.state.notice?.kind).toBe('accountDeleted'));
    return phone;
  }

  test('signs this phone out and keeps its ledger until the user answers', async () => {
    const phone = await deleteOnOtherPhone();

    await phone.relaunch();

    expect(phone.state).toMatchObject({ account: null, notice: { kind: 'accountDeleted' } });
    expect(await phone.listMemberNames()).toEqual(['Asha']);
  });

  test('never uploads the kept ledger to the new account unasked', async () => {
    const phone = await deleteOnOtherPhone();
    const { email } = phone.state.notice;
    await phone.session.accounts.signOut('keep');

    await phone.signIn(email);
    await phone.purchasePlus();

    await phone.waitForSync({ phase: 'needsMergeChoice' });
    expect((await phone.session.httpClient.get('/sync/summary')).data.rowCount).toBe(0);
  });
});
