import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../theme/layout';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { useRegisterOpenSheet } from './openSheets';
import { CompactText, Typography } from './Typography';
import { useKeyboardPadding } from './useKeyboard';
import { useSheetMotion } from './useSheetMotion';

const TOP_GAP = 24;
const CONTENT_PADDING = 8;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called once the close button, a swipe, a press outside or Android's back has slid it out. */
  onClose: () => void;
  /** Stays above the keyboard. A function receives the close button's handler. */
  footer?: ReactNode | ((dismissSheet: () => void) => ReactNode);
  /** Pass false if a child is a virtualised list. The sheet then takes the full height. */
  isScrollable?: boolean;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end' },
  fitContent: { flexShrink: 1 },
  fullHeight: { flex: 1 },
});

function OpenSheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  useRegisterOpenSheet();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + useKeyboardPadding();
  const { scrimStyle, panelStyle, measurePanel, dragGesture, isDismissing, dismissSheet } =
    useSheetMotion(onClose);

  return (
    // The modal has no transition of its own: iOS cannot present the next sheet during one.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismissSheet}
    >
      {/* On Android, a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={[styles.layer, { paddingTop: insets.top + TOP_GAP }]}>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="flex-1 bg-scrim/60"
            onPress={dismissSheet}
          />
        </Animated.View>
        <Animated.View
          style={[isScrollable ? styles.fitContent : styles.fullHeight, panelStyle]}
          onLayout={measurePanel}
        >
          <View
            className="shrink grow rounded-t-sheet border-t border-border bg-background"
            style={{ paddingBottom }}
            onAccessibilityEscape={dismissSheet}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-1 pt-2">
                <View className="h-1 w-9 self-center rounded-full bg-border-strong/50" />
                <View className="flex-row items-center gap-2 pl-page pr-2">
                  <Typography
                    role="heading"
                    variant="heading"
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    className="flex-1 py-2"
                  >
                    {title}
                  </Typography>
                  <IconButton icon={X} label="Close" variant="plain" onPress={dismissSheet} />
                </View>
              </View>
            </GestureDetector>
            {isScrollable ? (
              <FormScrollView paddingBottom={CONTENT_PADDING}>{children}</FormScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {footer && (
              <View className="gap-2.5 px-page pt-2">
                <CompactText>
                  {typeof footer === 'function' ? footer(dismissSheet) : footer}
                </CompactText>
              </View>
            )}
          </View>
        </Animated.View>
        {/* Blocks presses while the sheet slides out. */}
        {isDismissing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A bottom sheet. Its children unmount when it closes. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}
