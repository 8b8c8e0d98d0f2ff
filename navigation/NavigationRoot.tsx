import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useHideSplashScreen } from '../hooks/device/useHideSplashScreen';
import { useReminderTriggers } from '../hooks/ledger/useReminders';
import { useIsDarkTheme, usePalette } from '../theme/colors';
import { RootStack } from './RootStack';

/** The navigators paint these colours behind screens during transitions. */
function useNavigationTheme(): Theme {
  const palette = usePalette();
  const isDark = useIsDarkTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.foreground,
        border: palette.border,
        notification: palette.primary,
      },
    }),
    [isDark, palette],
  );
}

export function NavigationRoot(): ReactElement {
  useHideSplashScreen();
  useReminderTriggers();
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <RootStack />
    </NavigationContainer>
  );
}
