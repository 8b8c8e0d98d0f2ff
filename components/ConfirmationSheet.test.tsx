import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderComponent } from '../test/renderComponent';
import { pressButton } from '../test/screenActions';
import { ConfirmationSheet } from './ConfirmationSheet';

async function renderSheet(props = {}) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  const text = { title: 'Delete Dal?', message: 'Its servings go too.', confirmLabel: 'Delete' };
  await renderComponent(<ConfirmationSheet isOpen {...text} {...handlers} {...props} />);
  return handlers;
}

test('Android’s back button closes the sheet without confirming', async () => {
  const { onClose, onConfirm } = await renderSheet();

  await fireEvent(screen.getByLabelText('Delete Dal?'), 'requestClose');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a pending confirmation ignores presses', async () => {
  const { onConfirm } = await renderSheet({ isPending: true });

  await pressButton('Delete');

  expect(onConfirm).not.toHaveBeenCalled();
});
