import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { KeyValueStore } from '../services/keyValueStore';
import { createListenerSet } from '../services/listenerSet';
import type { Services } from '../services/services';
import type { SqlExecutor } from '../services/sqlExecutor';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult> & {
  /** Runs SQL text without the query builder. As there, SQLite's error becomes the `cause`. */
  runSqlText(sql: string, params: unknown[]): Promise<void>;
};

/** `local` is a write made on this phone; `remote` is a pull or an erase. */
export type ChangeOrigin = 'local' | 'remote';

/** The open ledger: SQLite and the key-value store behind one lock. */
export interface LedgerStore {
  /** For reads. Each statement takes the lock, so using it inside `runTransaction` deadlocks. */
  database: Database;
  keyValueStore: KeyValueStore;
  /** Holds the lock until the transaction has committed or rolled back. */
  runTransaction<Result>(task: (transaction: Database) => Promise<Result>): Promise<Result>;
  generateId(): string;
  getNow(): number;
  getDeviceRegion(): string;
  notifyChange(origin: ChangeOrigin): void;
  /** Returns the unsubscribe function. */
  subscribeToChanges(listener: (origin: ChangeOrigin) => void): () => void;
}

export type LedgerServices = Pick<
  Services,
  'openSqlExecutor' | 'keyValueStore' | 'generateId' | 'deviceLocale'
>;

function createDatabase(execute: SqlExecutor['execute']): Database {
  const queryBuilder = drizzle(
    async (sql, params, method) => {
      const rows = await execute(sql, params);
      // For `get`, drizzle expects the row itself, or undefined, although its type says array.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined, // This driver reads `casing` only from its third parameter.
    { casing: 'snake_case' },
  );
  async function runSqlText(sql: string, params: unknown[]): Promise<void> {
    try {
      await execute(sql, params);
    } catch (cause) {
      throw new Error(`Failed query with ${params.length} parameters`, { cause });
    }
  }
  return Object.assign(queryBuilder, { runSqlText });
}

export async function openLedgerStore(
  services: LedgerServices,
  getNow: () => number = () => Date.now(),
): Promise<LedgerStore> {
  const executor = await services.openSqlExecutor();
  await migrateDatabase(executor);
  // Otherwise an erased ledger stays readable in the file's free pages.
  await executor.execute('PRAGMA secure_delete = ON', []);

  const lock = new Mutex();
  const listeners = createListenerSet<ChangeOrigin>();
  const unlockedDatabase = createDatabase((sql, params) => executor.execute(sql, params));

  return {
    database: createDatabase((sql, params) =>
      lock.runExclusive(() => executor.execute(sql, params)),
    ),
    keyValueStore: services.keyValueStore,
    runTransaction: task =>
      lock.runExclusive(() => runInTransaction(executor, () => task(unlockedDatabase))),
    generateId: services.generateId,
    getNow,
    getDeviceRegion: () => services.deviceLocale.getRegion(),
    notifyChange: listeners.notify,
    subscribeToChanges: listeners.subscribe,
  };
}
