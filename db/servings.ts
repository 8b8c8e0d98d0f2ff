import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import { groupBy, sumBy } from '../domain/collections';
import type { Batch, StoredBatch } from '../domain/entities/batch';
import type { Portion, Serving } from '../domain/entities/serving';
import {
  assertEnoughRemains,
  assertNotAfterToday,
  assertNotClosed,
  isBeforeCooking,
  requireRow,
  RuleViolationError,
} from '../domain/ledger/ledgerRules';
import { createRow, markDeleted, markRestored, reviseRow } from '../domain/ledger/rowVersions';
import { getPortionNutrients, scaleNutrients } from '../domain/nutrition';
import { findBatchIncludingDeleted, requireBatch } from './batchQueries';
import { servings } from './schema';
import { findServing, listServingsWhere } from './servingQueries';
import { resizeStandaloneBatch } from './standaloneFoods';
import type { LedgerStore } from './store';
import { writeLedger } from './writeLedger';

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
    const movedBatches: Batch[] = [];
    const newServings: Serving[] = [];
    for (const [batchId, portions] of groupBy(meal.portions, portion => portion.batchId)) {
      const batch = await requireBatch(transaction, batchId);
      const totalKatoris = sumBy(portions, portion => portion.katoris);
      assertNotClosed(batch);
      assertEnoughRemains(batch, totalKatoris);
      movedBatches.push(...applyServingTime(batch, meal, now));
      for (const portion of portions) {
        const nutrients = getPortionNutrients(batch, portion.katoris);
        const fields = { ...portion, ...nutrients, servedAt: meal.servedAt };
        newServings.push(createRow(store.generateId(), fields, now));
      }
    }
    return { batch: movedBatches, serving: newServings };
  });
  return writtenRows.serving.map(serving => serving.id);
}

/** Checks an edit against the serving's batch, and returns the batch if it has to change. */
function applyServingEdit(
  batch: StoredBatch,
  serving: Serving,
  edit: ServingEdit,
  now: number,
): Batch[] {
  if (batch.batchType === 'standalone') {
    assertNotAfterToday(edit.servedAt, now);
    const cookedAt = Math.min(batch.cookedAt, edit.servedAt);
    return [resizeStandaloneBatch({ ...batch, cookedAt }, edit.katoris - serving.katoris, now)];
  }
  assertEnoughRemains(batch, edit.katoris, serving.katoris);
  return edit.servedAt === serving.servedAt ? [] : applyServingTime(batch, edit, now);
}

/** Scales the serving's own nutrients, which an edit of its batch may have left as they were. */
export async function updateServing(store: LedgerStore, edit: ServingEdit): Promise<void> {
  const { servingId, memberId, katoris, servedAt } = edit;
  await writeLedger(store, async (transaction, now) => {
    const serving = requireRow(await findServing(transaction, servingId));
    const batch = await requireBatch(transaction, serving.batchId);
    const nutrients = scaleNutrients(serving, katoris / serving.katoris);
    return {
      batch: applyServingEdit(batch, serving, edit, now),
      serving: [reviseRow(serving, { memberId, katoris, servedAt, ...nutrients }, now)],
    };
  });
}

export async function deleteServings(store: LedgerStore, servingIds: string[]): Promise<void> {
  await writeLedger(store, async (transaction, now) => {
    const rows = await listServingsWhere(transaction, inArray(servings.id, servingIds));
    const standaloneRows = rows.filter(serving => serving.batchType === 'standalone');
    const resizedBatches: Batch[] = [];
    for (const [batchId, batchRows] of groupBy(standaloneRows, serving => serving.batchId)) {
      const batch = await requireBatch(transaction, batchId);
      const removedKatoris = sumBy(batchRows, serving => serving.katoris);
      resizedBatches.push(resizeStandaloneBatch(batch, -removedKatoris, now));
    }
    return { batch: resizedBatches, serving: rows.map(serving => markDeleted(serving, now)) };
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
    const restoredServings = [markRestored(serving, now)];
    // A standalone batch is deleted with its last serving, so this includes deleted batches.
    const batch = await findBatchIncludingDeleted(transaction, serving.batchId);
    if (batch?.batchType === 'standalone') {
      return {
        batch: [resizeStandaloneBatch(batch, serving.katoris, now)],
        serving: restoredServings,
      };
    }
    assertEnoughRemains(await requireBatch(transaction, serving.batchId), serving.katoris);
    return { serving: restoredServings };
  });
}
