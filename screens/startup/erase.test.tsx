import { screen } from '@testing-library/react-native';

import { listMembers } from '../../db/members';
import { addMember } from '../../test/ledger/factories';
import { renderApp } from '../../test/renderApp';
import { fillFields, findButton, openTab, pressButton } from '../../test/screenActions';

async function failErase() {
  const app = await renderApp({
    seedLedger: addMember,
    services: { crashReporter: { reportError: jest.fn() } },
  });
  await openTab('Settings');
  await pressButton(/^Delete account,/);
  await fillFields({ 'Type DELETE to confirm': 'DELETE' });
  const executor = await app.services.openSqlExecutor();
  await executor.execute('PRAGMA query_only = ON', []);
  await pressButton('Erase this phone’s ledger');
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
  const { store, executor } = await failErase();
  await executor.execute('PRAGMA query_only = OFF', []);

  await pressButton('Try again');

  expect(await findButton('Email me a code')).toBeOnTheScreen();
  expect(await listMembers(store.database)).toEqual([]);
});
