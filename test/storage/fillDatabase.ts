import { getTableName } from 'drizzle-orm';

import { entityTables } from '../../db/schema';
import type { SqlExecutor } from '../../services/sqlExecutor';

const UNLIMITED_PAGE_COUNT = 1_000_000;

/**
 * Makes each new row fail with a real SQLITE_FULL, and returns the function that frees space.
 * SQLite then rolls back the whole transaction if the statement inserts one row, and only the
 * statement if it inserts several.
 */
export async function fillDatabase(executor: SqlExecutor) {
  // A page has room for several rows, so an index makes each row need pages of its own.
  for (const name of Object.values(entityTables).map(getTableName)) {
    await executor.execute(
      `CREATE INDEX ${name}_padding ON ${name} (hex(zeroblob(9000)) || id)`,
      [],
    );
  }
  // SQLite raises a limit below the current size to that size.
  await executor.execute('PRAGMA max_page_count = 1', []);
  return () => executor.execute(`PRAGMA max_page_count = ${UNLIMITED_PAGE_COUNT}`, []);
}
