import { and, eq, getTableColumns, getTableName, inArray, isNull, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '../domain/collections';
import type { RowSet } from '../domain/entities/entity';
import { normalizeText } from '../domain/text';
import type { KeyValueStore } from '../services/keyValueStore';
import { refreshDishes } from './dishes';
import { batches, entityTables, servings, tableEntityNames } from './schema';
import type { Database } from './store';
import { storeSettings } from './storedSettings';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 1_000;

/**
 * Columns with a default are the device's own, and keep their values. The statement is plain SQL
 * text, because drizzle spends as long on the parameters of a pulled page as SQLite does on its rows.
 */
async function upsertRows(
  transaction: Database,
  table: SQLiteTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.hasDefault);
  const names = columns.map(([field]) => `"${toSnakeCase(field)}"`);
  const assignments = names
    .filter(name => name !== '"id"')
    .map(name => `${name} = excluded.${name}`);
  const placeholders = `(${names.map(() => '?').join()})`;

  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await transaction.runSqlText(
      `insert into ${getTableName(table)} (${names.join()})
       values ${chunk.map(() => placeholders).join()}
       on conflict (id) do update set ${assignments.join()}`,
      chunk.flatMap(row => columns.map(([field, column]) => column.mapToDriverValue(row[field]))),
    );
  }
}

async function refreshRemainders(transaction: Database, batchIds: string[]): Promise<void> {
  const servedKatoris = transaction
    .select({ total: sql`total(${servings.katoris})` })
    .from(servings)
    .where(and(eq(servings.batchId, batches.id), isNull(servings.deletedAt)));
  for (const chunk of splitIntoChunks(batchIds, ROWS_PER_STATEMENT)) {
    await transaction
      .update(batches)
      .set({ remainingKatoris: sql`${batches.yieldKatori} - ${servedKatoris}` })
      .where(inArray(batches.id, chunk));
  }
}

/**
 * Stores `rows` as given and keeps the derived data current. A user's change goes through
 * `writeLedger`, which also queues it; only pulled rows come here directly.
 */
export async function saveRows(
  transaction: Database,
  keyValueStore: KeyValueStore,
  rows: RowSet,
): Promise<void> {
  const tableRows = {
    ...rows,
    batch: rows.batch?.map(batch => ({ ...batch, dishKey: normalizeText(batch.dishName) })),
  };
  for (const entity of tableEntityNames) {
    await upsertRows(transaction, entityTables[entity], tableRows[entity] ?? []);
  }
  const changedBatchIds = new Set([
    ...(rows.batch ?? []).map(batch => batch.id),
    ...(rows.serving ?? []).map(serving => serving.batchId),
  ]);
  await refreshRemainders(transaction, [...changedBatchIds]);
  for (const chunk of splitIntoChunks(tableRows.batch ?? [], ROWS_PER_STATEMENT)) {
    await refreshDishes(transaction, chunk);
  }
  for (const settings of rows.settings ?? []) {
    await storeSettings(keyValueStore, settings);
  }
}
