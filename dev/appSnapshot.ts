import type { Database } from 'sql.js';

import { type LedgerStore, openLedgerStore } from '../db/store';
import { createMemoryKeyValueStore } from '../test/ledger/memoryKeyValueStore';
import { createSqlJsExecutor } from './sqlJsExecutor';

/** Everything that an installed app has stored. */
export interface AppSnapshot {
  database: Uint8Array;
  items: Record<string, string>;
}

/** Writes through the app's repositories. With a member, the app opens on Today. */
export type SeedLedger = (store: LedgerStore) => Promise<unknown>;

export async function createSnapshot(
  emptyDatabase: Database,
  seedLedger: SeedLedger,
  now: number,
): Promise<AppSnapshot> {
  const items = new Map<string, string>();
  const services = {
    openSqlExecutor: async () => createSqlJsExecutor(emptyDatabase),
    keyValueStore: createMemoryKeyValueStore(items),
    generateId: () => crypto.randomUUID(),
    deviceLocale: { getRegion: () => 'IN' },
  };
  await seedLedger(await openLedgerStore(services, () => now));
  return { database: emptyDatabase.export(), items: Object.fromEntries(items) };
}
