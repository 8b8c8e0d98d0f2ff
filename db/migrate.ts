import type { SqlExecutor } from '../services/sqlExecutor';
import bundledMigrations from './migrations/statements.json';
import { runInTransaction } from './transaction';

/** The database was written by a newer version of the app, and has been left untouched. */
export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(`Database version ${databaseVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

function applyMigration(
  executor: SqlExecutor,
  statements: string[],
  version: number,
): Promise<void> {
  return runInTransaction(executor, async () => {
    for (const statement of [...statements, `PRAGMA user_version = ${version}`]) {
      await executor.execute(statement, []);
    }
  });
}

/** Applies each pending migration in its own transaction. `user_version` counts those applied. */
export async function migrateDatabase(
  executor: SqlExecutor,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  const [versionRow] = await executor.execute('PRAGMA user_version', []);
  const databaseVersion = Number(versionRow?.[0]);
  if (databaseVersion > migrations.length) {
    throw new NewerDatabaseError(databaseVersion, migrations.length);
  }
  // With foreign keys on, a migration that rebuilds a table would delete its child rows.
  await executor.execute('PRAGMA foreign_keys = OFF', []);
  for (const [index, statements] of migrations.entries()) {
    if (index >= databaseVersion) {
      await applyMigration(executor, statements, index + 1);
    }
  }
  await executor.execute('PRAGMA foreign_keys = ON', []);
}
