import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset, useTabBarClearance } from '../theme/layout';
import { FormScrollView } from './FormScrollView';
import { useKeyboardPadding } from './useKeyboard';

interface ScreenProps {
  /** Stays above the scrolling content, usually a `TitleBar`. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard, usually a `FooterPanel`. */
  footer?: ReactNode;
  /** Pass false if a child is a virtualised list. It then sets its own padding. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  /** For artwork that reaches the top edge. */
  isUnderStatusBar?: boolean;
  children: ReactNode;
}

const FOOTER_GAP = 16;

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  isUnderStatusBar = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingTop = isUnderStatusBar ? 0 : insets.top;
  const paddingBottom = useKeyboardPadding();
  const tabBarClearance = useTabBarClearance();
  const edgeClearance = useBottomInset() + FOOTER_GAP;
  const paddingWithoutFooter = hasTabBar ? tabBarClearance : edgeClearance;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop, paddingBottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header}
      {isScrollable ? (
        <FormScrollView paddingBottom={footer ? FOOTER_GAP : paddingWithoutFooter}>
          {children}
        </FormScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer}
    </View>
  );
}
