import type { AxiosInstance, AxiosResponse } from 'axios';

import { openLedgerStore, type LedgerStore } from '../../db/store';
import { listAllRowKeys, readSyncedRows } from '../../db/syncRows';
import { entityNames, type EntityRow } from '../../domain/entities/entity';
import type { Schemas, Tokens } from '../../services/api/apiTypes';
import { createAuthorizedClient } from '../../services/api/authorizedClient';
import { getFailureCode } from '../../services/api/requestFailure';
import { TokenStore } from '../../services/api/tokenStore';
import { getSocketUrl } from '../../services/sync/liveSocket';
import { SyncEngine } from '../../services/sync/syncEngine';
import { createFakeKeychain } from '../../test/fakes/createFakeKeychain';
import { createLedgerServices } from '../../test/ledger/testStore';
import { FakeConnectivity } from '../FakeConnectivity';

/** Rows by `entity:id`. */
export type RowsByKey = Map<string, EntityRow>;

/** Every household's phone of the same index generates the same IDs. */
function createIdGenerator(phoneIndex: number): () => string {
  let idCount = 0;
  return () => `00000000-0000-4000-900${phoneIndex}-${String(++idCount).padStart(12, '0')}`;
}

/** The app's real storage, HTTP client and sync engine, and a record of what they saw. */
export class SimulatedPhone {
  readonly store: LedgerStore;
  readonly engine: SyncEngine;
  /** The `updatedAt` of each row's last op that the server acknowledged, by `entity:id`. */
  readonly acknowledgedTimes = new Map<string, number>();
  /** `ok` or the failure code, for each request. */
  readonly requestOutcomes: string[] = [];
  /** Crash reports and sign-outs. */
  readonly errors: unknown[] = [];

  static async create(apiUrl: string, tokens: Tokens, phoneIndex: number): Promise<SimulatedPhone> {
    const services = await createLedgerServices();
    const store = await openLedgerStore({ ...services, generateId: createIdGenerator(phoneIndex) });
    const tokenStore = new TokenStore(createFakeKeychain());
    await tokenStore.writeTokens(tokens);
    return new SimulatedPhone(apiUrl, store, tokenStore);
  }

  private constructor(apiUrl: string, store: LedgerStore, tokenStore: TokenStore) {
    const reportError = (error: unknown): void => {
      this.errors.push(error);
    };
    const httpClient = createAuthorizedClient({
      apiUrl,
      tokenStore,
      onSessionRefused: async refusal => reportError(`Signed out: ${refusal}`),
    });
    this.recordRequests(httpClient);
    this.store = store;
    this.engine = new SyncEngine({
      store,
      httpClient,
      socketUrl: getSocketUrl(apiUrl),
      getAccessToken: async () => (await tokenStore.readTokens())?.accessToken ?? '',
      connectivity: new FakeConnectivity(),
      crashReporter: { reportError },
    });
  }

  isBackedUp(): boolean {
    const { phase, pendingCount, rejectedCount } = this.engine.getStatus();
    return phase === 'backedUp' && pendingCount + rejectedCount === 0;
  }

  /** Includes deleted rows. */
  readRows(): Promise<RowsByKey> {
    return this.store.runTransaction(async transaction => {
      const source = { transaction, keyValueStore: this.store.keyValueStore };
      const ids = (await listAllRowKeys(source)).map(key => key.id);
      const rows: RowsByKey = new Map();
      for (const entity of entityNames) {
        for (const row of await readSyncedRows(source, entity, ids)) {
          rows.set(`${entity}:${row.id}`, row);
        }
      }
      return rows;
    });
  }

  private recordRequests(httpClient: AxiosInstance): void {
    httpClient.interceptors.response.use(
      response => {
        this.requestOutcomes.push('ok');
        if (response.config.url === '/sync/push') {
          this.recordAcknowledgement(response);
        }
        return response;
      },
      (error: unknown) => {
        this.requestOutcomes.push(getFailureCode(error) ?? 'not_a_request_error');
        throw error;
      },
    );
  }

  private recordAcknowledgement({ config }: AxiosResponse): void {
    const { ops } = JSON.parse(config.data) as Schemas['PushRequest'];
    for (const { entity, id, updatedAt } of ops) {
      this.acknowledgedTimes.set(`${entity}:${id}`, Date.parse(updatedAt));
    }
  }
}
