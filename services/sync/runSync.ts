import { linkLedger } from './link';
import { pullChangedRows } from './pull';
import { pushQueuedRows } from './push';
import type { ServerState } from './syncApi';
import { assertSameEpoch, type SyncContext } from './syncContext';
import type { MergeQuestion } from './syncStatus';

export interface SyncResult {
  serverState: ServerState;
  /** If set, nothing was pushed or pulled. */
  mergeQuestion: MergeQuestion | null;
}

/** One complete sync. It can fail or be killed at any point, and the next one finishes the work. */
export async function runSync(context: SyncContext): Promise<SyncResult> {
  let serverState = await context.api.getState();
  context.updateStatus({ phase: 'syncing' });
  const { epoch } = serverState;

  const mergeQuestion = await linkLedger(context, serverState);
  if (mergeQuestion) {
    return { serverState, mergeQuestion };
  }
  if (await pushQueuedRows(context, epoch)) {
    // An op may have lost to a row that another phone pushed in the meantime.
    serverState = await context.api.getState();
    assertSameEpoch(epoch, serverState.epoch);
  }
  await pullChangedRows(context, serverState);
  return { serverState, mergeQuestion: null };
}
