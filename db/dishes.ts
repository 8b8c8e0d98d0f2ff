import { and, desc, eq, sql } from 'drizzle-orm';

import type { StoredBatch } from '../domain/entities/batch';
import { normalizeText } from '../domain/text';
import { isCookedBatch } from './batchQueries';
import { batches } from './schema';
import type { Database } from './store';

/**
 * Lists the keys of the dishes whose name contains every word of `query`. SQLite would answer
 * SELECT DISTINCT by reading every batch; this seeks from one key to the next in the index.
 */
export async function findDishKeys(database: Database, query: string): Promise<string[]> {
  const rows = await database.values<[string]>(sql`
    WITH RECURSIVE dish_keys(dish_key) AS (
      SELECT min(dish_key) FROM batches
      UNION ALL
      SELECT (SELECT min(dish_key) FROM batches WHERE batches.dish_key > dish_keys.dish_key)
      FROM dish_keys WHERE dish_key IS NOT NULL
    )
    SELECT dish_key FROM dish_keys WHERE dish_key IS NOT NULL
  `);
  const words = normalizeText(query).split(' ');
  return rows.flat().filter(dishKey => words.every(word => dishKey.includes(word)));
}

export async function findLatestBatchOfDish(
  database: Database,
  dishKey: string,
): Promise<StoredBatch | null> {
  const [batch] = await database
    .select()
    .from(batches)
    .where(and(eq(batches.dishKey, dishKey), isCookedBatch))
    .orderBy(desc(batches.cookedAt))
    .limit(1);
  return batch ?? null;
}
