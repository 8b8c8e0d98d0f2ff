import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../test/renderComponent';
import { ConfirmationSheet } from './ConfirmationSheet';

async function renderSheet(props = {}) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  const text = { title: 'Delete Dal?', message: 'Its servings go too.', confirmLabel: 'Delete' };
  const { user } = await renderComponent(
    <ConfirmationSheet isOpen {...text} {...handlers} {...props} />,
  );
  return { user, ...handlers };
}

test('Android’s back button closes the sheet without confirming', async () => {
  const { onClose, onConfirm } = await renderSheet();

  await fireEvent(screen.getByLabelText('Delete Dal?'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a pending confirmation ignores presses', async () => {
  const { user, onConfirm } = await renderSheet({ isPending: true });

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).not.toHaveBeenCalled();
});
