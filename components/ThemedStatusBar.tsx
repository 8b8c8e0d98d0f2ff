import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { useIsDarkTheme } from '../theme/colors';

export function ThemedStatusBar(): ReactElement {
  return <StatusBar barStyle={useIsDarkTheme() ? 'light-content' : 'dark-content'} />;
}
