import { saveRows } from '../../db/saveRows';
import { readUpdateTimes } from '../../db/syncRows';
import {
  listSyncStates,
  recordCompletedPull,
  recordPulledPage,
  type EntitySyncState,
} from '../../db/syncState';
import { sumBy } from '../../domain/collections';
import type { EntityName } from '../../domain/entities/entity';
import type { Schemas } from '../api/apiTypes';
import type { ServerState } from './syncApi';
import { assertSameEpoch, awaitBoth, runStorageStep, type SyncContext } from './syncContext';
import { parsePulledRow } from './wireFormat';

/** Batches come last. Before its servings arrive, a finished batch would be listed as open. */
const PULL_ORDER: Record<EntityName, number> = {
  settings: 0,
  member: 1,
  reminder: 2,
  ingredient: 3,
  serving: 4,
  batch: 5,
};

/** On a tie the pulled row wins, as it did on the server, so every phone ends with the same one. */
async function applyPage(
  context: SyncContext,
  entity: EntityName,
  page: Schemas['PullResponse'],
): Promise<void> {
  const rows = page.rows.map(parsePulledRow);
  await runStorageStep(context, async source => {
    const ids = rows.map(row => row.id);
    const localTimes = await readUpdateTimes(source, entity, ids);
    const winningRows = rows.filter(row => row.updatedAt >= (localTimes.get(row.id) ?? 0));
    await saveRows(source.transaction, source.keyValueStore, { [entity]: winningRows });
    const progress = { cursor: page.cursor, rowCount: rows.length };
    await recordPulledPage(source.transaction, entity, progress);
  });
  context.store.notifyChange('remote');
}

/** The next page downloads while the previous one is stored. */
async function pullEntity(
  context: SyncContext,
  epoch: string,
  { entity, cursor }: EntitySyncState,
  onPageApplied: (rowCount: number) => void,
): Promise<void> {
  let page = await context.api.pullPage(entity, cursor);
  const storePage = async (currentPage: Schemas['PullResponse']): Promise<void> => {
    assertSameEpoch(epoch, currentPage.epoch);
    await applyPage(context, entity, currentPage);
    onPageApplied(currentPage.rows.length);
  };
  while (page.hasMore) {
    [page] = await awaitBoth(context.api.pullPage(entity, page.cursor), storePage(page));
  }
  await storePage(page);
}

/** Returns the function that counts restored rows. It resumes from the stored count. */
async function startRestoreProgress(
  context: SyncContext,
  syncStates: EntitySyncState[],
): Promise<(rowCount: number) => void> {
  const { rowCount: totalRowCount } = await context.api.getSummary();
  let restoredRowCount = 0;
  const addRestoredRows = (rowCount: number): void => {
    // A row that changes during the restore is pulled twice.
    restoredRowCount = Math.min(restoredRowCount + rowCount, totalRowCount);
    context.updateStatus({
      phase: 'restoring',
      restoreProgress: { restoredRowCount, totalRowCount },
    });
  };
  addRestoredRows(sumBy(syncStates, state => state.pulledRowCount));
  return addRestoredRows;
}

/** Pulls every entity for which `serverState` has a version beyond the phone's cursor. */
export async function pullChangedRows(
  context: SyncContext,
  { epoch, version, latestVersions }: ServerState,
): Promise<void> {
  const syncStates = await listSyncStates(context.store.database);
  const staleStates = syncStates
    .filter(({ entity, cursor }) => (latestVersions[entity] ?? 0) > cursor)
    .sort((first, second) => PULL_ORDER[first.entity] - PULL_ORDER[second.entity]);
  const isRestore = staleStates.some(state => state.lastPulledAt === null);
  const onPageApplied = isRestore ? await startRestoreProgress(context, syncStates) : () => {};

  for (const state of staleStates) {
    await pullEntity(context, epoch, state, onPageApplied);
  }
  const now = context.store.getNow();
  await runStorageStep(context, source => recordCompletedPull(source.transaction, version, now));
  context.updateStatus({ restoreProgress: null });
}
