import { open, type Scalar } from '@op-engineering/op-sqlite';

import type { SqlExecutor } from '../sqlExecutor';

export async function openNativeSqlExecutor(): Promise<SqlExecutor> {
  const connection = open({ name: 'ledger.sqlite' });
  // Android 12 and older have no temporary directory, so a large write or sort fails with an I/O
  // error when SQLite spills to a file.
  await connection.executeRaw('PRAGMA temp_store = MEMORY');
  return {
    execute: async (sql, params) => (await connection.executeRaw(sql, params as Scalar[])).rawRows,
  };
}
