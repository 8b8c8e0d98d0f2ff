import type { SqlExecutor } from '../services/sqlExecutor';

/** Commits if `task` resolves, and rolls back if it rejects or the commit fails. */
export async function runInTransaction<Result>(
  executor: SqlExecutor,
  task: () => Promise<Result>,
): Promise<Result> {
  await executor.execute('BEGIN', []);
  try {
    const result = await task();
    await executor.execute('COMMIT', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already. ROLLBACK would then fail and hide
    // `error`, as it does in drizzle's transactions. A savepoint opens a transaction if none is open.
    await executor.execute('SAVEPOINT before_rollback', []);
    await executor.execute('ROLLBACK', []);
    throw error;
  }
}
