import initSqlJs from 'sql.js';

import { createSqlJsExecutor } from '../../dev/sqlJsExecutor';
import { createLedgerServices } from './testStore';

const COUNTED_TABLES = ['batches', 'servings'];

/**
 * Opens `file` with an executor that counts the batch and serving rows that each SELECT visits.
 * A query plan cannot show this: an index range can still cover the whole table.
 */
export async function createCountingServices(file: Uint8Array) {
  const { Database } = await initSqlJs();
  const connection = new Database(file);
  const executor = createSqlJsExecutor(connection);
  const counter = { rowCount: 0, writePlans: [] };
  connection.create_function('count_row', _rowId => (counter.rowCount += 1));
  // A temporary view hides the table of the same name, and SQLite inlines it into the query.
  const createViews = COUNTED_TABLES.map(
    table =>
      `CREATE TEMP VIEW ${table} AS SELECT rowid, * FROM main.${table} WHERE count_row(rowid)`,
  );
  const dropViews = COUNTED_TABLES.map(table => `DROP VIEW temp.${table}`);

  async function execute(sql, params) {
    if (!/^\s*select/i.test(sql)) {
      const steps = await executor.execute(`EXPLAIN QUERY PLAN ${sql}`, params);
      counter.writePlans.push(...steps.map(step => step.at(-1)));
      return executor.execute(sql, params);
    }
    connection.run(createViews.join(';'));
    const rows = await executor.execute(sql, params);
    connection.run(dropViews.join(';'));
    return rows;
  }

  const services = {
    ...(await createLedgerServices()),
    openSqlExecutor: async () => ({ execute }),
  };
  return { services, counter };
}
