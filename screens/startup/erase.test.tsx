import { screen } from '@testing-library/react-native';

import { listMembers } from '../../db/members';
import { addMember } from '../../test/ledger/factories';
import { renderApp } from '../../test/renderApp';
import { fillInput, pressButtons } from '../../test/screenQueries';

async function failErase() {
  const app = await renderApp({
    seedLedger: addMember,
    services: { crashReporter: { reportError: jest.fn() } },
  });
  await app.user.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButtons(app.user, /^Delete account,/);
  await fillInput('Type DELETE to confirm', 'DELETE');
  const executor = await app.services.openSqlExecutor();
  await executor.execute('PRAGMA query_only = ON', []);
  await pressButtons(app.user, 'Erase this phone’s ledger');
  await screen.findByText('Your ledger isn’t erased yet');
  return { ...app, executor };
}

test('a failed erase allows no new entries, which the next launch would erase', async () => {
  await failErase();

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Try again' }),
  ]);
});

test('a retry finishes a failed erase', async () => {
  const { user, store, executor } = await failErase();
  await executor.execute('PRAGMA query_only = OFF', []);

  await pressButtons(user, 'Try again');

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  expect(await listMembers(store.database)).toEqual([]);
});
