import { screen } from '@testing-library/react-native';

import { deleteMember } from '../../db/members';
import { pickDateTime } from '../../test/fakes/FakeDateTimePicker';
import { addDalHousehold } from '../../test/ledger/households';
import { TEST_NOW } from '../../test/ledger/testStore';
import { renderApp } from '../../test/renderApp';
import { fillFields, findButton, pressButton, pressRadio } from '../../test/screenActions';

const SERVING_ROW = /^Dal, Asha/;

async function openServing(seedLedger = store => addDalHousehold(store, { servedKatoris: 2 })) {
  const app = await renderApp({ seedLedger });
  await pressButton(SERVING_ROW);
  await findButton('Save changes');
  return app;
}

test('changing 2 katoris to 1 halves the kcal', async () => {
  await openServing();

  await fillFields({ Katoris: '1' });
  await pressButton('Save changes');

  expect(await findButton(/^Dal, Asha, 1 katori, .*170 kcal/)).toBeOnTheScreen();
});

test('lowering the last serving reopens a batch that had run out', async () => {
  await openServing(store => addDalHousehold(store, { servedKatoris: 4 }));

  await pressButton('Decrease Katoris', 'Decrease Katoris', 'Save changes');

  expect(await findButton(/^Dal, .* 1 left/)).toBeOnTheScreen();
});

test('a count past the remainder offers to correct the yield', async () => {
  await openServing();

  await fillFields({ Katoris: '4.5' });
  expect(screen.getByText('Only 4 katoris left')).toBeOnTheScreen();
  await pressButton('It made more');

  expect(screen.getByRole('button', { name: 'Save as 4.5 katoris' })).toBeOnTheScreen();
});

test('a count of 0 cannot be saved', async () => {
  await openServing();

  await fillFields({ Katoris: '0' });

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('the serving can move to another member', async () => {
  await openServing();

  await pressButton(/^Who had it/);
  await pressRadio('Ravi');
  await pressButton('Save changes');

  expect(await findButton(/^Dal, Ravi/)).toBeOnTheScreen();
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
  await openServing();
  await pressButton(/^When/, /^Time/);
  await pickDateTime(new Date(TEST_NOW - 60 * 60_000));

  await pressButton('Done', 'Save changes', 'Move it and save');

  expect(await findButton(/^Dal, 12:42 pm/)).toBeOnTheScreen();
});

test('Undo restores a deleted serving', async () => {
  await openServing();
  await pressButton('Delete serving');
  await findButton(/^Dal, .*4 left/);

  await pressButton('Undo');

  expect(await findButton(SERVING_ROW)).toBeOnTheScreen();
});

test('the serving links to its batch', async () => {
  await openServing();

  await pressButton(/^See the pot/);

  expect(await screen.findByText('2 katoris left')).toBeOnTheScreen();
});
