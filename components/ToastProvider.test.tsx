import { act, screen } from '@testing-library/react-native';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { showKeyboard } from '../test/device';
import { renderComponent } from '../test/renderComponent';
import { showToast } from './toast';
import { ToastProvider } from './ToastProvider';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

async function renderToast({ isMotionReduced = false } = {}) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  await renderComponent(<ToastProvider>{null}</ToastProvider>);
  await act(() => showToast({ message: 'Saved' }));
}

test('a toast stays above the keyboard', async () => {
  await renderToast();

  await showKeyboard(300);

  const { marginBottom } = StyleSheet.flatten(screen.getByText('Saved').parent.props.style);
  expect(marginBottom).toBeGreaterThan(300);
});

test('a toast does not slide when motion is reduced', async () => {
  const startTiming = jest.spyOn(Animated, 'timing');

  await renderToast({ isMotionReduced: true });

  expect(startTiming).toHaveBeenLastCalledWith(
    expect.anything(),
    expect.objectContaining({ toValue: 1, duration: 0 }),
  );
});
