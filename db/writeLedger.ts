import { entityNames, entitySchemas, type RowSet } from '../domain/entities/entity';
import { saveRows } from './saveRows';
import type { Database, LedgerStore } from './store';
import { enqueueKeys, type RowKey } from './syncQueue';
import { getSyncEpoch } from './syncState';

/** Also trims text and drops the fields that exist only on the device. */
function validateRows(rows: RowSet): RowSet {
  return Object.fromEntries(
    entityNames.map(entity => [entity, rows[entity]?.map(row => entitySchemas[entity].parse(row))]),
  );
}

function listRowKeys(rows: RowSet): RowKey[] {
  return entityNames.flatMap(entity => (rows[entity] ?? []).map(({ id }) => ({ entity, id })));
}

/**
 * The single write path. `buildRows` reads, checks the ledger's rules and returns the changed
 * rows, all inside the transaction, so a write is all or nothing.
 *
 * The keys are queued before the rows commit. A kill in between leaves a key for an unchanged or
 * absent row, which is harmless; the other order would leave a saved row that is never backed up.
 */
export async function writeLedger<Rows extends RowSet>(
  store: LedgerStore,
  buildRows: (transaction: Database, now: number) => Promise<Rows>,
): Promise<Rows> {
  const writtenRows = await store.runTransaction(async transaction => {
    const rows = await buildRows(transaction, store.getNow());
    const validRows = validateRows(rows);
    if ((await getSyncEpoch(transaction)) !== null) {
      await enqueueKeys(store.keyValueStore, listRowKeys(validRows));
    }
    await saveRows(transaction, store.keyValueStore, validRows);
    return rows;
  });
  store.notifyChange('local');
  return writtenRows;
}
