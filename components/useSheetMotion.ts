import { useEffect, useEffectEvent, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, type ViewStyle } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_TIMING } from '../theme/motion';

const MIN_DRAG_DISTANCE = 8;
const DISMISS_DISTANCE = 100;
/** A release is projected this far ahead, so a short flick also dismisses the sheet. */
const PROJECTION_SECONDS = 0.15;

interface SheetMotion {
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  measurePanel: (event: LayoutChangeEvent) => void;
  dragGesture: PanGesture;
  isDismissing: boolean;
  /** Slides the sheet out, then calls `onClose`. */
  dismissSheet: () => void;
}

/**
 * The exit runs before `onClose`, so no modal is still closing when the caller presents the next
 * one. iOS would refuse to present it.
 */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const isMotionReduced = useReducedMotion();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const hiddenFraction = useSharedValue(1);
  const [isDismissing, setIsDismissing] = useState(false);

  const finishDismissal = useEffectEvent(() => {
    setIsDismissing(false);
    onClose();
  });
  useEffect(() => {
    hiddenFraction.set(withTiming(isDismissing ? 1 : 0, TRANSITION_TIMING));
    if (!isDismissing) {
      return undefined;
    }
    const timer = setTimeout(() => finishDismissal(), TRANSITION_TIMING.duration);
    return () => clearTimeout(timer);
  }, [hiddenFraction, isDismissing]);

  function dismissSheet(): void {
    if (isMotionReduced) {
      onClose();
    } else {
      setIsDismissing(true);
    }
  }

  const dragGesture = usePanGesture({
    activeOffsetY: MIN_DRAG_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      hiddenFraction.set(Math.max(translationY, 0) / panelHeight.get());
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      if (!canceled && translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE) {
        scheduleOnRN(dismissSheet);
      } else {
        hiddenFraction.set(withTiming(0, TRANSITION_TIMING));
      }
    },
  });

  return {
    scrimStyle: useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() })),
    panelStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: hiddenFraction.get() * panelHeight.get() }],
    })),
    measurePanel: event => panelHeight.set(event.nativeEvent.layout.height),
    dragGesture,
    isDismissing,
    dismissSheet,
  };
}
