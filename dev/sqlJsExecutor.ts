import type { BindParams, Database } from 'sql.js';

import type { SqlExecutor } from '../services/sqlExecutor';

/** Runs the app's SQL on SQLite compiled to WebAssembly, for the preview, tests and benchmarks. */
export function createSqlJsExecutor(connection: Database): SqlExecutor {
  return {
    execute: async (sql, params) => connection.exec(sql, params as BindParams)[0]?.values ?? [],
  };
}
