import { screen } from '@testing-library/react-native';

import migrations from '../../db/migrations/statements.json';
import { openLedgerStore } from '../../db/store';
import { addDalHousehold } from '../../test/ledger/households';
import { TEST_NOW } from '../../test/ledger/testStore';
import { renderApp } from '../../test/renderApp';
import { findButton } from '../../test/screenActions';
import { KillableStorage } from '../../test/sync/KillableStorage';

/** Rebuilds a table, as drizzle-kit does to change a column. Between the drop and the rename it is gone. */
const NEXT_MIGRATION = [
  'CREATE TABLE new_servings AS SELECT * FROM servings',
  'DROP TABLE servings',
  'ALTER TABLE new_servings RENAME TO servings',
  'CREATE INDEX servings_by_time ON servings (served_at)',
];
const RELEASED_VERSION = migrations.length;

afterEach(() => migrations.splice(RELEASED_VERSION));

async function startWithServing() {
  const storage = await KillableStorage.create();
  const store = await openLedgerStore(storage.launch(), () => TEST_NOW);
  await addDalHousehold(store, { servedKatoris: 1.5 });
  const crashReporter = { reportError: jest.fn() };
  const app = await renderApp({ services: { ...storage.launch(), crashReporter } });
  await findButton(/2\.5 left/);
  return { ...app, storage };
}

test('a kill at each statement of a migration loses nothing', async () => {
  const { storage, services, restartApp } = await startWithServing();
  const readValues = sql => storage.connection.exec(sql)[0].values;
  const servingRows = readValues('SELECT * FROM servings');
  migrations.push(NEXT_MIGRATION);

  let stepCount = 0;
  Object.assign(services, storage.launch());
  while (readValues('PRAGMA user_version')[0][0] === RELEASED_VERSION) {
    storage.killAfter(stepCount++);
    await restartApp();
    Object.assign(services, storage.launch());
    expect(readValues('SELECT * FROM servings')).toEqual(servingRows);
  }
  await restartApp();

  expect(stepCount).toBeGreaterThan(NEXT_MIGRATION.length);
  expect(await findButton(/2\.5 left/)).toBeOnTheScreen();
});

test('a newer version’s database and key-value store stay unchanged', async () => {
  const { storage, services, restartApp } = await startWithServing();
  storage.connection.run(`PRAGMA user_version = ${RELEASED_VERSION + 1}`);
  const databaseFile = Buffer.from(storage.connection.export());
  const otherWrites = [
    jest.spyOn(services.keyValueStore, 'setMany'),
    jest.spyOn(services.keyValueStore, 'removeMany'),
    jest.spyOn(services.keychain, 'deleteSecret'),
  ];

  await restartApp();

  expect(screen.getByText('Update Degchi to continue')).toBeOnTheScreen();
  expect(databaseFile.equals(storage.connection.export())).toBe(true);
  expect(otherWrites.flatMap(write => write.mock.calls)).toEqual([]);
});
