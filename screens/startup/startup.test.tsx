import { screen } from '@testing-library/react-native';

import { templateFile } from '../../assets/catalog/catalogFiles';
import { listMembers } from '../../db/members';
import { createIngredientSource } from '../../services/ingredientSource';
import { addMember } from '../../test/ledger/factories';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';

async function startWithAsha(services = {}) {
  const app = await renderApp({
    seedLedger: addMember,
    services: { crashReporter: { reportError: jest.fn() }, ...services },
  });
  await screen.findByText('Asha');
  return app;
}

test('start-up neither reads the catalog nor creates a search index', async () => {
  const readFoods = jest.fn();
  const files = Object.defineProperty({ ambiguousNames: [] }, 'foods', { get: readFoods });
  const ingredientSource = createIngredientSource(files, templateFile);
  jest.spyOn(ingredientSource, 'createIndex');

  await startWithAsha({ ingredientSource });

  expect(readFoods).not.toHaveBeenCalled();
  expect(ingredientSource.createIndex).not.toHaveBeenCalled();
});

test('a database that fails to open is reported, and opens unchanged on retry', async () => {
  const { services, restartApp } = await startWithAsha();
  const error = new Error('disk I/O error');
  jest.spyOn(services, 'openSqlExecutor').mockRejectedValueOnce(error);
  await restartApp();
  expect(screen.getByText('Your ledger didn’t open')).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);

  await pressButton('Try again');

  expect(await screen.findByText('Asha')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update and keeps its rows', async () => {
  const { services, store, restartApp } = await startWithAsha();
  const executor = await services.openSqlExecutor();
  await executor.execute('PRAGMA user_version = 999', []);

  await restartApp();

  expect(screen.getByText('Update Degchi to continue')).toBeOnTheScreen();
  expect(await listMembers(store.database)).toMatchObject([{ name: 'Asha' }]);
});

test('a failed read shows an error instead of an empty day', async () => {
  const { services, restartApp } = await startWithAsha();
  const executor = await services.openSqlExecutor();
  await executor.execute('ALTER TABLE servings RENAME TO unreadable_servings', []);

  await restartApp();

  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing cooked/)).toBeNull();
});

test('a rendering error is reported, and retry returns to the app', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Picker failed to render');
  const { services } = await startWithAsha({
    DateTimePicker: () => {
      throw error;
    },
  });
  await pressButton(/Pick a date/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);

  await pressButton('Try again');

  expect(await screen.findByText('Asha')).toBeOnTheScreen();
});
