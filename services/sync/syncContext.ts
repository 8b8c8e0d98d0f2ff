import type { LedgerStore } from '../../db/store';
import type { RowSource } from '../../db/syncRows';
import type { RejectedRows } from './rejectedRows';
import type { SyncApi } from './syncApi';
import type { SyncStatus } from './syncStatus';

/** What every phase of a sync works with. */
export interface SyncContext {
  store: LedgerStore;
  api: SyncApi;
  /** Aborted when the engine stops. */
  signal: AbortSignal;
  rejectedRows: RejectedRows;
  updateStatus(changes: Partial<SyncStatus>): void;
}

/** The sync cannot go on with what it has read so far. No code is at fault. */
export class SyncInterruptedError extends Error {
  override name = 'SyncInterruptedError';
}

/**
 * Runs `step` in a transaction, under the ledger's lock. The signal is checked inside the lock,
 * so a reply that arrives after a sign-out or an erase changes nothing.
 */
export function runStorageStep<Result>(
  { store, signal }: SyncContext,
  step: (source: RowSource) => Promise<Result>,
): Promise<Result> {
  return store.runTransaction(transaction => {
    if (signal.aborted) {
      throw new SyncInterruptedError('The sync was stopped');
    }
    return step({ transaction, keyValueStore: store.keyValueStore });
  });
}

/** Versions of different epochs cannot be compared. The next sync adopts the new epoch. */
export function assertSameEpoch(expectedEpoch: string, actualEpoch: string): void {
  if (actualEpoch !== expectedEpoch) {
    throw new SyncInterruptedError(`The epoch changed from ${expectedEpoch} to ${actualEpoch}`);
  }
}

/** Overlaps a request with a storage step. Waits for both even if one fails, so neither outlives the sync. */
export async function awaitBoth<First, Second>(
  first: Promise<First>,
  second: Promise<Second>,
): Promise<[First, Second]> {
  await Promise.allSettled([first, second]);
  return Promise.all([first, second]);
}
