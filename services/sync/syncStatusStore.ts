import type { LedgerStore } from '../../db/store';
import { listQueuedKeys } from '../../db/syncQueue';
import { findSyncLink } from '../../db/syncState';
import { createListenerSet } from '../listenerSet';
import type { RejectedRows } from './rejectedRows';
import { INITIAL_SYNC_STATUS, type SyncStatus } from './syncStatus';

/** Holds the status as an immutable snapshot, and notifies listeners when a field changes. */
export class SyncStatusStore {
  private readonly store: LedgerStore;
  private readonly rejectedRows: RejectedRows;
  private readonly listeners = createListenerSet();
  private status = INITIAL_SYNC_STATUS;

  constructor(store: LedgerStore, rejectedRows: RejectedRows) {
    this.store = store;
    this.rejectedRows = rejectedRows;
  }

  getStatus(): SyncStatus {
    return this.status;
  }

  subscribe(listener: () => void): () => void {
    return this.listeners.subscribe(listener);
  }

  updateStatus(changes: Partial<SyncStatus>): void {
    const fields = Object.keys(changes) as (keyof SyncStatus)[];
    if (fields.some(field => changes[field] !== this.status[field])) {
      this.status = { ...this.status, ...changes };
      this.listeners.notify();
    }
  }

  /** Updates the fields that come from storage. The lock keeps two reloads in order. */
  reloadStoredFields(): Promise<void> {
    return this.store.runTransaction(async transaction => {
      const link = await findSyncLink(transaction);
      const queuedKeys = link?.epoch ? await listQueuedKeys(this.store.keyValueStore) : [];
      this.updateStatus({
        ...this.rejectedRows.countKeys(queuedKeys),
        lastSyncedAt: link?.lastPulledAt ?? null,
      });
    });
  }
}
