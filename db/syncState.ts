import { syncStates } from './schema';
import type { Database } from './store';

/** Returns null until the ledger belongs to an account. */
export async function getSyncEpoch(database: Database): Promise<string | null> {
  const state = await database.select({ epoch: syncStates.epoch }).from(syncStates).limit(1).get();
  return state?.epoch ?? null;
}
