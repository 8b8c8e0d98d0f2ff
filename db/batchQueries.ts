import { and, desc, eq, gt, isNull } from 'drizzle-orm';

import type { TimeRange } from '../domain/days';
import type { StoredBatch } from '../domain/entities/batch';
import { requireRow } from '../domain/ledger/ledgerRules';
import { isInTimeRange } from './conditions';
import { batches } from './schema';
import type { Database } from './store';

export const isCookedBatch = and(eq(batches.batchType, 'cooked'), isNull(batches.deletedAt));

export function findBatchIncludingDeleted(
  database: Database,
  batchId: string,
): Promise<StoredBatch | undefined> {
  return database.select().from(batches).where(eq(batches.id, batchId)).get();
}

/** Returns null if the batch is deleted or has not arrived. */
export async function findBatch(database: Database, batchId: string): Promise<StoredBatch | null> {
  const batch = await findBatchIncludingDeleted(database, batchId);
  return batch?.deletedAt === null ? batch : null;
}

export async function requireBatch(database: Database, batchId: string): Promise<StoredBatch> {
  return requireRow(await findBatch(database, batchId));
}

/** Lists the batches that can be served, newest first. */
export function listOpenBatches(database: Database): Promise<StoredBatch[]> {
  return database
    .select()
    .from(batches)
    .where(and(isCookedBatch, eq(batches.status, 'open'), gt(batches.remainingKatoris, 0)))
    .orderBy(desc(batches.cookedAt));
}

/** Lists the batches cooked in `range`, newest first. */
export function listCookedBatches(database: Database, range: TimeRange): Promise<StoredBatch[]> {
  return database
    .select()
    .from(batches)
    .where(and(isCookedBatch, isInTimeRange(batches.cookedAt, range)))
    .orderBy(desc(batches.cookedAt));
}
