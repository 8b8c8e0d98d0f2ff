import { randomUUID } from 'node:crypto';

import axios, { AxiosError } from 'axios';

import { listMembers } from '../../db/members';
import { openLedgerStore } from '../../db/store';
import { FakeBilling } from '../../dev/FakeBilling';
import { FakeConnectivity } from '../../dev/FakeConnectivity';
import { Session } from '../../services/session/session';
import { createFakeKeychain } from '../fakes/createFakeKeychain';
import { addMember } from '../ledger/factories';
import { waitForStatus } from '../sync/engine';
import { isKilledError, KillableStorage } from '../sync/KillableStorage';
import { API_URL } from '../sync/TestAccount';
import { createNetworkError } from '../sync/TestPhone';

const sendOverHttp = axios.getAdapter('http');
let phones = [];

afterEach(() => {
  phones.forEach(phone => phone.kill());
  const reportedErrors = phones.flatMap(phone => phone.reportedErrors);
  phones = [];
  expect(reportedErrors.filter(error => !isKilledError(error))).toEqual([]);
});

export const createEmail = () => `cook-${randomUUID()}@example.com`;

/** Request handlers for `SessionPhone.routes`. */
export const dropRequest = () => Promise.reject(createNetworkError());
export const dropReply = send => send().then(dropRequest);
export const holdRequest = () => new Promise(() => {});
export const refuseRequest = (status, code) => (_send, config) =>
  Promise.reject(new AxiosError(code, undefined, config, undefined, { status, data: { code } }));

/** The real session on the real server, with a network and a process that tests control. */
export class SessionPhone {
  billing = new FakeBilling(API_URL);
  connectivity = new FakeConnectivity();
  fileSharing = { deleteSharedFile: jest.fn(async () => {}) };
  keychain = createFakeKeychain();
  clockOffset = 0;
  /** Handlers `(send, config)` by URL. `*` takes every other request. */
  routes = {};
  requestedUrls = [];
  reportedErrors = [];

  static async create() {
    const phone = new SessionPhone();
    phones.push(phone);
    await phone.reinstall();
    return phone;
  }

  /** A free account, on a phone whose ledger has the member Asha. */
  static async createSignedIn() {
    const phone = await SessionPhone.create();
    await addMember(phone.store);
    await phone.signIn(createEmail());
    return phone;
  }

  /** As `createSignedIn`, with Plus and a complete backup. */
  static async createWithPlus() {
    const phone = await SessionPhone.createSignedIn();
    await phone.purchasePlus();
    await phone.waitForSync({ phase: 'backedUp' });
    return phone;
  }

  get state() {
    return this.session.store.getState();
  }

  kill() {
    this.stopSession?.();
    this.process = null;
    return this.storage?.launch();
  }

  async relaunch() {
    const appProcess = {};
    this.store = await openLedgerStore(this.kill(), () => Date.now() + this.clockOffset);
    this.process = appProcess;
    // Each axios client copies the default adapter when it is created.
    axios.defaults.adapter = config => {
      if (this.process !== appProcess) {
        return holdRequest();
      }
      this.requestedUrls.push(config.url);
      const handleRequest = this.routes[config.url] ?? this.routes['*'] ?? (send => send());
      return handleRequest(() => sendOverHttp(config), config);
    };
    this.session = new Session(this.store, {
      apiUrl: API_URL,
      billing: this.billing,
      connectivity: this.connectivity,
      crashReporter: { reportError: error => this.reportedErrors.push(error) },
      fileSharing: this.fileSharing,
      keychain: this.keychain,
    });
    axios.defaults.adapter = sendOverHttp;
    await this.session.loadState();
    this.stopSession = this.session.start();
  }

  /** The keychain and the store's purchases stay, as on iOS. */
  async reinstall() {
    this.kill();
    this.storage = await KillableStorage.create();
    await this.relaunch();
  }

  async signIn(email) {
    await this.session.accounts.requestCode(email);
    const { data: mails } = await axios.get(`${API_URL}/dev/mail`, { params: { to: email } });
    await this.session.accounts.signIn(email, mails[0].code);
  }

  purchasePlus() {
    return this.session.entitlements.purchasePlus(this.state.account);
  }

  getPlusStatus() {
    return this.session.entitlements.getStatus();
  }

  waitForSync(expectedFields) {
    return waitForStatus(this.session.syncEngine, expectedFields);
  }

  async listMemberNames() {
    return (await listMembers(this.store.database)).map(member => member.name);
  }

  async readTokens() {
    return JSON.parse(await this.keychain.readSecret());
  }

  /** Relaunches with an access token that the server refuses. */
  async expireAccessToken() {
    const tokens = await this.readTokens();
    this.kill();
    await this.keychain.writeSecret(JSON.stringify({ ...tokens, accessToken: 'expired' }));
    this.requestedUrls = [];
    await this.relaunch();
  }

  /** Returns the HTTP status that the server gives to `tokens`. */
  static async probeTokens({ accessToken }) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const response = await axios.get(`${API_URL}/entitlement`, { headers, validateStatus: null });
    return response.status;
  }
}
