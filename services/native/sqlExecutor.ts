import { open, type Scalar } from '@op-engineering/op-sqlite';

import type { SqlExecutor } from '../sqlExecutor';

export async function openNativeSqlExecutor(): Promise<SqlExecutor> {
  const connection = open({ name: 'ledger.sqlite' });
  return {
    execute: async (sql, params) => (await connection.executeRaw(sql, params as Scalar[])).rawRows,
  };
}
