import { screen, waitFor } from '@testing-library/react-native';

import { addMember } from '../../test/ledger/factories';
import { renderApp } from '../../test/renderApp';
import { openTab, pressButton } from '../../test/screenActions';

async function exportEverything(shareFile) {
  await renderApp({
    seedLedger: addMember,
    services: { fileSharing: { shareFile }, crashReporter: { reportError: jest.fn() } },
  });
  await openTab('Settings');
  await pressButton('Export');
  await pressButton(/^Everything/);
}

test('the file goes to the share sheet', async () => {
  const shareFile = jest.fn().mockResolvedValue(undefined);

  await exportEverything(shareFile);

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  expect(shareFile.mock.calls[0][0].fileName).toBe('degchi-ledger-2027-01-10.json');
});

test('a failure is shown', async () => {
  await exportEverything(jest.fn().mockRejectedValue(new Error('ENOSPC')));

  expect(await screen.findByText(/Couldn’t make the file/)).toBeOnTheScreen();
});
