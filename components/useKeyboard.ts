import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../theme/layout';

const KEYBOARD_GAP = 8;

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** 0 while the keyboard is hidden. On Android, it leaves out the navigation bar. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(getKeyboardHeight);

  useEffect(() => {
    function animateTo(nextHeight: number, event: KeyboardEvent): void {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(nextHeight);
    }
    // Only iOS sends the first two events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        animateTo(event.endCoordinates.height, event),
      ),
      Keyboard.addListener('keyboardWillHide', event => animateTo(0, event)),
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}

/**
 * The padding that lifts content above the keyboard, if that content already leaves
 * `useBottomInset()` empty. Edge-to-edge Android does not resize the window, and
 * `KeyboardAvoidingView` misses a keyboard that was open before it mounted.
 */
export function useKeyboardPadding(): number {
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  const emptyHeight = useBottomInset();
  const coveredHeight = keyboardHeight + (Platform.OS === 'android' ? insets.bottom : 0);
  return keyboardHeight > 0 ? Math.max(coveredHeight + KEYBOARD_GAP - emptyHeight, 0) : 0;
}
