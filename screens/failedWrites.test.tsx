import { screen, waitFor } from '@testing-library/react-native';

import { readLedgerSnapshot } from '../db/ledgerSnapshot';
import { resetSyncStates } from '../db/syncState';
import { renderKitchen, typeLines } from '../test/editor/editorActions';
import { addBatch } from '../test/ledger/factories';
import { fillFields, findButton, openTab, pressButton } from '../test/screenActions';
import { fillDatabase } from '../test/storage/fillDatabase';

async function openSettingsRow(name) {
  await openTab('Settings');
  await pressButton(name);
}

const forms = [
  {
    name: 'Cook a pot',
    async openForm() {
      await pressButton('Cook a pot');
      await typeLines('200 g lentils');
    },
    fields: { 'Dish name': 'Sambar', 'Amount made': '6' },
    saveLabel: 'Save pot',
    savedRows: { batches: [{ dishName: 'Dal' }, { dishName: 'Sambar', totalKcal: 680 }] },
  },
  {
    name: 'Log serving',
    openForm: () => pressButton('Serve Dal'),
    fields: { Asha: '2' },
    saveLabel: 'Log 1 serving',
    savedRows: { servings: [{ katoris: 2 }] },
  },
  {
    name: 'Add member',
    openForm: () => openSettingsRow('Add member'),
    fields: { Name: 'Ravi' },
    saveLabel: 'Save member',
    savedRows: { members: [{ name: 'Asha' }, { name: 'Ravi' }] },
  },
  {
    name: 'Add manually',
    async openForm() {
      await openSettingsRow('My ingredients');
      await pressButton('Add manually');
    },
    fields: { Name: 'Jaggery', Calories: '383', Protein: '0', Carbs: '98', Fat: '0' },
    saveLabel: 'Save ingredient',
    savedRows: { ingredients: [{ name: 'Jaggery' }] },
  },
  {
    name: 'Add reminder',
    async openForm() {
      await openSettingsRow(/^Reminders/);
      await pressButton('Add reminder');
    },
    fields: { Label: 'Log dinner' },
    saveLabel: 'Save reminder',
    savedRows: { reminders: [{ label: 'Log dinner' }] },
  },
];

/** Each failure returns the function that ends it. */
async function fillSqlite(services) {
  return fillDatabase(await services.openSqlExecutor());
}

function failKeyValueStore({ keyValueStore }) {
  const setMany = jest.spyOn(keyValueStore, 'setMany').mockRejectedValue(new Error('Disk full'));
  return () => setMany.mockRestore();
}

/** The ledger is linked to an account, so each write also needs the key-value store's queue. */
function startApp() {
  return renderKitchen({
    services: { crashReporter: { reportError: jest.fn() } },
    async seedLedger(store) {
      await addBatch(store);
      await resetSyncStates(store.database, { userId: 'user', epoch: 'epoch' });
    },
  });
}

describe.each([
  ['SQLite is full', fillSqlite],
  ['the key-value store fails', failKeyValueStore],
])('when %s', (_description, startFailure) => {
  test.each(forms)('$name says so, keeps its input and saves once on retry', async form => {
    const { services, store } = await startApp();
    const rowsBefore = await readLedgerSnapshot(store);
    const endFailure = await startFailure(services);
    await form.openForm();
    await fillFields(form.fields);

    await pressButton(form.saveLabel);

    await screen.findByText(/^Couldn’t save/);
    expect(await readLedgerSnapshot(store)).toEqual(rowsBefore);

    await endFailure();
    await pressButton(form.saveLabel);

    await waitFor(async () =>
      expect(await readLedgerSnapshot(store)).toMatchObject(form.savedRows),
    );
  });
});

test('the katori size sheet shows a failure of the key-value store, and saves on retry', async () => {
  const { services } = await startApp();
  await openSettingsRow(/^Katori size/);
  await fillFields({ 'Katori size in ml': '180' });
  const endFailure = failKeyValueStore(services);
  await pressButton('Save size');
  await screen.findAllByText(/^Couldn’t save/);

  endFailure();
  await pressButton('Save size');

  expect(await findButton('Katori size, 180 ml')).toBeOnTheScreen();
});
