import {
  and,
  type Column,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { StoredBatch } from '../domain/entities/batch';
import { normalizeText } from '../domain/text';
import { isCookedBatch } from './batchQueries';
import { batches, dishes } from './schema';
import type { Database } from './store';

/** A household cooks about six dishes a day, so this reaches back to yesterday's. */
const SUGGESTED_DISH_COUNT = 10;

/** Bounds the SQL expression for pasted text. No dish needs more words to be found. */
const MAX_QUERY_WORDS = 30;

/** Matches the dish keys that contain every word of `query`. */
export function hasDishWords(dishKey: Column, query: string): SQL | undefined {
  const words = normalizeText(query).split(' ').slice(0, MAX_QUERY_WORDS);
  return and(...words.map(word => sql`instr(${dishKey}, ${word}) > 0`));
}

/** Updates the dishes of `savedBatches`, and those that they belonged to before a rename. */
export async function refreshDishes(
  transaction: Database,
  savedBatches: Pick<StoredBatch, 'id' | 'dishKey'>[],
): Promise<void> {
  const batchIds = savedBatches.map(batch => batch.id);
  const dishKeys = [...new Set(savedBatches.map(batch => batch.dishKey))];
  const selectLatest = (column: typeof batches.id | typeof batches.cookedAt): SQL =>
    sql`${transaction
      .select({ column })
      .from(batches)
      .where(and(eq(batches.dishKey, dishes.dishKey), isCookedBatch))
      .orderBy(desc(batches.cookedAt))
      .limit(1)}`;

  await transaction
    .insert(dishes)
    .values(dishKeys.map(dishKey => ({ dishKey })))
    .onConflictDoNothing();
  await transaction
    .update(dishes)
    .set({ latestBatchId: selectLatest(batches.id), lastCookedAt: selectLatest(batches.cookedAt) })
    .where(or(inArray(dishes.dishKey, dishKeys), inArray(dishes.latestBatchId, batchIds)));
}

/** Lists the latest cooked batch of the most recent dishes that match `typedName`, newest first. */
export function listLatestBatches(database: Database, typedName: string): Promise<StoredBatch[]> {
  return database
    .select(getTableColumns(batches))
    .from(dishes)
    .innerJoin(batches, eq(batches.id, dishes.latestBatchId))
    .where(and(isNotNull(dishes.lastCookedAt), hasDishWords(dishes.dishKey, typedName)))
    .orderBy(desc(dishes.lastCookedAt))
    .limit(SUGGESTED_DISH_COUNT);
}
