import { and, desc, eq, sql } from 'drizzle-orm';

import type { StoredBatch } from '../domain/entities/batch';
import { normalizeText } from '../domain/text';
import { isCookedBatch } from './batchQueries';
import { batches } from './schema';
import type { Database } from './store';

/** SQLite would read every batch for a GROUP BY; this seeks from one key to the next in the index. */
const withDishKeys = sql`
  WITH RECURSIVE dish_keys(dish_key) AS (
    SELECT min(dish_key) FROM batches
    UNION ALL
    SELECT (SELECT min(dish_key) FROM batches WHERE batches.dish_key > dish_keys.dish_key)
    FROM dish_keys WHERE dish_key IS NOT NULL
  )
`;

/** Lists the keys that contain every word of `query`, for cooked and standalone batches. */
export async function findDishKeys(database: Database, query: string): Promise<string[]> {
  const rows = await database.values<[string]>(
    sql`${withDishKeys} SELECT dish_key FROM dish_keys WHERE dish_key IS NOT NULL`,
  );
  const words = normalizeText(query).split(' ');
  return rows.flat().filter(dishKey => words.every(word => dishKey.includes(word)));
}

/** Lists the key of every dish that the household has cooked, most recently cooked first. */
export async function listDishKeys(database: Database): Promise<string[]> {
  const rows = await database.values<[string]>(sql`
    ${withDishKeys}
    SELECT dish_key, (
      SELECT cooked_at FROM batches
      WHERE batches.dish_key = dish_keys.dish_key AND ${isCookedBatch}
      ORDER BY cooked_at DESC LIMIT 1
    ) AS last_cooked_at
    FROM dish_keys WHERE last_cooked_at IS NOT NULL ORDER BY last_cooked_at DESC
  `);
  return rows.map(([dishKey]) => dishKey);
}

/** Returns the latest cooked batch of each dish, in the order of `dishKeys`. */
export async function listLatestBatches(
  database: Database,
  dishKeys: string[],
): Promise<StoredBatch[]> {
  const results = await Promise.all(
    dishKeys.map(dishKey =>
      database
        .select()
        .from(batches)
        .where(and(eq(batches.dishKey, dishKey), isCookedBatch))
        .orderBy(desc(batches.cookedAt))
        .limit(1),
    ),
  );
  return results.flat();
}
