import type { Batch, BatchFields, BatchStatus } from '../domain/entities/batch';
import type { Ingredient } from '../domain/entities/ingredient';
import type { Serving } from '../domain/entities/serving';
import {
  assertNotAfterToday,
  assertYieldCoversServings,
  isBeforeCooking,
  requireRow,
  RuleViolationError,
} from '../domain/ledger/ledgerRules';
import {
  createRow,
  markDeleted,
  markRestored,
  recomputeRow,
  reviseRow,
} from '../domain/ledger/rowVersions';
import {
  getPortionNutrients,
  sumLineNutrients,
  toBatchTotals,
  type BatchTotals,
} from '../domain/nutrition';
import { findBatchIncludingDeleted, requireBatch } from './batchQueries';
import { buildCatalogPickRows } from './ingredients';
import { listBatchServings } from './servingQueries';
import type { LedgerStore } from './store';
import { writeLedger } from './writeLedger';

export interface NewBatch {
  fields: BatchFields;
  /** The ingredients of the lines. Catalog entries among them become the user's own. */
  ingredients?: Ingredient[];
}

export interface BatchEdit extends NewBatch {
  batchId: string;
  shouldRecomputeServings: boolean;
}

function addTotals(fields: BatchFields): BatchFields & BatchTotals {
  if (fields.lines.length === 0) {
    throw new RuleViolationError({ code: 'noLines' });
  }
  return { ...fields, ...toBatchTotals(sumLineNutrients(fields.lines)) };
}

function assertCookedBeforeServings(cookedAt: number, [firstServing]: Serving[]): void {
  if (firstServing && isBeforeCooking(firstServing.servedAt, cookedAt)) {
    throw new RuleViolationError({ code: 'cookedAfterServed' });
  }
}

/** Returns the new batch's ID. */
export async function createBatch(
  store: LedgerStore,
  { fields, ingredients = [] }: NewBatch,
): Promise<string> {
  const batchId = store.generateId();
  await writeLedger(store, async (transaction, now) => {
    assertNotAfterToday(fields.cookedAt, now);
    const batch = { ...addTotals(fields), batchType: 'cooked', status: 'open' } as const;
    return {
      batch: [createRow(batchId, batch, now)],
      ingredient: await buildCatalogPickRows(transaction, ingredients, now),
    };
  });
  return batchId;
}

export async function updateBatch(
  store: LedgerStore,
  { batchId, fields, ingredients = [], shouldRecomputeServings }: BatchEdit,
): Promise<void> {
  await writeLedger(store, async (transaction, now) => {
    const batch = await requireBatch(transaction, batchId);
    const servings = await listBatchServings(transaction, batchId);
    // Rows merged from two phones can already break a rule, so only changed fields are checked.
    if (fields.yieldKatori !== batch.yieldKatori) {
      assertYieldCoversServings(batch, fields.yieldKatori);
    }
    if (fields.cookedAt !== batch.cookedAt) {
      assertNotAfterToday(fields.cookedAt, now);
      assertCookedBeforeServings(fields.cookedAt, servings);
    }
    const editedBatch = reviseRow<Batch>(batch, addTotals(fields), now);
    const recomputeServing = (serving: Serving): Serving =>
      recomputeRow<Serving>(serving, getPortionNutrients(editedBatch, serving.katoris));
    return {
      batch: [editedBatch],
      serving: shouldRecomputeServings ? servings.map(recomputeServing) : [],
      ingredient: await buildCatalogPickRows(transaction, ingredients, now),
    };
  });
}

export async function setBatchStatus(
  store: LedgerStore,
  { batchId, status }: { batchId: string; status: BatchStatus },
): Promise<void> {
  await writeLedger(store, async (transaction, now) => ({
    batch: [reviseRow(await requireBatch(transaction, batchId), { status }, now)],
  }));
}

/** Writes only the batch. Every query leaves out the servings of a deleted batch. */
export async function deleteBatch(store: LedgerStore, batchId: string): Promise<void> {
  await writeLedger(store, async (transaction, now) => ({
    batch: [markDeleted(await requireBatch(transaction, batchId), now)],
  }));
}

export async function restoreBatch(store: LedgerStore, batchId: string): Promise<void> {
  await writeLedger(store, async (transaction, now) => {
    const batch = await findBatchIncludingDeleted(transaction, batchId);
    return { batch: [markRestored(requireRow(batch), now)] };
  });
}
