import { and, desc, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import type { TimeRange } from '../domain/days';
import type { ServingWithDish } from '../domain/entities/serving';
import { isCookedBatch } from './batchQueries';
import { isInTimeRange } from './conditions';
import { batches, servings } from './schema';
import type { Database } from './store';

/** A join on this leaves out servings whose batch is deleted or has not arrived. */
export const isBatchOfServing = and(eq(batches.id, servings.batchId), isNull(batches.deletedAt));

/** Reaches past batches of a dish that were discarded, or served only to visitors. */
const RECENT_DISH_BATCH_COUNT = 6;

/** Null selects visitors, and undefined selects everyone. */
export function isServedTo(memberId: string | null | undefined): SQL | undefined {
  if (memberId === undefined) {
    return undefined;
  }
  return memberId === null ? isNull(servings.memberId) : eq(servings.memberId, memberId);
}

/** Lists in time order, and the servings of one meal in the order in which they were saved. */
export function listServingsWhere(
  database: Database,
  condition: SQL | undefined,
): Promise<ServingWithDish[]> {
  return database
    .select({
      ...getTableColumns(servings),
      dishName: batches.dishName,
      portionUnit: batches.portionUnit,
      batchType: batches.batchType,
    })
    .from(servings)
    .innerJoin(batches, isBatchOfServing)
    .where(and(isNull(servings.deletedAt), condition))
    .orderBy(servings.servedAt, sql`${servings}.rowid`);
}

export function listServings(database: Database, range: TimeRange): Promise<ServingWithDish[]> {
  return listServingsWhere(database, isInTimeRange(servings.servedAt, range));
}

export function listBatchServings(database: Database, batchId: string): Promise<ServingWithDish[]> {
  return listServingsWhere(database, eq(servings.batchId, batchId));
}

export async function findServing(
  database: Database,
  servingId: string,
): Promise<ServingWithDish | null> {
  const [serving] = await listServingsWhere(database, eq(servings.id, servingId));
  return serving ?? null;
}

/** Lists the servings of the dish's latest batches, however long ago those were cooked. */
export function listRecentDishServings(
  database: Database,
  dishKey: string,
): Promise<ServingWithDish[]> {
  const recentBatchIds = database
    .select({ id: batches.id })
    .from(batches)
    .where(and(eq(batches.dishKey, dishKey), isCookedBatch))
    .orderBy(desc(batches.cookedAt))
    .limit(RECENT_DISH_BATCH_COUNT);
  return listServingsWhere(database, inArray(servings.batchId, recentBatchIds));
}
