import { entityTables, syncStates } from './schema';
import type { LedgerStore } from './store';

/** Every key-value entry that belongs to the ledger starts with this, and is erased with it. */
const LEDGER_KEY_PREFIX = 'ledger:';

/**
 * Removes every row, the settings, the sync state and the queue. The two stores share no
 * transaction, so the caller records its intent first and repeats the erase after a kill.
 */
export async function eraseLedger(store: LedgerStore): Promise<void> {
  await store.runTransaction(async transaction => {
    for (const table of [...Object.values(entityTables), syncStates]) {
      await transaction.delete(table);
    }
    const keys = await store.keyValueStore.getAllKeys();
    await store.keyValueStore.removeMany(keys.filter(key => key.startsWith(LEDGER_KEY_PREFIX)));
  });
  store.notifyChange('remote');
}
