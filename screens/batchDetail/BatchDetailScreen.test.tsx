import { screen } from '@testing-library/react-native';

import { deleteBatch } from '../../db/batches';
import { listOpenBatches } from '../../db/batchQueries';
import { addDalHousehold, addOverServedHousehold } from '../../test/ledger/households';
import { renderApp } from '../../test/renderApp';
import { pressButtons } from '../../test/screenQueries';

const DAL_ROW = /^Dal, .*kcal a katori/;

async function openBatch(seedLedger = store => addDalHousehold(store, { servedKatoris: 1.5 })) {
  const app = await renderApp({ seedLedger });
  await pressButtons(app.user, DAL_ROW);
  await screen.findByText('Whole pot: 680 kcal');
  return app;
}

test('shows the remainder, the nutrition, the servings and the ingredients', async () => {
  await openBatch();

  expect(screen.getByText('2.5 katoris left')).toBeOnTheScreen();
  expect(screen.getByText('170 kcal')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Asha, 1.5 katoris, .*255 kcal/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Toor dal')).toBeOnTheScreen();
});

test('a batch marked finished cannot be served', async () => {
  const { user } = await openBatch();

  await pressButtons(user, 'More actions', /^Mark finished/);

  expect(await screen.findByText('2.5 katoris not logged')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log serving' })).toBeNull();
});

test.each(['Undo', 'Reopen'])('%s opens a discarded batch again', async buttonName => {
  const { user } = await openBatch();
  await pressButtons(user, 'More actions', /^Mark discarded/);
  await screen.findByText('2.5 katoris discarded');

  await pressButtons(user, buttonName);

  expect(await screen.findByText('2.5 katoris left')).toBeOnTheScreen();
});

test('a batch with nothing left is finished and cannot be reopened', async () => {
  await openBatch(store => addDalHousehold(store, { servedKatoris: 4 }));

  expect(screen.getByText('Finished')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
});

test('the delete confirmation names the servings that go with the batch', async () => {
  const { user } = await openBatch();

  await pressButtons(user, 'More actions', 'Delete');

  expect(screen.getByText(/1.5 katoris already served/)).toBeOnTheScreen();
});

test('Undo restores a deleted batch with its servings', async () => {
  const { user } = await openBatch();
  await pressButtons(user, 'More actions', 'Delete', 'Delete pot');
  await screen.findByText(/^Nothing cooked today/);

  await pressButtons(user, 'Undo');

  expect(await screen.findByRole('button', { name: /^Dal, Asha/ })).toBeOnTheScreen();
});

test('Cook again opens the editor with the batch’s dish', async () => {
  const { user } = await openBatch();

  await pressButtons(user, 'Cook again');

  expect(await screen.findByLabelText('Dish name')).toHaveDisplayValue('Dal');
});

test('an over-served batch shows 0 left and offers the yield that covers its servings', async () => {
  const { user } = await openBatch(addOverServedHousehold);
  expect(screen.getByText('0 katoris left')).toBeOnTheScreen();

  await pressButtons(user, 'It made more', 'Save as 5 katoris');

  expect(await screen.findByText('of 5 · 150 ml each')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'It made more' })).toBeNull();
});

test('a yield below what is served is refused in the sheet', async () => {
  const { user } = await openBatch(store => addDalHousehold(store, { servedKatoris: 4 }));

  await pressButtons(
    user,
    'More actions',
    /^Correct the yield/,
    'Decrease Whole pot',
    'Save as 3.5 katoris',
  );

  expect(await screen.findByRole('alert')).toHaveTextContent('4 katoris already served');
});

test('a batch that was deleted elsewhere says so', async () => {
  const { user, store } = await renderApp({ seedLedger: addDalHousehold });
  await screen.findByRole('button', { name: DAL_ROW });
  const [batch] = await listOpenBatches(store.database);
  await deleteBatch(store, batch.id);

  await pressButtons(user, DAL_ROW);

  expect(await screen.findByText('This pot was deleted')).toBeOnTheScreen();
});
