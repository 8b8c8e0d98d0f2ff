import { screen, waitFor } from '@testing-library/react-native';

import { listMembers } from '../../db/members';
import { getSettings } from '../../db/settings';
import { addMember } from '../../test/ledger/factories';
import { renderApp } from '../../test/renderApp';

async function openSettingsRow(name: string | RegExp) {
  const app = await renderApp({ seedLedger: store => addMember(store, { kcalTarget: 1800 }) });
  await screen.findByRole('button', { name: 'Cook a pot' });
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await app.user.press(await screen.findByRole('button', { name }));
  return app;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('kitchen', () => {
  test('a new katori size is saved', async () => {
    const { user, store } = await openSettingsRow('Katori size, 150 ml');

    await user.press(getButton('Increase Katori size in ml'));
    await user.press(getButton('Save size'));

    await screen.findByRole('button', { name: 'Katori size, 160 ml' });
    expect(await getSettings(store)).toMatchObject({ katoriMl: 160 });
  });

  test('a new region changes the number format', async () => {
    const { user } = await openSettingsRow('Region, India');

    await user.paste(screen.getByLabelText('Search countries'), 'germ');
    await user.press(screen.getByRole('radio', { name: 'Germany' }));

    expect(await screen.findByRole('button', { name: 'Asha, 1.800 kcal' })).toBeOnTheScreen();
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
    await user.press(getButton('Save member'));

    expect(await screen.findByRole('button', { name: 'Ravi, 75 g protein' })).toBeOnTheScreen();
  });

  test('clearing a target removes it', async () => {
    const { user } = await openSettingsRow('Asha, 1,800 kcal');

    await user.clear(screen.getByLabelText('Calories'));
    await user.press(getButton('Save member'));

    expect(await screen.findByRole('button', { name: 'Asha, No targets' })).toBeOnTheScreen();
  });

  test('a target out of range is refused under its field', async () => {
    const { user, store } = await openSettingsRow('Asha, 1,800 kcal');

    await user.paste(screen.getByLabelText('Calories'), '10001');
    await user.press(getButton('Save member'));

    expect(await screen.findByText('Enter a number from 0 to 10,000.')).toBeOnTheScreen();
    expect(await listMembers(store.database)).toMatchObject([{ kcalTarget: 1800 }]);
  });

  test('a failed save says so and keeps the form', async () => {
    const { user, services } = await openSettingsRow('Add member');
    await user.paste(screen.getByLabelText('Name'), 'Ravi');
    services.crashReporter.reportError.mockImplementation();
    const executor = await services.openSqlExecutor();
    await executor.execute('PRAGMA query_only = ON', []);

    await user.press(getButton('Save member'));

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
  });

  test('"Keep editing" keeps what was typed', async () => {
    const { user } = await openSettingsRow('Add member');
    await user.paste(screen.getByLabelText('Name'), 'Ravi');

    await user.press(getButton('Close'));
    await user.press(getButton('Keep editing'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
  });

  test('"Discard" closes the form without saving', async () => {
    const { user, store } = await openSettingsRow('Add member');
    await user.paste(screen.getByLabelText('Name'), 'Ravi');

    await user.press(getButton('Close'));
    await user.press(getButton('Discard'));

    await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
    expect(await listMembers(store.database)).toHaveLength(1);
  });

  test('a member is removed after confirmation', async () => {
    const { user } = await openSettingsRow('Asha, 1,800 kcal');

    await user.press(getButton('Remove member'));
    await user.press(getButton('Remove'));

    expect(await screen.findByText('No one here yet')).toBeOnTheScreen();
  });
});
