import type { AxiosInstance } from 'axios';

import type { LedgerStore } from '../../db/store';
import { createAuthorizedClient } from '../api/authorizedClient';
import { createHttpClient } from '../api/httpClient';
import { getFailureCode } from '../api/requestFailure';
import { TokenStore } from '../api/tokenStore';
import type { Services } from '../services';
import { getSocketUrl } from '../sync/liveSocket';
import { SyncEngine } from '../sync/syncEngine';
import type { MergeChoice } from '../sync/syncStatus';
import { AccountManager } from './accountManager';
import { EntitlementManager } from './entitlementManager';
import { SessionStore } from './sessionStore';

export type SessionServices = Pick<
  Services,
  'apiUrl' | 'billing' | 'connectivity' | 'crashReporter' | 'fileSharing' | 'keychain'
>;

/** Connects the account, its entitlement and sync: sync runs exactly while the account has Plus. */
export class Session {
  readonly store: SessionStore;
  readonly httpClient: AxiosInstance;
  readonly accounts: AccountManager;
  readonly entitlements: EntitlementManager;
  readonly syncEngine: SyncEngine;
  private readonly services: SessionServices;
  private readonly tokenStore: TokenStore;

  constructor(ledgerStore: LedgerStore, services: SessionServices) {
    const { apiUrl, billing, connectivity, crashReporter, fileSharing, keychain } = services;
    const sessionStore = new SessionStore(ledgerStore.keyValueStore);
    const tokenStore = new TokenStore(keychain);
    const httpClient = createAuthorizedClient({
      apiUrl,
      tokenStore,
      onSessionRefused: refusal => this.accounts.endSession(refusal),
    });

    this.services = services;
    this.store = sessionStore;
    this.tokenStore = tokenStore;
    this.httpClient = httpClient;
    this.syncEngine = new SyncEngine({
      store: ledgerStore,
      httpClient,
      socketUrl: getSocketUrl(apiUrl),
      getAccessToken: async () => (await tokenStore.readTokens())?.accessToken ?? '',
      connectivity,
      crashReporter,
    });
    this.entitlements = new EntitlementManager({
      sessionStore,
      httpClient,
      billing,
      getNow: ledgerStore.getNow,
    });
    this.accounts = new AccountManager({
      ledgerStore,
      sessionStore,
      tokenStore,
      httpClient,
      fileSharing,
      publicClient: createHttpClient(apiUrl),
      syncEngine: this.syncEngine,
      reportUnexpectedError: this.reportUnexpectedError,
    });
  }

  /** Reads local storage only, so the first screen never waits for the network. */
  async loadState(): Promise<void> {
    await this.store.loadState();
    const { account, pendingErase } = this.store.getState();
    if (pendingErase === 'ledger') {
      await this.accounts.finishErase();
    } else if (!account) {
      // On iOS the keychain outlives a reinstall, which the stored account does not.
      this.tokenStore.deleteTokens().catch(this.reportUnexpectedError);
    }
  }

  /** Starts the network work. Returns the function that stops it. */
  start(): () => void {
    let wasOnline = true;
    const unsubscribeFunctions = [
      this.store.subscribe(() => this.updateSyncEngine()),
      this.syncEngine.subscribe(() => this.handleSyncStatus().catch(this.reportUnexpectedError)),
      this.services.connectivity.subscribe(isOnline => {
        if (isOnline && !wasOnline) {
          this.refreshEntitlement();
        }
        wasOnline = isOnline;
      }),
    ];

    this.updateSyncEngine();
    if (this.store.getState().pendingErase === 'account') {
      this.accounts.resumeDeletion().catch(this.reportUnexpectedError);
    } else {
      this.refreshEntitlement();
    }

    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      this.syncEngine.stop();
    };
  }

  handleForeground(): void {
    this.refreshEntitlement();
    if (this.shouldSync()) {
      void this.syncEngine.syncNow();
    }
  }

  /** `useBackup` empties the ledger, so the restore screen covers the app until it has refilled. */
  async resolveMerge(choice: MergeChoice): Promise<void> {
    await this.store.updateState(() => ({ isRestorePending: choice === 'useBackup' }));
    await this.syncEngine.resolveMerge(choice);
  }

  private refreshEntitlement(): void {
    this.entitlements.refreshEntitlement().catch(this.reportUnexpectedError);
  }

  private shouldSync(): boolean {
    return this.entitlements.getStatus() === 'active' && !this.store.getState().pendingErase;
  }

  private updateSyncEngine(): void {
    if (this.shouldSync()) {
      this.syncEngine.start();
    } else {
      this.syncEngine.stop();
    }
  }

  private async handleSyncStatus(): Promise<void> {
    const { phase } = this.syncEngine.getStatus();
    if (phase === 'paused') {
      await this.entitlements.expireEntitlement();
    } else if (phase === 'backedUp' && this.store.getState().isRestorePending) {
      await this.store.updateState(() => ({ isRestorePending: false }));
    }
  }

  /** A failed request is normal on a phone, so only other errors are reported. */
  reportUnexpectedError = (error: unknown): undefined => {
    if (getFailureCode(error) === null) {
      this.services.crashReporter.reportError(error);
    }
  };
}
