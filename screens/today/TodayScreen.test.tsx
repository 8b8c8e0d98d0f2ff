import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { findBatch } from '../../db/batchQueries';
import { deleteMember, updateMember } from '../../db/members';
import { NO_TARGETS } from '../../domain/targets';
import { setClock } from '../../test/clock';
import { pickDateTime } from '../../test/fakes/FakeDateTimePicker';
import { addBatch, addMember, addServing } from '../../test/ledger/factories';
import { TEST_NOW } from '../../test/ledger/testStore';
import { renderApp, setAppState } from '../../test/renderApp';
import { findButton, pressButton, pressRadio } from '../../test/screenActions';

const EMPTY_MESSAGE = 'Nothing cooked today — add your first pot.';

/** Asha, and a pot of 4 katoris of 170 kcal from which she ate on the day it was cooked. */
async function openToday({ kcalTarget = 1800, ageInDays = 0, katoris = 1.5, now = TEST_NOW } = {}) {
  const ids = { memberId: '', batchId: '' };
  const cookedAt = TEST_NOW - ageInDays * millisecondsInDay;
  const app = await renderApp({
    now,
    seedLedger: async store => {
      ids.memberId = await addMember(store, { kcalTarget });
      ids.batchId = await addBatch(store, { cookedAt });
      await addServing(store, ids.batchId, { memberId: ids.memberId, katoris, servedAt: cookedAt });
    },
  });
  await findButton('Cook a pot');
  return { ...app, ...ids };
}

function findKcalRing(amountText: string) {
  return screen.findByLabelText(`Asha, Calories: ${amountText} kcal`);
}

describe('member cards', () => {
  test('the ring holds the day’s servings against the target', async () => {
    await openToday();

    expect(await findKcalRing('255 of 1,800')).toBeOnTheScreen();
    expect(screen.getByText('1,545 kcal to go')).toBeOnTheScreen();
  });

  test('a macro without a target shows only its total', async () => {
    await openToday();

    expect(screen.getByLabelText('Asha, Protein: 18 g')).toBeOnTheScreen();
  });

  test('a member without targets shows their total', async () => {
    await openToday({ kcalTarget: 0 });

    expect(screen.getByText('eaten so far')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Calories/)).toBeNull();
  });

  test('a member over the target sees by how much', async () => {
    await openToday({ kcalTarget: 200 });

    expect(screen.getByText('55 kcal over')).toBeOnTheScreen();
  });

  test('other people’s servings do not count for a member', async () => {
    await renderApp({
      seedLedger: async store => {
        const batchId = await addBatch(store);
        await addMember(store, { kcalTarget: 1800 });
        await addServing(store, batchId, { memberId: await addMember(store, { name: 'Ravi' }) });
        await addServing(store, batchId, { memberId: null });
      },
    });

    expect(await findKcalRing('0 of 1,800')).toBeOnTheScreen();
  });

  test('a past day keeps the target that applied then', async () => {
    const { store, memberId, restartApp } = await openToday({ ageInDays: 1 });
    const fields = { ...NO_TARGETS, name: 'Asha', kcalTarget: 1500 };
    await updateMember(store, { memberId, fields });
    await restartApp();
    await findKcalRing('0 of 1,500');

    await pressRadio('Saturday, 9 January');

    expect(await findKcalRing('255 of 1,800')).toBeOnTheScreen();
  });
});

describe('days', () => {
  test('the picker opens a day beyond the strip', async () => {
    await openToday({ ageInDays: 20 });

    await pressButton(/Pick a date/);
    await pickDateTime(new Date(2026, 11, 21));

    expect(await findKcalRing('255 of 1,800')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back to today' })).toBeOnTheScreen();
  });

  test('the strip offers yesterday on a Monday', async () => {
    await openToday({ now: TEST_NOW + millisecondsInDay });

    expect(screen.getByRole('radio', { name: 'Sunday, 10 January' })).toBeOnTheScreen();
  });

  test('resuming the next morning shows the new date with the leftovers', async () => {
    await openToday({ now: new Date(2027, 0, 10, 23, 50).getTime() });
    await pressRadio('Friday, 8 January');
    await screen.findByText('Nothing cooked on this day.');
    await setAppState('background');

    setClock(new Date(2027, 0, 11, 7));
    await setAppState('active');

    expect(await screen.findByText('1 day old')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Monday, 11 January' })).toBeChecked();
    expect(await findKcalRing('0 of 1,800')).toBeOnTheScreen();
  });
});

describe('pots', () => {
  test('an open pot shows what is left and can be served', async () => {
    await openToday();

    expect(screen.getByText('2.5 left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Serve Dal' })).toBeOnTheScreen();
  });

  test('a pot that ran out today is listed as finished', async () => {
    await openToday({ katoris: 4 });

    expect(screen.getByText('Finished')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Serve Dal' })).toBeNull();
  });

  test('with only leftovers, the empty message shows too', async () => {
    await openToday({ ageInDays: 2 });

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('2 days old')).toBeOnTheScreen();
  });

  test('a pot that is two days old is not offered for closing', async () => {
    await openToday({ ageInDays: 2 });

    expect(screen.queryByText('Mark finished')).toBeNull();
  });

  test.each(['finished', 'discarded'])('an older pot can be marked %s', async status => {
    const { store, batchId } = await openToday({ ageInDays: 3 });

    await pressButton(`Mark ${status}: Dal`);

    await screen.findByText(`Dal marked ${status}`);
    await waitFor(() => expect(screen.queryByText('In the kitchen')).toBeNull());
    expect(await findBatch(store.database, batchId)).toMatchObject({ status });
  });

  test('Undo reopens a discarded pot', async () => {
    await openToday({ ageInDays: 3 });
    await pressButton('Mark discarded: Dal');
    await waitFor(() => expect(screen.queryByText('In the kitchen')).toBeNull());

    await pressButton('Undo');

    expect(await screen.findByText('2.5 left')).toBeOnTheScreen();
  });
});

test('a removed member’s serving stays in the list, labelled', async () => {
  const { store, memberId, restartApp } = await openToday();
  await deleteMember(store, memberId);

  await restartApp();

  expect(await screen.findByText(/^Asha \(removed member\) · 1.5 katoris/)).toBeOnTheScreen();
});
