import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { DeviceLocale } from './deviceLocale';
import type { FileSharing } from './fileSharing';
import type { IngredientSource } from './ingredientSource';
import type { Keychain } from './keychain';
import type { KeyValueStore } from './keyValueStore';
import type { Notifications } from './notifications';
import type { SqlExecutor } from './sqlExecutor';

/** Everything that needs a device. Each entry point builds one set and passes it to `App`. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DateTimePicker: DateTimePickerComponent;
  deviceLocale: DeviceLocale;
  fileSharing: FileSharing;
  /** Returns a random UUID. */
  generateId: () => string;
  hideSplashScreen: () => Promise<void>;
  ingredientSource: IngredientSource;
  keychain: Keychain;
  keyValueStore: KeyValueStore;
  notifications: Notifications;
  openSqlExecutor: () => Promise<SqlExecutor>;
}
