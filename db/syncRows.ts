import { getTableColumns, gt } from 'drizzle-orm';

import { entitySchemas, type EntityName, type EntityRow } from '../domain/entities/entity';
import type { KeyValueStore } from '../services/keyValueStore';
import { hasBatchDraft } from './batchDrafts';
import { isOneOf } from './conditions';
import { entityTables, tableEntityNames } from './schema';
import type { Database } from './store';
import { readStoredSettings } from './storedSettings';
import type { RowKey } from './syncQueue';

/** Reads rows of any entity, including deleted ones, from the store that holds them. */
export interface RowSource {
  transaction: Database;
  keyValueStore: KeyValueStore;
}

async function readSettingsRows(keyValueStore: KeyValueStore): Promise<EntityRow[]> {
  const settings = await readStoredSettings(keyValueStore);
  return settings ? [settings] : [];
}

/** Leaves out the columns that exist only on the device. */
export async function readSyncedRows(
  { transaction, keyValueStore }: RowSource,
  entity: EntityName,
  ids: string[],
): Promise<EntityRow[]> {
  if (entity === 'settings') {
    return (await readSettingsRows(keyValueStore)).filter(row => ids.includes(row.id));
  }
  const table = entityTables[entity];
  const syncedColumns = Object.entries(getTableColumns(table)).filter(
    ([field]) => field in entitySchemas[entity].shape,
  );
  const rows = await transaction
    .select(Object.fromEntries(syncedColumns))
    .from(table)
    .where(isOneOf(table.id, ids));
  return rows as EntityRow[];
}

/** Returns `updatedAt` by ID, for those of `ids` that exist. */
export async function readUpdateTimes(
  { transaction, keyValueStore }: RowSource,
  entity: EntityName,
  ids: string[],
): Promise<Map<string, number>> {
  if (entity === 'settings') {
    return new Map((await readSettingsRows(keyValueStore)).map(row => [row.id, row.updatedAt]));
  }
  const table = entityTables[entity];
  const rows = await transaction
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(isOneOf(table.id, ids));
  return new Map(rows.map(row => [row.id, row.updatedAt]));
}

export async function listAllRowKeys({ transaction, keyValueStore }: RowSource): Promise<RowKey[]> {
  const settingsRows = await readSettingsRows(keyValueStore);
  const keys = settingsRows.map(({ id }): RowKey => ({ entity: 'settings', id }));
  for (const entity of tableEntityNames) {
    const table = entityTables[entity];
    for (const { id } of await transaction.select({ id: table.id }).from(table)) {
      keys.push({ entity, id });
    }
  }
  return keys;
}

/** Whether the user has entered anything, even a draft. Untouched defaults have an `updatedAt` of 0. */
export async function hasUserRows({ transaction, keyValueStore }: RowSource): Promise<boolean> {
  for (const table of Object.values(entityTables)) {
    const query = transaction.select({ id: table.id }).from(table).where(gt(table.updatedAt, 0));
    if (await query.limit(1).get()) {
      return true;
    }
  }
  const settingsRows = await readSettingsRows(keyValueStore);
  return settingsRows.some(row => row.updatedAt > 0) || hasBatchDraft(keyValueStore);
}
