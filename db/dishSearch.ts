import { and, desc, eq, exists, inArray, isNull, lt, type SQL } from 'drizzle-orm';

import { hasDishWords } from './dishes';
import { batches, dishes, servings } from './schema';
import { isServedTo } from './servingQueries';
import type { Database } from './store';

/** A dish query is frequent if it matches this many of the latest `SAMPLE_BATCH_COUNT` batches. */
const FREQUENT_MATCH_COUNT = 10;
const SAMPLE_BATCH_COUNT = 200;

/** A member with fewer servings than this is rare. */
const RARE_SERVING_COUNT = 100;

interface DishSearch {
  dishQuery: string;
  memberId?: string | null;
}

async function isFrequentDish(
  database: Database,
  dishQuery: string,
  end: number,
): Promise<boolean> {
  const sample = database
    .select({ dishKey: batches.dishKey })
    .from(batches)
    .where(lt(batches.cookedAt, end))
    .orderBy(desc(batches.cookedAt))
    .limit(SAMPLE_BATCH_COUNT)
    .as('sample');
  const matches = await database
    .select({ dishKey: sample.dishKey })
    .from(sample)
    .where(hasDishWords(sample.dishKey, dishQuery))
    .limit(FREQUENT_MATCH_COUNT);
  return matches.length === FREQUENT_MATCH_COUNT;
}

/** Returns the batches that the member was served from, or null if the member is not rare. */
async function findRareMemberBatchIds(
  database: Database,
  memberId: string | null,
): Promise<string[] | null> {
  const rows = await database
    .select({ batchId: servings.batchId })
    .from(servings)
    .where(and(isServedTo(memberId), isNull(servings.deletedAt)))
    .limit(RARE_SERVING_COUNT);
  return rows.length < RARE_SERVING_COUNT ? rows.map(row => row.batchId) : null;
}

function hasMemberServing(database: Database, memberId: string | null): SQL {
  const isMatch = and(
    eq(servings.batchId, batches.id),
    isServedTo(memberId),
    isNull(servings.deletedAt),
  );
  return exists(database.select({ id: servings.id }).from(servings).where(isMatch));
}

/** Matches the same batches as `hasDishWords`, in a form that SQLite looks up in the dish index. */
function isMatchingDish(database: Database, dishQuery: string): SQL | undefined {
  const dishKeys = database
    .select({ dishKey: dishes.dishKey })
    .from(dishes)
    .where(hasDishWords(dishes.dishKey, dishQuery));
  return and(
    inArray(batches.dishKey, dishKeys),
    // Naming each type lets SQLite go on to the time column of the index.
    inArray(batches.batchType, ['cooked', 'standalone']),
  );
}

/**
 * Returns the condition for the batches before `end` that a search finds. Its form decides the
 * index: reading in time order fills a page quickly only if matches are frequent, so a rare member
 * or dish is looked up directly.
 */
export async function buildSearchCondition(
  database: Database,
  { dishQuery, memberId }: DishSearch,
  end: number,
): Promise<SQL | undefined> {
  const isUndeleted = isNull(batches.deletedAt);
  const hasWords = hasDishWords(batches.dishKey, dishQuery);
  const rareBatchIds =
    memberId === undefined ? null : await findRareMemberBatchIds(database, memberId);
  if (rareBatchIds) {
    return and(isUndeleted, hasWords, inArray(batches.id, rareBatchIds));
  }
  const isFrequent = await isFrequentDish(database, dishQuery, end);
  return and(
    isUndeleted,
    isFrequent ? hasWords : isMatchingDish(database, dishQuery),
    memberId === undefined ? undefined : hasMemberServing(database, memberId),
  );
}
