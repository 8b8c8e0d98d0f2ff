import { desc, inArray, isNull } from 'drizzle-orm';

import type { RowFields } from '../domain/entities/fields';
import type { Ingredient } from '../domain/entities/ingredient';
import { requireRow } from '../domain/ledger/ledgerRules';
import { createRow, markDeleted, reviseRow } from '../domain/ledger/rowVersions';
import type { HouseholdUnit } from '../domain/units';
import { isUndeletedRow } from './conditions';
import { batches, ingredients } from './schema';
import type { Database, LedgerStore } from './store';
import { writeLedger } from './writeLedger';

export type IngredientFields = Omit<
  RowFields<Ingredient>,
  'source' | 'fdcId' | 'catalogId' | 'isApproximate'
>;

export interface UsedIngredient extends Ingredient {
  /** Null if no recent batch has the ingredient. */
  lastUsedAt: number | null;
}

export interface UnitWeight {
  ingredient: Ingredient;
  unit: HouseholdUnit;
  grams: number;
}

/** About two weeks of cooking. Older use does not count as recent. */
const RECENT_BATCH_COUNT = 100;

const MANUAL_SOURCE = {
  source: 'manual',
  fdcId: null,
  catalogId: null,
  isApproximate: false,
} as const;

export function listIngredients(database: Database): Promise<Ingredient[]> {
  return database.select().from(ingredients).where(isNull(ingredients.deletedAt));
}

async function getLastUsedTimes(database: Database): Promise<Map<string, number>> {
  const recentBatches = await database
    .select({ cookedAt: batches.cookedAt, lines: batches.lines })
    .from(batches)
    .where(isNull(batches.deletedAt))
    .orderBy(desc(batches.cookedAt))
    .limit(RECENT_BATCH_COUNT);
  // The last entry for an ID wins, so the newest batch goes last.
  return new Map(
    recentBatches
      .reverse()
      .flatMap(({ cookedAt, lines }) => lines.map(line => [line.ingredientId, cookedAt])),
  );
}

/** Lists the user's ingredients, most recently used or changed first. */
export async function listIngredientsByLastUse(database: Database): Promise<UsedIngredient[]> {
  const lastUsedTimes = await getLastUsedTimes(database);
  return (await listIngredients(database))
    .map(ingredient => ({ ...ingredient, lastUsedAt: lastUsedTimes.get(ingredient.id) ?? null }))
    .sort(
      (first, second) =>
        (second.lastUsedAt ?? second.updatedAt) - (first.lastUsedAt ?? first.updatedAt),
    );
}

async function requireIngredient(database: Database, ingredientId: string): Promise<Ingredient> {
  const isMatch = isUndeletedRow(ingredients, ingredientId);
  return requireRow(await database.select().from(ingredients).where(isMatch).get());
}

/**
 * Returns the rows that copy the catalog entries among `picks` into the user's ingredients.
 * An entry that the user already has keeps its edits, and a deleted one starts afresh.
 */
export async function buildCatalogPickRows(
  transaction: Database,
  picks: Ingredient[],
  now: number,
): Promise<Ingredient[]> {
  const picksById = new Map(picks.filter(pick => pick.catalogId).map(pick => [pick.id, pick]));
  const storedRows = await transaction
    .select()
    .from(ingredients)
    .where(inArray(ingredients.id, [...picksById.keys()]));
  return [...picksById.values()].flatMap(pick => {
    const storedRow = storedRows.find(row => row.id === pick.id);
    if (!storedRow) {
      return [{ ...pick, updatedAt: 0 }];
    }
    return storedRow.deletedAt === null ? [] : [reviseRow(storedRow, pick, now)];
  });
}

export async function saveCatalogPicks(store: LedgerStore, picks: Ingredient[]): Promise<void> {
  await writeLedger(store, async (transaction, now) => ({
    ingredient: await buildCatalogPickRows(transaction, picks, now),
  }));
}

export async function createIngredient(
  store: LedgerStore,
  fields: IngredientFields,
): Promise<Ingredient> {
  const ingredient = createRow(store.generateId(), { ...fields, ...MANUAL_SOURCE }, store.getNow());
  await writeLedger(store, async () => ({ ingredient: [ingredient] }));
  return ingredient;
}

export async function updateIngredient(
  store: LedgerStore,
  { ingredientId, fields }: { ingredientId: string; fields: Partial<IngredientFields> },
): Promise<void> {
  await writeLedger(store, async (transaction, now) => ({
    ingredient: [
      reviseRow<Ingredient>(await requireIngredient(transaction, ingredientId), fields, now),
    ],
  }));
}

/** Also copies `ingredient` from the catalog if the user does not have it yet. */
export async function saveUnitWeight(
  store: LedgerStore,
  { ingredient, unit, grams }: UnitWeight,
): Promise<void> {
  await writeLedger(store, async (transaction, now) => {
    const [pickRow] = await buildCatalogPickRows(transaction, [ingredient], now);
    const row = pickRow ?? (await requireIngredient(transaction, ingredient.id));
    return {
      ingredient: [reviseRow(row, { unitGrams: { ...row.unitGrams, [unit]: grams } }, now)],
    };
  });
}

export async function deleteIngredient(store: LedgerStore, ingredientId: string): Promise<void> {
  await writeLedger(store, async (transaction, now) => ({
    ingredient: [markDeleted(await requireIngredient(transaction, ingredientId), now)],
  }));
}
