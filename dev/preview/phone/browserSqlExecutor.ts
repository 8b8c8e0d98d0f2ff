import type { SqlExecutor } from '../../../services/sqlExecutor';
import { createSqlJsExecutor } from '../../sqlJsExecutor';
import { openSqlJsDatabase } from '../openSqlJsDatabase';
import { readDatabaseFile, writeDatabaseFile } from './storage';

/** Opens SQLite in memory, and saves it to IndexedDB before each write or commit resolves. */
export async function openBrowserSqlExecutor(): Promise<SqlExecutor> {
  const database = await openSqlJsDatabase(await readDatabaseFile());
  const executor = createSqlJsExecutor(database);
  let isInTransaction = false;

  function saveDatabase(): Promise<void> {
    // export() reopens the connection, which resets this pragma.
    const foreignKeys = database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
    const bytes = database.export();
    database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
    return writeDatabaseFile(bytes);
  }

  return {
    async execute(sql, params) {
      const rows = await executor.execute(sql, params);
      if (/^\s*begin/i.test(sql)) {
        isInTransaction = true;
      } else if (/^\s*(commit|rollback)\s*$/i.test(sql)) {
        isInTransaction = false;
      }
      if (!isInTransaction && !/^\s*select/i.test(sql)) {
        await saveDatabase();
      }
      return rows;
    },
  };
}
