import { FakeBilling } from '../../FakeBilling';
import { FakeConnectivity } from '../../FakeConnectivity';
import { FakeNotifications } from '../../FakeNotifications';
import { hasOfflineCookie, OFFLINE_COOKIE_NAME } from '../offlineCookie.mts';
import { NOTIFICATION_STATE_KEY } from './storage';
import { showNotification } from './systemBars';

const BILLING_STATE_KEY = 'billing';

/** The simulated phone's state outside the app. It survives a reload. */
export class PhoneControls {
  readonly apiUrl = `${location.origin}/api`;
  readonly billing = new FakeBilling(this.apiUrl);
  readonly connectivity = new FakeConnectivity();
  readonly notifications = new FakeNotifications();

  constructor() {
    this.connectivity.setOnline(!this.isOffline());
    this.notifications.setState(JSON.parse(localStorage.getItem(NOTIFICATION_STATE_KEY) ?? '{}'));
    this.notifications.onStateChange = state => {
      localStorage.setItem(NOTIFICATION_STATE_KEY, JSON.stringify(state));
    };
    this.billing.setState(JSON.parse(localStorage.getItem(BILLING_STATE_KEY) ?? '{}'));
    this.billing.onStateChange = state => {
      localStorage.setItem(BILLING_STATE_KEY, JSON.stringify(state));
    };
  }

  isOffline(): boolean {
    return hasOfflineCookie(document.cookie);
  }

  setOffline(isOffline: boolean): void {
    document.cookie = `${OFFLINE_COOKIE_NAME}=${isOffline}; path=/`;
    this.connectivity.setOnline(!isOffline);
  }

  /** react-native-web reports a visibility event as an AppState change. */
  resumeApp(): void {
    document.dispatchEvent(new Event('visibilitychange'));
  }

  /** Shows the earliest scheduled reminder. Returns false if there is none. */
  fireNextReminder(): boolean {
    const [trigger] = this.notifications.state.triggers.toSorted(
      (first, second) => first.firstFireAt - second.firstFireAt,
    );
    if (trigger) {
      showNotification(trigger, () => this.notifications.pressNotification());
    }
    return trigger !== undefined;
  }
}
