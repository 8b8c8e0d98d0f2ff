import type { KeyValueStore } from '../services/keyValueStore';
import { dishes, entityTables, syncStates } from './schema';
import type { Database, LedgerStore } from './store';

/** Every key-value entry that belongs to the ledger starts with this, and is erased with it. */
const LEDGER_KEY_PREFIX = 'ledger:';

export async function deleteLedgerData(
  transaction: Database,
  keyValueStore: KeyValueStore,
): Promise<void> {
  for (const table of [...Object.values(entityTables), dishes, syncStates]) {
    await transaction.delete(table);
  }
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.removeMany(keys.filter(key => key.startsWith(LEDGER_KEY_PREFIX)));
}

/**
 * Removes every row, the settings, the sync state and the queue. The two stores share no
 * transaction, so the caller records its intent first and repeats the erase after a kill.
 */
export async function eraseLedger(store: LedgerStore): Promise<void> {
  await store.runTransaction(transaction => deleteLedgerData(transaction, store.keyValueStore));
  store.notifyChange('remote');
}
