import type { PhoneControls } from './phone/phoneControls';
import type { installApp } from './phone/storage';

declare global {
  interface Window {
    /** Set once the app has started. */
    phone: PhoneControls;
    /** Set on the `?stopped` page. */
    installApp: typeof installApp;
  }
}
