import { unlinkLedger } from './link';
import { RejectedRows } from './rejectedRows';
import { SyncScheduler, type SyncOptions } from './syncScheduler';
import type { MergeChoice, SyncStatus } from './syncStatus';
import { SyncStatusStore } from './syncStatusStore';

/** Keeps one ledger in step with the account's backup. docs/sync.md describes the protocol. */
export class SyncEngine {
  private readonly options: SyncOptions;
  private readonly rejectedRows: RejectedRows;
  private readonly statusStore: SyncStatusStore;
  private scheduler: SyncScheduler | null = null;

  constructor(options: SyncOptions) {
    this.options = options;
    this.rejectedRows = new RejectedRows(options.crashReporter);
    this.statusStore = new SyncStatusStore(options.store, this.rejectedRows);

    // The counts stay current while stopped, because a sign-out warns about them.
    const reloadStatus = (): void => {
      this.statusStore
        .reloadStoredFields()
        .catch((error: unknown) => options.crashReporter.reportError(error));
    };
    options.store.subscribeToChanges(reloadStatus);
    reloadStatus();
  }

  getStatus = (): SyncStatus => this.statusStore.getStatus();

  subscribe = (listener: () => void): (() => void) => this.statusStore.subscribe(listener);

  /** Syncs now, then after each write, reconnect and signal. Does nothing if already started. */
  start(): void {
    if (!this.scheduler) {
      this.scheduler = new SyncScheduler(this.options, this.statusStore, this.rejectedRows);
      this.scheduler.start();
    }
  }

  /** Aborts the running sync and drops its replies. It does not wait, so an interceptor can call it. */
  stop(): void {
    this.scheduler?.stop();
    this.scheduler = null;
    this.statusStore.updateStatus({ phase: 'stopped', restoreProgress: null, mergeQuestion: null });
  }

  /** Never rejects: the outcome is in the status. Does nothing while stopped. */
  async syncNow(): Promise<void> {
    await this.scheduler?.requestSync();
  }

  /** Answers `mergeQuestion`, then syncs. If storing the answer fails, the question stays open. */
  async resolveMerge(choice: MergeChoice): Promise<void> {
    await this.scheduler?.resolveMerge(choice);
  }

  /** Stops, and keeps the ledger on the phone as a guest's. */
  async detachLedger(): Promise<void> {
    this.stop();
    await unlinkLedger(this.options.store);
    await this.statusStore.reloadStoredFields();
  }
}
