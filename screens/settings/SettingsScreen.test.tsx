import { screen, waitFor } from '@testing-library/react-native';

import { listMembers } from '../../db/members';
import { getSettings } from '../../db/settings';
import { addMember } from '../../test/ledger/factories';
import { renderApp } from '../../test/renderApp';
import { findButton, openTab, pressButton, pressRadio } from '../../test/screenActions';

async function openSettingsRow(name: string | RegExp) {
  const app = await renderApp({ seedLedger: store => addMember(store, { kcalTarget: 1800 }) });
  await findButton('Cook a pot');
  await openTab('Settings');
  await pressButton(name);
  return app;
}

describe('kitchen', () => {
  test('a new katori size is saved', async () => {
    const { store } = await openSettingsRow('Katori size, 150 ml');

    await pressButton('Increase Katori size in ml');
    await pressButton('Save size');

    await findButton('Katori size, 160 ml');
    expect(await getSettings(store)).toMatchObject({ katoriMl: 160 });
  });

  test('a new region changes the number format', async () => {
    const { user } = await openSettingsRow('Region, India');

    await user.paste(screen.getByLabelText('Search countries'), 'germ');
    await pressRadio('Germany');

    expect(await findButton('Asha, 1.800 kcal')).toBeOnTheScreen();
  });
});

test('the nutrition sources carry the licence statement', async () => {
  await openSettingsRow('Nutrition sources');

  expect(screen.getByText(/licensed under the Open Government Licence v3.0/)).toBeOnTheScreen();
});

describe('household', () => {
  test('an added member is listed', async () => {
    const { user } = await openSettingsRow('Add member');

    await user.paste(screen.getByLabelText('Name'), ' Ravi ');
    await user.paste(screen.getByLabelText('Protein'), '75');
    await pressButton('Save member');

    expect(await findButton('Ravi, 75 g protein')).toBeOnTheScreen();
  });

  test('clearing a target removes it', async () => {
    const { user } = await openSettingsRow('Asha, 1,800 kcal');

    await user.clear(screen.getByLabelText('Calories'));
    await pressButton('Save member');

    expect(await findButton('Asha, No targets')).toBeOnTheScreen();
  });

  test('a target out of range is refused under its field', async () => {
    const { user, store } = await openSettingsRow('Asha, 1,800 kcal');

    await user.paste(screen.getByLabelText('Calories'), '10001');
    await pressButton('Save member');

    expect(await screen.findByText('Enter a number from 0 to 10,000.')).toBeOnTheScreen();
    expect(await listMembers(store.database)).toMatchObject([{ kcalTarget: 1800 }]);
  });

  test('a failed save says so and keeps the form', async () => {
    const { user, services } = await openSettingsRow('Add member');
    await user.paste(screen.getByLabelText('Name'), 'Ravi');
    services.crashReporter.reportError.mockImplementation();
    const executor = await services.openSqlExecutor();
    await executor.execute('PRAGMA query_only = ON', []);

    await pressButton('Save member');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
  });

  test('"Keep editing" keeps what was typed', async () => {
    const { user } = await openSettingsRow('Add member');
    await user.paste(screen.getByLabelText('Name'), 'Ravi');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
  });

  test('"Discard" closes the form without saving', async () => {
    const { user, store } = await openSettingsRow('Add member');
    await user.paste(screen.getByLabelText('Name'), 'Ravi');

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
    expect(await listMembers(store.database)).toHaveLength(1);
  });

  test('a member is removed after confirmation', async () => {
    await openSettingsRow('Asha, 1,800 kcal');

    await pressButton('Remove member');
    await pressButton('Remove');

    expect(await screen.findByText('No one here yet')).toBeOnTheScreen();
  });
});
