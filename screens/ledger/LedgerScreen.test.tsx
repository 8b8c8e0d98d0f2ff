import { screen, waitFor } from '@testing-library/react-native';

import { deleteMember } from '../../db/members';
import { pickDateTime } from '../../test/fakes/FakeDateTimePicker';
import { addBatch, addMember, addServing } from '../../test/ledger/factories';
import { renderApp } from '../../test/renderApp';
import { fillFields, openTab, pressButton, pressRadio } from '../../test/screenActions';

const FRIDAY_NOON = new Date(2027, 0, 8, 12).getTime();

async function addTwoDays(store) {
  const ashaId = await addMember(store);
  const raviId = await addMember(store, { name: 'Ravi' });
  const kheerId = await addBatch(store, { dishName: 'Kheer', cookedAt: FRIDAY_NOON });
  await addServing(store, kheerId, { memberId: raviId, katoris: 4, servedAt: FRIDAY_NOON });
  await addServing(store, await addBatch(store), { memberId: ashaId, katoris: 1.5 });
  await deleteMember(store, raviId);
}

async function openLedger(seedLedger = addTwoDays) {
  await renderApp({ seedLedger });
  await openTab('Ledger');
}

test('an empty ledger says how to start', async () => {
  await openLedger(addMember);

  expect(await screen.findByText('Your ledger starts with a pot')).toBeOnTheScreen();
});

test('each day shows its batches and eaten kcal', async () => {
  await openLedger();

  expect(await screen.findByText('1 pot · 255 kcal eaten')).toBeOnTheScreen();
  expect(screen.getByText('1 pot · 680 kcal eaten')).toBeOnTheScreen();
});

test('a removed member can still be filtered', async () => {
  await openLedger();

  await pressRadio('Ravi (removed member)');

  expect(await screen.findByText('680 kcal eaten')).toBeOnTheScreen();
  expect(screen.queryByText(/255 kcal eaten/)).toBeNull();
});

test('a search without a match names the query', async () => {
  await openLedger();

  await pressButton('Search');
  await fillFields({ 'Search by dish': 'rasam' });

  expect(await screen.findByText('Nothing found for “rasam”')).toBeOnTheScreen();
});

test('a jump to a date hides later days', async () => {
  await openLedger();
  await screen.findByText('1 pot · 255 kcal eaten');

  await pressButton('Jump to a date');
  await pickDateTime(new Date(FRIDAY_NOON));

  await waitFor(() => expect(screen.queryByText(/255 kcal eaten/)).toBeNull());
  expect(screen.getByText('1 pot · 680 kcal eaten')).toBeOnTheScreen();
});
