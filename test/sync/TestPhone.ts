import axios, { AxiosError } from 'axios';

import { openLedgerStore } from '../../db/store';
import { listQueuedKeys } from '../../db/syncQueue';
import { listAllRowKeys, readSyncedRows } from '../../db/syncRows';
import { entityNames } from '../../domain/entities/entity';
import { createAuthorizedClient } from '../../services/api/authorizedClient';
import { TokenStore } from '../../services/api/tokenStore';
import { applyMergeChoice } from '../../services/sync/link';
import { RejectedRows } from '../../services/sync/rejectedRows';
import { runSync } from '../../services/sync/runSync';
import { createSyncApi } from '../../services/sync/syncApi';
import { createFakeKeychain } from '../fakes/createFakeKeychain';
import { TEST_NOW } from '../ledger/testStore';
import { isKilledError, KillableStorage } from './KillableStorage';
import { API_URL, sortById } from './TestAccount';

const sendOverHttp = axios.getAdapter('http');

export const createNetworkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);

/** The app's real storage and sync code, with a clock, a network and a process that tests control. */
export class TestPhone {
  now = TEST_NOW;
  /** The axios config of every request, including lost ones. */
  requests = [];
  reportedErrors = [];
  sessionRefusals = [];
  statusChanges = [];
  tokenStore = new TokenStore(createFakeKeychain());
  crashReporter = { reportError: error => this.reportedErrors.push(error) };

  static async create(account) {
    const phone = new TestPhone();
    phone.storage = await KillableStorage.create();
    await phone.signIn(account);
    await phone.relaunch();
    return phone;
  }

  signIn(account) {
    return this.tokenStore.writeTokens(account.session);
  }

  /** Starts a new process on the same storage, with a working network. */
  async relaunch() {
    this.store = await openLedgerStore(this.storage.launch(), () => this.now);
    this.interceptRequest = (_request, send) => send();
    this.httpClient = createAuthorizedClient({
      apiUrl: API_URL,
      tokenStore: this.tokenStore,
      onSessionRefused: async refusal => this.sessionRefusals.push(refusal),
    });
    this.httpClient.defaults.adapter = request => {
      this.requests.push(request);
      return this.interceptRequest(request, () => sendOverHttp(request));
    };
    const { signal } = new AbortController();
    this.context = {
      store: this.store,
      api: createSyncApi(this.httpClient, signal),
      signal,
      rejectedRows: new RejectedRows(this.crashReporter),
      updateStatus: changes => this.statusChanges.push(changes),
    };
  }

  /** Passes the next request for `url` to `handler(send, request)`. */
  interceptOnce(url, handler) {
    const previousInterceptor = this.interceptRequest;
    this.interceptRequest = (request, send) => {
      if (request.url !== url) {
        return previousInterceptor(request, send);
      }
      this.interceptRequest = previousInterceptor;
      return handler(send, request);
    };
  }

  listRequests(url) {
    return this.requests.filter(request => request.url === url);
  }

  /** Runs one sync, without the engine's timers. Returns the merge question if it stays open. */
  async sync(mergeChoice) {
    const { serverState, mergeQuestion } = await runSync(this.context);
    if (!mergeQuestion || !mergeChoice) {
      return mergeQuestion;
    }
    await applyMergeChoice(this.context, serverState, mergeChoice);
    return this.sync(mergeChoice);
  }

  /** Kills `task` after `stepCount` storage calls and relaunches. Returns whether it was killed. */
  async runWithKill(stepCount, task) {
    this.storage.killAfter(stepCount);
    try {
      await task();
      return false;
    } catch (error) {
      if (!isKilledError(error)) {
        throw error;
      }
      return true;
    } finally {
      await this.relaunch();
    }
  }

  /** Returns the stored rows by entity, including deleted ones, sorted by ID. */
  readRows() {
    return this.store.runTransaction(async transaction => {
      const source = { transaction, keyValueStore: this.store.keyValueStore };
      const keys = await listAllRowKeys(source);
      const rowsByEntity = {};
      for (const entity of entityNames) {
        const ids = keys.filter(key => key.entity === entity).map(key => key.id);
        rowsByEntity[entity] = sortById(await readSyncedRows(source, entity, ids));
      }
      return rowsByEntity;
    });
  }

  listQueuedKeys() {
    return listQueuedKeys(this.store.keyValueStore);
  }
}
