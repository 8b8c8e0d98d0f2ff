import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import type { Batch, StoredBatch } from '../domain/entities/batch';
import type { Serving } from '../domain/entities/serving';
import {
  assertEnoughRemains,
  assertNotAfterToday,
  assertNotClosed,
  isBeforeCooking,
  requireRow,
  RuleViolationError,
} from '../domain/ledgerRules';
import { getPortionNutrients, scaleNutrients } from '../domain/nutrition';
import { createRow, markDeleted, markRestored, reviseRow } from '../domain/rowVersions';
import { requireBatch } from './batchQueries';
import { servings } from './schema';
import { findServing } from './servingQueries';
import type { LedgerStore } from './store';
import { writeLedger } from './writeLedger';

export type Portion = Pick<Serving, 'batchId' | 'memberId' | 'katoris'>;

interface ServingTime {
  servedAt: number;
  /** Whether a batch cooked after `servedAt` moves to that time. Otherwise it is refused. */
  shouldMoveCookedAt?: boolean;
}

export interface Meal extends ServingTime {
  portions: Portion[];
}

export interface ServingEdit extends ServingTime, Pick<Serving, 'memberId' | 'katoris'> {
  servingId: string;
}

/** Checks a serving's time, and returns the batch if it has to move. */
function applyServingTime(
  batch: StoredBatch,
  { servedAt, shouldMoveCookedAt }: ServingTime,
  now: number,
): Batch[] {
  assertNotAfterToday(servedAt, now);
  if (!isBeforeCooking(servedAt, batch.cookedAt)) {
    return [];
  }
  if (!shouldMoveCookedAt) {
    throw new RuleViolationError({ code: 'servedBeforeCooked', batch });
  }
  return [reviseRow(batch, { cookedAt: servedAt }, now)];
}

/** Saves every portion of `meal` or none. Returns the new servings' IDs. */
export async function logMeal(store: LedgerStore, meal: Meal): Promise<string[]> {
  const writtenRows = await writeLedger(store, async (transaction, now) => {
    const rows = { batch: [] as Batch[], serving: [] as Serving[] };
    for (const batchId of new Set(meal.portions.map(portion => portion.batchId))) {
      const batch = await requireBatch(transaction, batchId);
      const portions = meal.portions.filter(portion => portion.batchId === batchId);
      const totalKatoris = portions.reduce((sum, portion) => sum + portion.katoris, 0);
      assertNotClosed(batch);
      assertEnoughRemains(batch, totalKatoris);
      rows.batch.push(...applyServingTime(batch, meal, now));
      for (const portion of portions) {
        const nutrients = getPortionNutrients(batch, portion.katoris);
        const fields = { ...portion, ...nutrients, servedAt: meal.servedAt };
        rows.serving.push(createRow(store.generateId(), fields, now));
      }
    }
    return rows;
  });
  return writtenRows.serving.map(serving => serving.id);
}

/** Scales the serving's own nutrients, which an edit of its batch may have left as they were. */
export async function updateServing(store: LedgerStore, edit: ServingEdit): Promise<void> {
  const { servingId, memberId, katoris, servedAt } = edit;
  await writeLedger(store, async (transaction, now) => {
    const serving = requireRow(await findServing(transaction, servingId));
    const batch = await requireBatch(transaction, serving.batchId);
    assertEnoughRemains(batch, katoris, serving.katoris);
    const nutrients = scaleNutrients(serving, katoris / serving.katoris);
    return {
      batch: servedAt === serving.servedAt ? [] : applyServingTime(batch, edit, now),
      serving: [reviseRow(serving, { memberId, katoris, servedAt, ...nutrients }, now)],
    };
  });
}

export async function deleteServings(store: LedgerStore, servingIds: string[]): Promise<void> {
  await writeLedger(store, async (transaction, now) => {
    const isMatch = and(inArray(servings.id, servingIds), isNull(servings.deletedAt));
    const rows = await transaction.select().from(servings).where(isMatch);
    return { serving: rows.map(serving => markDeleted(serving, now)) };
  });
}

/** Undoes a delete, unless the portions have been served again since. */
export async function restoreServing(store: LedgerStore, servingId: string): Promise<void> {
  await writeLedger(store, async (transaction, now) => {
    const isMatch = and(eq(servings.id, servingId), isNotNull(servings.deletedAt));
    const serving = await transaction.select().from(servings).where(isMatch).get();
    if (!serving) {
      return {};
    }
    assertEnoughRemains(await requireBatch(transaction, serving.batchId), serving.katoris);
    return { serving: [markRestored(serving, now)] };
  });
}
