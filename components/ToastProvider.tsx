import { useFocusEffect } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { elevation } from '../theme/elevation';
import { useTabBarClearance } from '../theme/layout';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import type { ToastOptions } from './toast';
import { CompactText, Typography } from './Typography';
import { useKeyboardPadding } from './useKeyboard';

const FOOTER_GAP = 8;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const FooterHeightContext = createContext<number | null>(null);
const SetFooterHeightContext = createContext<((height: number | null) => void) | null>(null);

/** Keeps toasts above a footer of `height` points while the calling screen has focus. */
export function useToastClearance(height: number): void {
  const setFooterHeight = useContext(SetFooterHeightContext);
  useFocusEffect(
    useCallback(() => {
      setFooterHeight?.(height);
      return () => setFooterHeight?.(null);
    }, [height, setFooterHeight]),
  );
}

type ToastMessageProps = ToastConfigParams<Pick<ToastOptions, 'action'> | undefined>;

function ToastMessage({ type, text1, props, isVisible, hide }: ToastMessageProps): ReactNode {
  const footerHeight = useContext(FooterHeightContext);
  const tabBarClearance = useTabBarClearance();
  const barClearance = footerHeight === null ? tabBarClearance : footerHeight + FOOTER_GAP;
  const marginBottom = barClearance + useKeyboardPadding();
  const action = props?.action;

  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  if (!isVisible) {
    return null;
  }
  return (
    <View
      role="status"
      className="mx-page min-h-control flex-row items-center gap-2.5 self-stretch rounded-field bg-foreground px-4"
      style={[elevation.floating, { marginBottom }]}
    >
      <Icon glyph={type === 'danger' ? CircleAlert : CircleCheck} color="background" size={18} />
      <CompactText>
        <Typography variant="secondary" color="background" className="flex-1 py-3">
          {text1}
        </Typography>
        {action && (
          <LinkButton
            label={action.label}
            color="background"
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </CompactText>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: params => <ToastMessage {...params} />,
  danger: params => <ToastMessage {...params} />,
};

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [footerHeight, setFooterHeight] = useState<number | null>(null);
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <SetFooterHeightContext value={setFooterHeight}>{children}</SetFooterHeightContext>
      <FooterHeightContext value={footerHeight}>
        <Toast
          config={toastConfig}
          position="bottom"
          bottomOffset={0}
          // The library avoids the keyboard only on iOS, so `ToastMessage` does it on both platforms.
          avoidKeyboard={false}
          animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        />
      </FooterHeightContext>
    </>
  );
}
