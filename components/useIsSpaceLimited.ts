import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../theme/typography';
import { useKeyboardHeight } from './useKeyboard';

const MIN_WINDOW_HEIGHT = 560;

/** Whether the keyboard, a short window or large text leaves little room for the form. */
export function useIsSpaceLimited(): boolean {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  return isKeyboardVisible || height < MIN_WINDOW_HEIGHT || isLargeText;
}
