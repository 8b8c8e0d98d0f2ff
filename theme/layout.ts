import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const MIN_BOTTOM_INSET = 12;
const CONTENT_GAP = 16;

/** The space to leave under a control at the bottom edge, also on phones with no home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** The bottom padding that lets a tab's last row scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + CONTENT_GAP;
}
