/** One SQLite connection. */
export interface SqlExecutor {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, params: unknown[]): Promise<unknown[][]>;
}
