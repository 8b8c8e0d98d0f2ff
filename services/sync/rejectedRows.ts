import { toStorageKey, type RowKey } from '../../db/syncQueue';
import type { CrashReporter } from '../crashReporter';
import type { SyncStatus } from './syncStatus';

/**
 * The row versions that the server refused as invalid. Their keys stay in the queue. This lives
 * in memory, so each launch tries them once more, and a fix on the server reaches every phone.
 */
export class RejectedRows {
  private readonly crashReporter: CrashReporter;
  private readonly updateTimes = new Map<string, number>();

  constructor(crashReporter: CrashReporter) {
    this.crashReporter = crashReporter;
  }

  addRow(key: RowKey, updatedAt: number, message: string): void {
    this.updateTimes.set(toStorageKey(key), updatedAt);
    // The app's limits equal the server's, so a rejection is a defect in one of them.
    this.crashReporter.reportError(new Error(`The server rejected an op: ${message}`));
  }

  removeRow(key: RowKey): void {
    this.updateTimes.delete(toStorageKey(key));
  }

  hasRow(key: RowKey, updatedAt: number): boolean {
    return this.updateTimes.get(toStorageKey(key)) === updatedAt;
  }

  countKeys(queuedKeys: RowKey[]): Pick<SyncStatus, 'pendingCount' | 'rejectedCount'> {
    const rejectedCount = queuedKeys.filter(key => this.updateTimes.has(toStorageKey(key))).length;
    return { pendingCount: queuedKeys.length - rejectedCount, rejectedCount };
  }
}
