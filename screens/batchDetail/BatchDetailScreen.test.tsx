import { screen } from '@testing-library/react-native';

import { deleteBatch } from '../../db/batches';
import { listOpenBatches } from '../../db/batchQueries';
import { addDalHousehold, addOverServedHousehold } from '../../test/ledger/households';
import { renderApp } from '../../test/renderApp';
import { findButton, pressButton } from '../../test/screenActions';

const DAL_ROW = /^Dal, .*kcal a katori/;

async function openBatch(seedLedger = store => addDalHousehold(store, { servedKatoris: 1.5 })) {
  const app = await renderApp({ seedLedger });
  await pressButton(DAL_ROW);
  await screen.findByText('Whole pot: 680 kcal');
  return app;
}

test('shows the remainder, the nutrition, the servings and the ingredients', async () => {
  await openBatch();

  expect(screen.getByText('2.5 katoris left')).toBeOnTheScreen();
  expect(screen.getByText('170 kcal')).toBeOnTheScreen();
  expect(await findButton(/^Asha, 1.5 katoris, .*255 kcal/)).toBeOnTheScreen();
  expect(screen.getByText('Toor dal')).toBeOnTheScreen();
});

test('a batch marked finished cannot be served', async () => {
  await openBatch();

  await pressButton('More actions', /^Mark finished/);

  expect(await screen.findByText('2.5 katoris not logged')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log serving' })).toBeNull();
});

test.each(['Undo', 'Reopen'])('%s opens a discarded batch again', async buttonName => {
  await openBatch();
  await pressButton('More actions', /^Mark discarded/);
  await screen.findByText('2.5 katoris discarded');

  await pressButton(buttonName);

  expect(await screen.findByText('2.5 katoris left')).toBeOnTheScreen();
});

test('a batch with nothing left is finished and cannot be reopened', async () => {
  await openBatch(store => addDalHousehold(store, { servedKatoris: 4 }));

  expect(screen.getByText('Finished')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
});

test('the delete confirmation names the servings that go with the batch', async () => {
  await openBatch();

  await pressButton('More actions', 'Delete');

  expect(screen.getByText(/1.5 katoris already served/)).toBeOnTheScreen();
});

test('Undo restores a deleted batch with its servings', async () => {
  await openBatch();
  await pressButton('More actions', 'Delete', 'Delete pot');
  await screen.findByText(/^Nothing cooked today/);

  await pressButton('Undo');

  expect(await findButton(/^Dal, Asha/)).toBeOnTheScreen();
});

test('Cook again opens the editor with the batch’s dish', async () => {
  await openBatch();

  await pressButton('Cook again');

  expect(await screen.findByLabelText('Dish name')).toHaveDisplayValue('Dal');
});

test('an over-served batch shows 0 left and offers the yield that covers its servings', async () => {
  await openBatch(addOverServedHousehold);
  expect(screen.getByText('0 katoris left')).toBeOnTheScreen();

  await pressButton('It made more', 'Save as 5 katoris');

  expect(await screen.findByText('of 5 · 150 ml each')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'It made more' })).toBeNull();
});

test('a yield below what is served is refused in the sheet', async () => {
  await openBatch(store => addDalHousehold(store, { servedKatoris: 4 }));

  await pressButton(
    'More actions',
    /^Correct the yield/,
    'Decrease Whole pot',
    'Save as 3.5 katoris',
  );

  expect(await screen.findByRole('alert')).toHaveTextContent('4 katoris already served');
});

test('a batch that was deleted elsewhere says so', async () => {
  const { store } = await renderApp({ seedLedger: addDalHousehold });
  await findButton(DAL_ROW);
  const [batch] = await listOpenBatches(store.database);
  await deleteBatch(store, batch.id);

  await pressButton(DAL_ROW);

  expect(await screen.findByText('This pot was deleted')).toBeOnTheScreen();
});
