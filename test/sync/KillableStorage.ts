import { getTableName } from 'drizzle-orm';
import initSqlJs from 'sql.js';

import { createSqlJsExecutor } from '../../dev/sqlJsExecutor';
import { createMemoryKeyValueStore } from '../ledger/memoryKeyValueStore';

let idCount = 0;

/** IDs ascend, so rows sort the same way each time that a seeded schedule runs. */
const generateId = () => `00000000-0000-4000-9000-${String(++idCount).padStart(12, '0')}`;

class KilledError extends Error {}

/** drizzle wraps the error of a failed statement. */
export const isKilledError = error =>
  error instanceof KilledError || error?.cause instanceof KilledError;

/** A phone's two stores, whose app can be killed between any two SQL or key-value calls. */
export class KillableStorage {
  static async create() {
    const { Database } = await initSqlJs();
    return new KillableStorage(new Database());
  }

  constructor(connection) {
    this.connection = connection;
    this.keyValueStore = createMemoryKeyValueStore();
  }

  /** Returns the services of a new process. What the previous one had not committed is lost. */
  launch() {
    if (this.process) {
      this.process.remainingSteps = -1;
      // The savepoint opens a transaction if none is open, so the rollback is always valid.
      this.connection.exec('SAVEPOINT relaunch; ROLLBACK');
    }
    const appProcess = { remainingSteps: Infinity };
    this.process = appProcess;
    const countSteps = methods =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          async (...args) => {
            appProcess.remainingSteps -= 1;
            if (appProcess.remainingSteps < 0) {
              throw new KilledError();
            }
            return method(...args);
          },
        ]),
      );
    return {
      openSqlExecutor: async () => countSteps(createSqlJsExecutor(this.connection)),
      keyValueStore: countSteps(this.keyValueStore),
      generateId,
      deviceLocale: { getRegion: () => 'IN' },
    };
  }

  killAfter(stepCount) {
    this.process.remainingSteps = stepCount;
  }

  /** Reads without counting a step. */
  listIds(table) {
    const [result] = this.connection.exec(`SELECT id FROM ${getTableName(table)} ORDER BY id`);
    return result?.values.flat() ?? [];
  }

  close() {
    this.connection.close();
  }
}
