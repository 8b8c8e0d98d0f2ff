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
import { fillInput, pressButtons } from '../../test/screenQueries';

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
  await pressButtons(app.user, 'Serve Dal');
  await screen.findByText('Who had Dal?');
  return app;
}

async function chooseBatch(user, name) {
  await user.press(screen.getByRole('radio', { name }));
}

async function listSavedServings(store, dayKey = '2027-01-10') {
  await screen.findByText(/^Logged/);
  return listServings(store.database, getDayRange(dayKey));
}

describe('saving', () => {
  test('1.5, 1 and 0.5 for two members and visitors give 255, 170 and 85 kcal', async () => {
    const { user, store } = await serveDal();

    await fillInput('Asha', '1,5');
    await pressButtons(
      user,
      'Increase Ravi',
      'Increase Ravi',
      'Increase Visitors',
      'Log 3 servings',
    );

    expect(await listSavedServings(store)).toMatchObject([
      { kcal: 255 },
      { kcal: 170 },
      { kcal: 85, memberId: null },
    ]);
  });

  test('Undo takes back the servings of every batch', async () => {
    const { user } = await serveDal({ hasRice: true });
    await chooseBatch(user, /^Rice/);
    await pressButtons(user, 'Log 2 servings');
    await screen.findByRole('button', { name: /^Rice, .*3 left/ });

    await pressButtons(user, 'Undo');

    expect(await screen.findAllByRole('button', { name: /4 left/ })).toHaveLength(2);
  });

  test('a failed write keeps the form, and a retry saves it', async () => {
    const { user, store, services } = await serveDal();
    await fillInput('Asha', '2');
    jest.spyOn(services.crashReporter, 'reportError').mockImplementation();
    const executor = await services.openSqlExecutor();
    jest.spyOn(executor, 'execute').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButtons(user, 'Log 1 serving');
    await screen.findByText(/^Couldn’t save/);
    await pressButtons(user, 'Log 1 serving');

    expect(await listSavedServings(store)).toMatchObject([{ katoris: 2 }]);
  });

  test('a batch that was closed elsewhere is refused', async () => {
    const { user, store } = await serveDal();
    const [batch] = await listOpenBatches(store.database);
    await setBatchStatus(store, { batchId: batch.id, status: 'discarded' });

    await pressButtons(user, 'Log 1 serving');

    expect(await screen.findByText(/^Dal is marked discarded/)).toBeOnTheScreen();
  });

  test('closing with edited counts asks first', async () => {
    const { user } = await serveDal();

    await pressButtons(user, 'Increase Ravi', 'Close');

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
    const { user } = await serveDal({ hasRice: true });
    await fillInput('Ravi', '2');

    await chooseBatch(user, /^Rice/);
    await chooseBatch(user, /^Dal/);

    expect(screen.getByLabelText('Ravi')).toHaveDisplayValue('2');
  });

  test('Clear leaves nothing to save', async () => {
    const { user } = await serveDal();

    await pressButtons(user, 'Clear');

    expect(screen.getByRole('button', { name: 'Log serving' })).toBeDisabled();
  });

  test.each(['1.3', 'two', ''])('the count "%s" blocks the save', async text => {
    const { user, store } = await serveDal();
    await fillInput('Ravi', text);

    await pressButtons(user, 'Log 1 serving');

    expect(screen.getByText('Use a whole or half number, like 1 or 1.5.')).toBeOnTheScreen();
    expect(await listOpenBatches(store.database)).toMatchObject([{ remainingKatoris: 4 }]);
  });

  test('saving returns to the batch that is short', async () => {
    const { user } = await serveDal({ hasRice: true });
    await fillInput('Asha', '5');
    await chooseBatch(user, /^Rice/);

    await pressButtons(user, 'Log 2 servings');

    expect(await screen.findAllByText('Only 4 katoris left')).not.toHaveLength(0);
    expect(screen.getByText('Who had Dal?')).toBeOnTheScreen();
  });

  test('correcting the yield keeps the counts, which can then be saved', async () => {
    const { user, store } = await serveDal({ servedKatoris: 3.5 });
    await fillInput('Asha', '1.5');

    await pressButtons(user, 'It made more', 'Save as 5 katoris');
    await screen.findByRole('radio', { name: /^Dal, 1.5 left/ });
    await pressButtons(user, 'Log 1 serving');

    expect(await listSavedServings(store)).toMatchObject([
      { kcal: 3.5 * 136 },
      { kcal: 1.5 * 136 },
    ]);
  });

  test('the twelfth member can be served', async () => {
    const { user } = await renderApp({
      seedLedger: async store => {
        for (let number = 1; number <= 12; number += 1) {
          await addMember(store, { name: `Member ${number}` });
        }
        await addBatch(store);
      },
    });

    await pressButtons(user, 'Serve Dal', 'Clear', 'Increase Member 12', 'Log 1 serving');

    expect(await screen.findByRole('button', { name: /^Dal, Member 12/ })).toBeOnTheScreen();
  });
});

describe('time', () => {
  test('a form opened at 23:50 and saved at 00:30 counts on the new day', async () => {
    const { user, store } = await serveDal({ now: getTime(10, 23, 50) });
    setClock(getTime(11, 0, 30));

    await pressButtons(user, 'Log 1 serving');

    expect(await listSavedServings(store, '2027-01-11')).toHaveLength(1);
  });

  test('at 00:20, a serving logged while viewing yesterday counts on yesterday', async () => {
    const { user, store } = await renderApp({
      now: getTime(13, 0, 20),
      seedLedger: ledger => addDalHousehold(ledger, { cookedAt: getTime(12, 20, 0) }),
    });

    await user.press(await screen.findByLabelText(/^Tuesday, 12 January/));
    await screen.findByText('Yesterday');
    await pressButtons(user, 'Log serving', 'Log 1 serving');

    expect(await listSavedServings(store, '2027-01-12')).toMatchObject([
      { servedAt: getTime(12, 20, 0) },
    ]);
  });

  test('a time before cooking offers to move the cooking time', async () => {
    const { user, store } = await serveDal();
    await pressButtons(user, /^When/, /^Time/);
    await pickDateTime(new Date(getTime(10, 12, 30)));

    await pressButtons(user, 'Done', 'Log 1 serving', 'Move it and save');

    await screen.findByText('Logged 1 serving');
    expect(await listOpenBatches(store.database)).toMatchObject([
      { cookedAt: getTime(10, 12, 30) },
    ]);
  });
});

test('with no open batch, the screen leads to Cook a pot', async () => {
  const { user } = await renderApp({ seedLedger: addMember });
  await pressButtons(user, 'Log serving');
  await screen.findByText('No pots to serve from');

  await pressButtons(user, 'Cook a pot');

  expect(await screen.findByLabelText('Dish name')).toBeOnTheScreen();
});
