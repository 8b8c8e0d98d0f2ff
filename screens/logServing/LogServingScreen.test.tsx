import { screen } from '@testing-library/react-native';

import { setBatchStatus } from '../../db/batches';
import { listOpenBatches } from '../../db/batchQueries';
import { listServings } from '../../db/servingQueries';
import { getDayRange } from '../../domain/days';
import { setClock } from '../../test/clock';
import { pickDateTime } from '../../test/fakes/FakeDateTimePicker';
import { addBatch, addMember } from '../../test/ledger/factories';
import { addDalHousehold } from '../../test/ledger/households';
import { renderApp } from '../../test/renderApp';
import { fillFields, findButton, pressButton, pressRadio } from '../../test/screenActions';

const getTime = (day, hour, minute) => new Date(2027, 0, day, hour, minute).getTime();

async function serveDal({ servedKatoris = 0, now = undefined, hasRice = false } = {}) {
  const app = await renderApp({
    now,
    seedLedger: async store => {
      await addDalHousehold(store, { servedKatoris });
      if (hasRice) {
        await addBatch(store, { dishName: 'Rice' });
      }
    },
  });
  await pressButton('Serve Dal');
  await screen.findByText('Who had Dal?');
  return app;
}

async function listSavedServings(store, dayKey = '2027-01-10') {
  await screen.findByText(/^Logged/);
  return listServings(store.database, getDayRange(dayKey));
}

describe('saving', () => {
  test('1.5, 1 and 0.5 for two members and visitors give 255, 170 and 85 kcal', async () => {
    const { store } = await serveDal();

    await fillFields({ Asha: '1,5' });
    await pressButton('Increase Ravi', 'Increase Ravi', 'Increase Visitors', 'Log 3 servings');

    expect(await listSavedServings(store)).toMatchObject([
      { kcal: 255 },
      { kcal: 170 },
      { kcal: 85, memberId: null },
    ]);
  });

  test('Undo takes back the servings of every batch', async () => {
    await serveDal({ hasRice: true });
    await pressRadio(/^Rice/);
    await pressButton('Log 2 servings');
    await findButton(/^Rice, .*3 left/);

    await pressButton('Undo');

    expect(await screen.findAllByRole('button', { name: /4 left/ })).toHaveLength(2);
  });

  test('a failed write keeps the form, and a retry saves it', async () => {
    const { store, services } = await serveDal();
    await fillFields({ Asha: '2' });
    jest.spyOn(services.crashReporter, 'reportError').mockImplementation();
    const executor = await services.openSqlExecutor();
    jest.spyOn(executor, 'execute').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButton('Log 1 serving');
    await screen.findByText(/^Couldn’t save/);
    await pressButton('Log 1 serving');

    expect(await listSavedServings(store)).toMatchObject([{ katoris: 2 }]);
  });

  test('a batch that was closed elsewhere is refused', async () => {
    const { store } = await serveDal();
    const [batch] = await listOpenBatches(store.database);
    await setBatchStatus(store, { batchId: batch.id, status: 'discarded' });

    await pressButton('Log 1 serving');

    expect(await screen.findByText(/^Dal is marked discarded/)).toBeOnTheScreen();
  });

  test('closing with edited counts asks first', async () => {
    await serveDal();

    await pressButton('Increase Ravi', 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('counts', () => {
  test('with 0.5 left, a larger usual portion is lowered and the form says so', async () => {
    await serveDal({ servedKatoris: 3.5 });

    expect(screen.getByLabelText('Asha')).toHaveDisplayValue('0.5');
    expect(screen.getByText('Less than usual, to fit the 0.5 katoris left.')).toBeOnTheScreen();
  });

  test('edited counts survive a visit to another batch', async () => {
    await serveDal({ hasRice: true });
    await fillFields({ Ravi: '2' });

    await pressRadio(/^Rice/);
    await pressRadio(/^Dal/);

    expect(screen.getByLabelText('Ravi')).toHaveDisplayValue('2');
  });

  test('Clear leaves nothing to save', async () => {
    await serveDal();

    await pressButton('Clear');

    expect(screen.getByRole('button', { name: 'Log serving' })).toBeDisabled();
  });

  test.each(['1.3', 'two', ''])('the count "%s" blocks the save', async text => {
    const { store } = await serveDal();
    await fillFields({ Ravi: text });

    await pressButton('Log 1 serving');

    expect(screen.getByText('Use a whole or half number, like 1 or 1.5.')).toBeOnTheScreen();
    expect(await listOpenBatches(store.database)).toMatchObject([{ remainingKatoris: 4 }]);
  });

  test('saving returns to the batch that is short', async () => {
    await serveDal({ hasRice: true });
    await fillFields({ Asha: '5' });
    await pressRadio(/^Rice/);

    await pressButton('Log 2 servings');

    expect(await screen.findAllByText('Only 4 katoris left')).not.toHaveLength(0);
    expect(screen.getByText('Who had Dal?')).toBeOnTheScreen();
  });

  test('correcting the yield keeps the counts, which can then be saved', async () => {
    const { store } = await serveDal({ servedKatoris: 3.5 });
    await fillFields({ Asha: '1.5' });

    await pressButton('It made more', 'Save as 5 katoris');
    await screen.findByRole('radio', { name: /^Dal, 1.5 left/ });
    await pressButton('Log 1 serving');

    expect(await listSavedServings(store)).toMatchObject([
      { kcal: 3.5 * 136 },
      { kcal: 1.5 * 136 },
    ]);
  });

  test('the twelfth member can be served', async () => {
    await renderApp({
      seedLedger: async store => {
        for (let number = 1; number <= 12; number += 1) {
          await addMember(store, { name: `Member ${number}` });
        }
        await addBatch(store);
      },
    });

    await pressButton('Serve Dal', 'Clear', 'Increase Member 12', 'Log 1 serving');

    expect(await findButton(/^Dal, Member 12/)).toBeOnTheScreen();
  });
});

describe('time', () => {
  test('a form opened at 23:50 and saved at 00:30 counts on the new day', async () => {
    const { store } = await serveDal({ now: getTime(10, 23, 50) });
    setClock(getTime(11, 0, 30));

    await pressButton('Log 1 serving');

    expect(await listSavedServings(store, '2027-01-11')).toHaveLength(1);
  });

  test('at 00:20, a serving logged while viewing yesterday counts on yesterday', async () => {
    const { user, store } = await renderApp({
      now: getTime(13, 0, 20),
      seedLedger: ledger => addDalHousehold(ledger, { cookedAt: getTime(12, 20, 0) }),
    });

    await user.press(await screen.findByLabelText(/^Tuesday, 12 January/));
    await screen.findByText('Yesterday');
    await pressButton('Log serving', 'Log 1 serving');

    expect(await listSavedServings(store, '2027-01-12')).toMatchObject([
      { servedAt: getTime(12, 20, 0) },
    ]);
  });

  test('a time before cooking offers to move the cooking time', async () => {
    const { store } = await serveDal();
    await pressButton(/^When/, /^Time/);
    await pickDateTime(new Date(getTime(10, 12, 30)));

    await pressButton('Done', 'Log 1 serving', 'Move it and save');

    await screen.findByText('Logged 1 serving');
    expect(await listOpenBatches(store.database)).toMatchObject([
      { cookedAt: getTime(10, 12, 30) },
    ]);
  });
});

test('with no open batch, the screen leads to Cook a pot', async () => {
  await renderApp({ seedLedger: addMember });
  await pressButton('Log serving');
  await screen.findByText('No pots to serve from');

  await pressButton('Cook a pot');

  expect(await screen.findByLabelText('Dish name')).toBeOnTheScreen();
});
