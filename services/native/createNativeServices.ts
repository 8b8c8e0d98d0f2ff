import BootSplash from 'react-native-bootsplash';
import { v7 as generateUuid } from 'uuid';

import { bundledIngredientSource } from '../ingredientSource';
import type { Services } from '../services';
import { createNativeConnectivity } from './connectivity';
import { startCrashReporter } from './crashReporter';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeDeviceLocale } from './deviceLocale';
import { nativeFileSharing } from './fileSharing';
import { nativeKeychain } from './keychain';
import { createNativeKeyValueStore } from './keyValueStore';
import { createNativeNotifications } from './notifications';
import { openNativeSqlExecutor } from './sqlExecutor';

interface NativeOptions extends Pick<Services, 'apiUrl' | 'billing'> {
  sentryDsn?: string;
}

/** Call once, outside any component: Android also starts the app without a screen. */
export function createNativeServices({ apiUrl, billing, sentryDsn }: NativeOptions): Services {
  const crashReporter = startCrashReporter(sentryDsn);
  return {
    apiUrl,
    billing,
    connectivity: createNativeConnectivity(),
    crashReporter,
    DateTimePicker: NativeDateTimePicker,
    deviceLocale: nativeDeviceLocale,
    fileSharing: nativeFileSharing,
    // Version 7 sorts by time, so a restore appends to each index, and a day's rows share pages.
    generateId: () => generateUuid(),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    ingredientSource: bundledIngredientSource,
    keychain: nativeKeychain,
    keyValueStore: createNativeKeyValueStore(),
    notifications: createNativeNotifications(crashReporter),
    openSqlExecutor: openNativeSqlExecutor,
  };
}
