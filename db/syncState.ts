import { eq, gte, sql } from 'drizzle-orm';

import { entityNames, type EntityName } from '../domain/entities/entity';
import { syncStates } from './schema';
import type { Database } from './store';

export type EntitySyncState = typeof syncStates.$inferSelect;

export interface SyncAccount {
  userId: string;
  epoch: string;
}

export function listSyncStates(database: Database): Promise<EntitySyncState[]> {
  return database.select().from(syncStates);
}

/** Returns the account that the ledger is linked to or, with a null `epoch`, was last linked to. */
export function findSyncLink(
  database: Database,
): Promise<Pick<EntitySyncState, 'userId' | 'epoch' | 'lastPulledAt'> | undefined> {
  return database.select().from(syncStates).limit(1).get();
}

/** Returns null unless the ledger is linked to an account. */
export async function getSyncEpoch(database: Database): Promise<string | null> {
  return (await findSyncLink(database))?.epoch ?? null;
}

export async function resetSyncStates(
  transaction: Database,
  { userId, epoch }: SyncAccount,
): Promise<void> {
  await transaction.delete(syncStates);
  await transaction
    .insert(syncStates)
    .values(entityNames.map(entity => ({ entity, userId, epoch, cursor: 0, pulledRowCount: 0 })));
}

export async function clearSyncEpoch(database: Database): Promise<void> {
  await database.update(syncStates).set({ epoch: null, lastPulledAt: null });
}

export async function recordPulledPage(
  transaction: Database,
  entity: EntityName,
  { cursor, rowCount }: { cursor: number; rowCount: number },
): Promise<void> {
  await transaction
    .update(syncStates)
    .set({ cursor, pulledRowCount: sql`${syncStates.pulledRowCount} + ${rowCount}` })
    .where(eq(syncStates.entity, entity));
}

/** Records that the phone holds every row up to `version`, of every entity. */
export async function recordCompletedPull(
  transaction: Database,
  version: number,
  now: number,
): Promise<void> {
  await transaction
    .update(syncStates)
    .set({ cursor: sql`max(${syncStates.cursor}, ${version})`, lastPulledAt: now });
}

/** Moves up-to-date cursors past this phone's own push, so that its rows are not pulled back. */
export async function skipPushedVersions(
  transaction: Database,
  { previousVersion, version }: { previousVersion: number; version: number },
): Promise<void> {
  await transaction
    .update(syncStates)
    .set({ cursor: version })
    .where(gte(syncStates.cursor, previousVersion));
}
