import type { Schemas } from '../api/apiTypes';

export type SyncPhase =
  | 'stopped'
  | 'syncing'
  | 'restoring'
  | 'backedUp'
  | 'offline'
  /** The server refused the plan. Only `syncNow` tries again. */
  | 'paused'
  | 'failed'
  | 'needsMergeChoice';

export type MergeChoice = 'combine' | 'useBackup';

export interface MergeQuestion {
  backup: Pick<Schemas['BackupSummary'], 'batchCount' | 'servingCount' | 'memberCount'>;
  /** If true, the question is only asked because the ledger came from another account. */
  isBackupEmpty: boolean;
}

export interface RestoreProgress {
  restoredRowCount: number;
  totalRowCount: number;
}

export interface SyncStatus {
  phase: SyncPhase;
  /** Rows that wait for a push. */
  pendingCount: number;
  /** Rows that the server refused as invalid. They stay on the phone. */
  rejectedCount: number;
  lastSyncedAt: number | null;
  /** Stays set while a restore is interrupted. */
  restoreProgress: RestoreProgress | null;
  mergeQuestion: MergeQuestion | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  phase: 'stopped',
  pendingCount: 0,
  rejectedCount: 0,
  lastSyncedAt: null,
  restoreProgress: null,
  mergeQuestion: null,
};
