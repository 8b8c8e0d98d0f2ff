import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

import type { LedgerStore } from '../../db/store';
import { getFailureCode } from '../api/requestFailure';
import type { Connectivity } from '../connectivity';
import type { CrashReporter } from '../crashReporter';
import { Backoff } from './backoff';
import { applyMergeChoice } from './link';
import { LiveSocket, type VersionSignal } from './liveSocket';
import type { RejectedRows } from './rejectedRows';
import { runSync } from './runSync';
import { createSyncApi, type ServerState } from './syncApi';
import { SyncInterruptedError, type SyncContext } from './syncContext';
import type { MergeChoice, SyncStatus } from './syncStatus';
import type { SyncStatusStore } from './syncStatusStore';

export interface SyncOptions {
  store: LedgerStore;
  /** Sends the access token, and refreshes it on a 401. */
  httpClient: AxiosInstance;
  socketUrl: string;
  /** Called right after a successful request, so the current token is valid. */
  getAccessToken: () => Promise<string>;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
}

/** Decides when to sync, one sync at a time. An instance lives from one start to the next stop. */
export class SyncScheduler {
  private readonly options: SyncOptions;
  private readonly statusStore: SyncStatusStore;
  private readonly context: SyncContext;
  private readonly socket: LiveSocket;
  private readonly abortController = new AbortController();
  private readonly backoff = new Backoff();
  private readonly lock = new Mutex();
  private unsubscribeFunctions: (() => void)[] = [];
  private nextSync: Promise<void> | null = null;
  private serverState: ServerState | null = null;
  private isOnline = true;

  constructor(options: SyncOptions, statusStore: SyncStatusStore, rejectedRows: RejectedRows) {
    const { signal } = this.abortController;
    this.options = options;
    this.statusStore = statusStore;
    this.context = {
      store: options.store,
      api: createSyncApi(options.httpClient, signal),
      signal,
      rejectedRows,
      updateStatus: changes => this.updateStatus(changes),
    };
    this.socket = new LiveSocket({
      url: options.socketUrl,
      onSignal: versionSignal => this.handleSignal(versionSignal),
      // A sync refreshes an expired token, or finds out why the server closed the socket.
      onReconnectDue: () => this.syncUnlessPaused(),
    });
  }

  start(): void {
    this.unsubscribeFunctions = [
      this.options.store.subscribeToChanges(origin => {
        if (origin === 'local') {
          this.syncUnlessPaused();
        }
      }),
      this.options.connectivity.subscribe(isOnline => this.handleConnectivity(isOnline)),
    ];
    this.updateStatus({ phase: this.isOnline ? 'syncing' : 'offline' });
    void this.requestSync();
  }

  stop(): void {
    this.abortController.abort();
    this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    this.backoff.reset();
    this.socket.close();
  }

  /** Resolves after a sync that began after this call. Calls made during a sync share the next. */
  requestSync(): Promise<void> {
    this.nextSync ??= this.lock.runExclusive(() => {
      this.nextSync = null;
      return this.attemptSync();
    });
    return this.nextSync;
  }

  async resolveMerge(choice: MergeChoice): Promise<void> {
    await this.lock.runExclusive(async () => {
      if (this.serverState && this.statusStore.getStatus().mergeQuestion) {
        await applyMergeChoice(this.context, this.serverState, choice);
        this.updateStatus({ phase: 'syncing', mergeQuestion: null });
      }
    });
    await this.requestSync();
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    if (!this.context.signal.aborted) {
      this.statusStore.updateStatus(changes);
    }
  }

  private isPaused(): boolean {
    return this.statusStore.getStatus().phase === 'paused';
  }

  private syncUnlessPaused(): void {
    if (!this.isPaused()) {
      void this.requestSync();
    }
  }

  private handleConnectivity(isOnline: boolean): void {
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline;
      this.socket.close();
      this.syncUnlessPaused();
    }
  }

  /** The phone's own push is signalled too, so the versions are compared once its sync has ended. */
  private async handleSignal({ epoch, version }: VersionSignal): Promise<void> {
    await this.lock.waitForUnlock();
    if (epoch !== this.serverState?.epoch || version > this.serverState.version) {
      this.syncUnlessPaused();
    }
  }

  private async attemptSync(): Promise<void> {
    if (this.context.signal.aborted || this.statusStore.getStatus().mergeQuestion) {
      return;
    }
    if (!this.isPaused()) {
      this.updateStatus({ phase: this.isOnline ? 'syncing' : 'offline' });
    }
    try {
      if (this.isOnline) {
        await this.syncAndListen();
      }
    } catch (error) {
      this.handleFailure(error);
    }
  }

  private async syncAndListen(): Promise<void> {
    const { serverState, mergeQuestion } = await runSync(this.context);
    await this.statusStore.reloadStoredFields();
    const accessToken = await this.options.getAccessToken();
    this.serverState = serverState;
    this.backoff.reset();
    if (this.isOnline && !this.context.signal.aborted) {
      this.socket.open(accessToken);
    }
    this.updateStatus({ phase: mergeQuestion ? 'needsMergeChoice' : 'backedUp', mergeQuestion });
  }

  private handleFailure(error: unknown): void {
    if (this.context.signal.aborted) {
      return;
    }
    const failureCode = getFailureCode(error);
    if (failureCode === 'plus_required') {
      this.socket.close();
      this.updateStatus({ phase: 'paused' });
      return;
    }
    if (failureCode === null && !(error instanceof SyncInterruptedError)) {
      this.options.crashReporter.reportError(error);
    }
    this.backoff.scheduleRetry(() => this.syncUnlessPaused());
    this.updateStatus({ phase: this.isOnline ? 'failed' : 'offline' });
  }
}
