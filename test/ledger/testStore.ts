import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import { openLedgerStore, type LedgerServices, type LedgerStore } from '../../db/store';
import { createSqlJsExecutor } from '../../dev/sqlJsExecutor';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

/** Sunday, 10 January 2027, 13:42 local time. */
export const TEST_NOW = new Date(2027, 0, 10, 13, 42).getTime();

/** Storage on real SQLite. Opening a store on it again simulates a restart. */
export async function createLedgerServices(databaseFile?: Uint8Array): Promise<LedgerServices> {
  const { Database } = await initSqlJs();
  const executor = createSqlJsExecutor(new Database(databaseFile));
  return {
    openSqlExecutor: async () => executor,
    keyValueStore: createMemoryKeyValueStore(),
    generateId: randomUUID,
    deviceLocale: { getRegion: () => 'IN' },
  };
}

export async function createTestStore(getNow = () => TEST_NOW): Promise<LedgerStore> {
  return openLedgerStore(await createLedgerServices(), getNow);
}
