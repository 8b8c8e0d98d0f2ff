import { screen } from '@testing-library/react-native';

import { setBatchStatus } from '../../db/batches';
import { updateMember } from '../../db/members';
import { NO_TARGETS } from '../../domain/targets';
import { addBatch, addMember, addServing } from '../../test/ledger/factories';
import { renderApp } from '../../test/renderApp';
import { openTab, pressButton, pressRadio } from '../../test/screenActions';

const MONDAY_NOON = new Date(2027, 0, 4, 12).getTime();
const TUESDAY_NOON = new Date(2027, 0, 5, 12).getTime();

/** Asha eats 1 katori on Monday and 2 on Tuesday, when her target drops. The last is discarded. */
async function addWeek(store) {
  const memberId = await addMember(store, { kcalTarget: 2000 });
  const batchId = await addBatch(store, { cookedAt: MONDAY_NOON });
  await addServing(store, batchId, { memberId, servedAt: MONDAY_NOON });
  await addServing(store, batchId, { memberId, servedAt: TUESDAY_NOON, katoris: 2 });
  await setBatchStatus(store, { batchId, status: 'discarded' });
  const fields = { name: 'Asha', ...NO_TARGETS, kcalTarget: 1800 };
  await updateMember({ ...store, getNow: () => TUESDAY_NOON }, { memberId, fields });
}

async function openInsights() {
  await renderApp({ seedLedger: addWeek });
  await openTab('Insights');
  await screen.findByText('daily average, 2 days');
}

test('the average covers the completed days that have entries', async () => {
  await openInsights();

  expect(screen.getByText('255 kcal')).toBeOnTheScreen();
});

test('each bar is measured against the target of its own day', async () => {
  await openInsights();

  expect(screen.getByLabelText('Monday, 4 January: 170 of 2,000 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday, 5 January: 340 of 1,800 kcal')).toBeOnTheScreen();
});

test('choosing a macro changes the bars and the dish ranking', async () => {
  await openInsights();

  await pressRadio('Protein');

  expect(screen.getByLabelText('Monday, 4 January: 12 g')).toBeOnTheScreen();
  expect(screen.getByText('Where Asha’s protein came from')).toBeOnTheScreen();
});

test('the kitchen summary shows the share eaten and what was discarded', async () => {
  await openInsights();

  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dal, from 1 pot, 1 katori' })).toBeOnTheScreen();
});

test('stepping back reaches an earlier week', async () => {
  await openInsights();

  await pressButton('Previous week');

  expect(await screen.findByText('No servings in this week')).toBeOnTheScreen();
  expect(screen.getByText('28 Dec – 3 Jan 2027')).toBeOnTheScreen();
});

test('a month has a bar for each of its days', async () => {
  await openInsights();

  await pressRadio('Month');

  await screen.findByLabelText(/^Sunday, 31 January/);
  expect(screen.getAllByLabelText(/ January: /)).toHaveLength(31);
});
