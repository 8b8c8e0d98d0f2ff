import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../theme/layout';
import { TRANSITION_TIMING } from '../theme/motion';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { useRegisterOpenSheet } from './openSheets';
import { Typography } from './Typography';
import { useKeyboardPadding } from './useKeyboard';

const SLIDE_DISTANCE = 80;
const TOP_GAP = 24;
const CONTENT_PADDING = 8;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called by the close button, a press outside the sheet and Android's back button. */
  onClose: () => void;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** Pass false if a child is a virtualised list. The sheet then takes the full height. */
  isScrollable?: boolean;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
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
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  useEffect(() => progress.set(withTiming(1, TRANSITION_TIMING)), [progress]);

  return (
    // The modal has no transition of its own: iOS cannot present the next sheet during one.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} className="flex-1 bg-scrim/60" onPress={onClose} />
      </Animated.View>
      <View style={[styles.layer, { paddingTop: insets.top + TOP_GAP }]}>
        <Animated.View style={[isScrollable ? styles.fitContent : styles.fullHeight, panelStyle]}>
          <View
            className="shrink grow rounded-t-sheet bg-background"
            style={{ paddingBottom }}
            onAccessibilityEscape={onClose}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-page pr-2 pt-3">
              <Typography role="heading" variant="heading" className="flex-1 py-2">
                {title}
              </Typography>
              <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />
            </View>
            {isScrollable ? (
              <FormScrollView paddingBottom={CONTENT_PADDING}>{children}</FormScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {footer && <View className="gap-2.5 px-page pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}

/** A bottom sheet. Its children unmount when it closes. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}
