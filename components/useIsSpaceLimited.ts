import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../theme/typography';

const MIN_WINDOW_HEIGHT = 560;

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Whether the keyboard, a short window or large text leaves little room for the form. */
export function useIsSpaceLimited(): boolean {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return isKeyboardVisible || height < MIN_WINDOW_HEIGHT || isLargeText;
}
