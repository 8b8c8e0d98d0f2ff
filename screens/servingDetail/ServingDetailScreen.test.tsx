import { screen } from '@testing-library/react-native';

import { deleteMember } from '../../db/members';
import { pickDateTime } from '../../test/fakes/FakeDateTimePicker';
import { addDalHousehold } from '../../test/ledger/households';
import { TEST_NOW } from '../../test/ledger/testStore';
import { renderApp } from '../../test/renderApp';
import { fillInput, pressButtons } from '../../test/screenQueries';

const SERVING_ROW = /^Dal, Asha/;

async function openServing(seedLedger = store => addDalHousehold(store, { servedKatoris: 2 })) {
  const app = await renderApp({ seedLedger });
  await pressButtons(app.user, SERVING_ROW);
  await screen.findByRole('button', { name: 'Save changes' });
  return app;
}

test('changing 2 katoris to 1 halves the kcal', async () => {
  const { user } = await openServing();

  await fillInput('Katoris', '1');
  await pressButtons(user, 'Save changes');

  expect(
    await screen.findByRole('button', { name: /^Dal, Asha, 1 katori, .*170 kcal/ }),
  ).toBeOnTheScreen();
});

test('lowering the last serving reopens a batch that had run out', async () => {
  const { user } = await openServing(store => addDalHousehold(store, { servedKatoris: 4 }));

  await pressButtons(user, 'Decrease Katoris', 'Decrease Katoris', 'Save changes');

  expect(await screen.findByRole('button', { name: /^Dal, .* 1 left/ })).toBeOnTheScreen();
});

test('a count past the remainder offers to correct the yield', async () => {
  const { user } = await openServing();

  await fillInput('Katoris', '4.5');
  expect(screen.getByText('Only 4 katoris left')).toBeOnTheScreen();
  await pressButtons(user, 'It made more');

  expect(screen.getByRole('button', { name: 'Save as 4.5 katoris' })).toBeOnTheScreen();
});

test('a count of 0 cannot be saved', async () => {
  await openServing();

  await fillInput('Katoris', '0');

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('the serving can move to another member', async () => {
  const { user } = await openServing();

  await pressButtons(user, /^Who had it/);
  await user.press(await screen.findByRole('radio', { name: 'Ravi' }));
  await pressButtons(user, 'Save changes');

  expect(await screen.findByRole('button', { name: /^Dal, Ravi/ })).toBeOnTheScreen();
});

test('a removed member’s serving keeps their label', async () => {
  await openServing(async store => {
    const { ashaId } = await addDalHousehold(store, { servedKatoris: 2 });
    await deleteMember(store, ashaId);
  });

  expect(
    screen.getByRole('button', { name: 'Who had it, Asha (removed member)' }),
  ).toBeOnTheScreen();
});

test('a time before cooking offers to move the cooking time', async () => {
  const { user } = await openServing();
  await pressButtons(user, /^When/, /^Time/);
  await pickDateTime(new Date(TEST_NOW - 60 * 60_000));

  await pressButtons(user, 'Done', 'Save changes', 'Move it and save');

  expect(await screen.findByRole('button', { name: /^Dal, 12:42 pm/ })).toBeOnTheScreen();
});

test('Undo restores a deleted serving', async () => {
  const { user } = await openServing();
  await pressButtons(user, 'Delete serving');
  await screen.findByRole('button', { name: /^Dal, .*4 left/ });

  await pressButtons(user, 'Undo');

  expect(await screen.findByRole('button', { name: SERVING_ROW })).toBeOnTheScreen();
});

test('the serving links to its batch', async () => {
  const { user } = await openServing();

  await pressButtons(user, /^See the pot/);

  expect(await screen.findByText('2 katoris left')).toBeOnTheScreen();
});
