import { addBatch } from '../test/ledger/factories';
import { createLedgerServices, TEST_NOW } from '../test/ledger/testStore';
import { listOpenBatches } from './batchQueries';
import { migrateDatabase, NewerDatabaseError } from './migrate';
import migrations from './migrations/statements.json';
import { openLedgerStore } from './store';

let services;
let executor;

beforeEach(async () => {
  services = await createLedgerServices();
  executor = await services.openSqlExecutor();
  await addBatch(await openLedgerStore(services, () => TEST_NOW));
});

const readDishNames = () => executor.execute('SELECT dish_name FROM batches', []);

test('rows are there after reopening', async () => {
  const store = await openLedgerStore(services);

  expect(await listOpenBatches(store.database)).toMatchObject([{ dishName: 'Dal' }]);
});

test('a migration that fails halfway leaves the rows and the version unchanged', async () => {
  const failingMigration = ['DELETE FROM batches', 'SELECT * FROM missing_table'];

  await expect(migrateDatabase(executor, [...migrations, failingMigration])).rejects.toThrow();

  expect(await readDishNames()).toEqual([['Dal']]);
  expect(await executor.execute('PRAGMA user_version', [])).toEqual([[migrations.length]]);
});

test('a migration runs once', async () => {
  const nextMigrations = [...migrations, ["UPDATE batches SET dish_name = dish_name || ' tadka'"]];

  await migrateDatabase(executor, nextMigrations);
  await migrateDatabase(executor, nextMigrations);

  expect(await readDishNames()).toEqual([['Dal tadka']]);
});

test('a database from a newer version is refused and left untouched', async () => {
  await executor.execute(`PRAGMA user_version = ${migrations.length + 1}`, []);

  await expect(openLedgerStore(services)).rejects.toThrow(NewerDatabaseError);

  expect(await readDishNames()).toEqual([['Dal']]);
});

test('a migration that fills the disk names the cause', async () => {
  await executor.execute('PRAGMA max_page_count = 1', []);
  const largeMigration = ['UPDATE batches SET note = hex(zeroblob(9000)) WHERE rowid = 1'];

  const migration = migrateDatabase(executor, [...migrations, largeMigration]);

  await expect(migration).rejects.toThrow('database or disk is full');
});
