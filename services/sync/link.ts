import { deleteLedgerData } from '../../db/eraseLedger';
import type { LedgerStore } from '../../db/store';
import {
  dequeueKeys,
  enqueueKeys,
  hasQueueMarker,
  listQueuedKeys,
  storeQueueMarker,
} from '../../db/syncQueue';
import { hasUserRows, listAllRowKeys, type RowSource } from '../../db/syncRows';
import {
  clearSyncEpoch,
  findSyncLink,
  getSyncEpoch,
  resetSyncStates,
  type SyncAccount,
} from '../../db/syncState';
import { runStorageStep, type SyncContext } from './syncContext';
import type { MergeChoice, MergeQuestion } from './syncStatus';

/** The epoch commits last, so a kill repeats the whole step and no row is left unqueued. */
async function storeLink(
  source: RowSource,
  account: SyncAccount,
  choice: MergeChoice,
): Promise<void> {
  if (choice === 'useBackup') {
    await deleteLedgerData(source.transaction, source.keyValueStore);
  } else {
    await enqueueKeys(source.keyValueStore, await listAllRowKeys(source));
  }
  await storeQueueMarker(source.keyValueStore);
  await resetSyncStates(source.transaction, account);
}

export async function applyMergeChoice(
  context: SyncContext,
  account: SyncAccount,
  choice: MergeChoice,
): Promise<void> {
  await runStorageStep(context, source => storeLink(source, account, choice));
  context.store.notifyChange('remote');
}

/** An iCloud backup holds SQLite but not AsyncStorage, so it lacks the queue and the settings. */
async function recoverLostQueue(context: SyncContext, account: SyncAccount): Promise<void> {
  if (!(await hasQueueMarker(context.store.keyValueStore))) {
    // The cursors commit before the marker is stored, so a kill cannot skip the settings' pull.
    await runStorageStep(context, ({ transaction }) => resetSyncStates(transaction, account));
    await applyMergeChoice(context, account, 'combine');
  }
}

/** Links the ledger to `account`, or returns the question that the user must answer first. */
export async function linkLedger(
  context: SyncContext,
  account: SyncAccount,
): Promise<MergeQuestion | null> {
  const link = await findSyncLink(context.store.database);
  if (link?.epoch === account.epoch) {
    await recoverLostQueue(context, account);
    return null;
  }
  if (link?.epoch && link.userId === account.userId) {
    // The server's database was restored, and may lack rows that it had acknowledged.
    await applyMergeChoice(context, account, 'combine');
    return null;
  }

  // An interrupted `useBackup` can empty the queue, so the previous account must not rely on it.
  await runStorageStep(context, ({ transaction }) => clearSyncEpoch(transaction));
  const { rowCount, ...backup } = await context.api.getSummary();
  const isBackupEmpty = rowCount === 0;
  const isFromAnotherAccount = link !== undefined && link.userId !== account.userId;

  // One step checks and links, so a row saved in between is never erased unasked.
  const question = await runStorageStep(context, async source => {
    if ((!isBackupEmpty || isFromAnotherAccount) && (await hasUserRows(source))) {
      return { backup, isBackupEmpty };
    }
    await storeLink(source, account, isBackupEmpty ? 'combine' : 'useBackup');
    return null;
  });
  context.store.notifyChange('remote');
  return question;
}

/** Keeps every row. The epoch goes first: a kill must not leave a linked ledger without its queue. */
export async function unlinkLedger(store: LedgerStore): Promise<void> {
  await clearSyncEpoch(store.database);
  await store.runTransaction(async transaction => {
    if ((await getSyncEpoch(transaction)) === null) {
      await dequeueKeys(store.keyValueStore, await listQueuedKeys(store.keyValueStore));
    }
  });
}
