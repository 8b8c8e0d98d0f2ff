import { and, desc, eq, inArray, isNull } from 'drizzle-orm';

import { groupBy } from '../domain/collections';
import { getDayKey, getDayRange } from '../domain/days';
import type { Batch, StoredBatch } from '../domain/entities/batch';
import type { Ingredient } from '../domain/entities/ingredient';
import type { Serving } from '../domain/entities/serving';
import { assertNotAfterToday, requireRow } from '../domain/ledger/ledgerRules';
import { createRow, markDeleted, markRestored, reviseRow } from '../domain/ledger/rowVersions';
import {
  getStandaloneFood,
  toFoodFields,
  type StandaloneFood,
} from '../domain/meals/standaloneFood';
import { scaleNutrients } from '../domain/nutrition';
import { getServedKatoris } from '../domain/portions';
import { requireBatch } from './batchQueries';
import { isInTimeRange } from './conditions';
import { buildCatalogPickRows } from './ingredients';
import { batches, servings } from './schema';
import { findServing, listServingsWhere } from './servingQueries';
import { getSettings } from './settings';
import type { Database, LedgerStore } from './store';
import { writeLedger } from './writeLedger';

const RECENT_PERIOD_MS = 60 * 24 * 60 * 60_000;
const RECENT_FOOD_COUNT = 8;
const RECENT_BATCH_COUNT = 100;

export interface FoodChoice {
  food: StandaloneFood;
  /** The ingredient of the food's line. A catalog entry becomes the user's own. */
  ingredients?: Ingredient[];
}

export interface StandaloneMeal extends FoodChoice {
  /** Each gets one portion. Null stands for visitors. */
  memberIds: Serving['memberId'][];
  servedAt: number;
}

export interface RecentFood {
  batchId: string;
  food: StandaloneFood;
  memberIds: Serving['memberId'][];
}

const STANDALONE_FIELDS = {
  batchType: 'standalone',
  portionUnit: 'piece',
  status: 'open',
  note: null,
} as const;

/**
 * Returns the row that keeps a standalone batch's yield equal to what is served, after that
 * changes by `katoriChange`. The batch is deleted with its last serving and restored with it.
 */
export function resizeStandaloneBatch(
  batch: StoredBatch,
  katoriChange: number,
  now: number,
): Batch {
  const portionCount = getServedKatoris(batch) + katoriChange;
  return portionCount > 0
    ? markRestored({ ...batch, ...toFoodFields(getStandaloneFood(batch), portionCount) }, now)
    : markDeleted(batch, now);
}

/** Returns the new servings' IDs. */
export async function logStandaloneMeal(
  store: LedgerStore,
  { food, ingredients = [], memberIds, servedAt }: StandaloneMeal,
): Promise<string[]> {
  const { katoriMl } = await getSettings(store);
  const writtenRows = await writeLedger(store, async (transaction, now) => {
    assertNotAfterToday(servedAt, now);
    const fields = { ...STANDALONE_FIELDS, ...toFoodFields(food, memberIds.length), katoriMl };
    const batch = createRow(store.generateId(), { ...fields, cookedAt: servedAt }, now);
    const portion = { batchId: batch.id, katoris: 1, servedAt, ...food.nutrients };
    return {
      batch: [batch],
      serving: memberIds.map(memberId =>
        createRow(store.generateId(), { ...portion, memberId }, now),
      ),
      ingredient: await buildCatalogPickRows(transaction, ingredients, now),
    };
  });
  return writtenRows.serving.map(serving => serving.id);
}

/** Moves the serving to a new batch, so others who had the previous food keep it. */
export async function replaceStandaloneFood(
  store: LedgerStore,
  { servingId, food, ingredients = [] }: FoodChoice & { servingId: string },
): Promise<void> {
  await writeLedger(store, async (transaction, now) => {
    const serving = requireRow(await findServing(transaction, servingId));
    const previousBatch = await requireBatch(transaction, serving.batchId);
    const fields = { ...previousBatch, ...toFoodFields(food, serving.katoris) };
    const batch = createRow(store.generateId(), fields, now);
    const nutrients = scaleNutrients(food.nutrients, serving.katoris);
    return {
      batch: [resizeStandaloneBatch(previousBatch, -serving.katoris, now), batch],
      serving: [reviseRow(serving, { batchId: batch.id, ...nutrients }, now)],
      ingredient: await buildCatalogPickRows(transaction, ingredients, now),
    };
  });
}

/** Lists the latest entry of each food, newest first. */
export async function listRecentFoods(database: Database, now: number): Promise<RecentFood[]> {
  const { end } = getDayRange(getDayKey(now));
  const recentBatches = await database
    .select()
    .from(batches)
    .where(
      and(
        isInTimeRange(batches.cookedAt, { start: now - RECENT_PERIOD_MS, end }),
        eq(batches.batchType, 'standalone'),
        isNull(batches.deletedAt),
      ),
    )
    .orderBy(desc(batches.cookedAt))
    .limit(RECENT_BATCH_COUNT);
  const latestBatches = [...groupBy(recentBatches, batch => batch.dishKey).values()]
    .flatMap(foodBatches => foodBatches.slice(0, 1))
    .slice(0, RECENT_FOOD_COUNT);
  const batchIds = latestBatches.map(batch => batch.id);
  const latestServings = await listServingsWhere(database, inArray(servings.batchId, batchIds));
  return latestBatches.map(batch => ({
    batchId: batch.id,
    food: getStandaloneFood(batch),
    memberIds: latestServings
      .filter(serving => serving.batchId === batch.id)
      .map(serving => serving.memberId),
  }));
}
