import { openLedgerStore, type Database } from '../../db/store';
import { createLedgerServices } from './testStore';

/** Returns the steps of SQLite's plan for the first statement that `runQuery` executes. */
export async function getQueryPlan(runQuery: (database: Database) => Promise<unknown>) {
  const services = await createLedgerServices();
  const store = await openLedgerStore(services);
  const executor = await services.openSqlExecutor();
  const execute = jest.spyOn(executor, 'execute');
  await runQuery(store.database);
  const [sql, params] = execute.mock.calls[0];
  const rows = await executor.execute(`EXPLAIN QUERY PLAN ${sql}`, params);
  return rows.map(row => String(row.at(-1)));
}
