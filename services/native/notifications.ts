import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { colors } from '../../theme/tokens.json';
import type { CrashReporter } from '../crashReporter';
import { createListenerSet } from '../listenerSet';
import type { NotificationPermission, Notifications, WeeklyTrigger } from '../notifications';

const CHANNEL_ID = 'reminders';

async function toPermission(settings: NotificationSettings): Promise<NotificationPermission> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isBlocked =
    settings.authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isBlocked ? 'denied' : 'granted';
}

async function scheduleWeeklyTrigger({ firstFireAt, ...content }: WeeklyTrigger): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: colors.light.primary,
        // Without a press action, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstFireAt,
      repeatFrequency: RepeatFrequency.WEEKLY,
      // This type fires in Doze and needs no permission. Notifee silently skips an exact alarm
      // without SCHEDULE_EXACT_ALARM, which Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Holds a press that arrives before the app has subscribed, as on a cold start. */
function watchPresses(crashReporter: CrashReporter): Notifications['subscribeToPresses'] {
  const listeners = createListenerSet();
  let hasPendingPress = false;

  function reportPress(): void {
    hasPendingPress = listeners.isEmpty();
    listeners.notify();
  }

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS delivers the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(notification => notification && reportPress(), crashReporter.reportError);
  }

  return listener => {
    const unsubscribe = listeners.subscribe(listener);
    if (hasPendingPress) {
      reportPress();
    }
    return unsubscribe;
  };
}

export function createNativeNotifications(crashReporter: CrashReporter): Notifications {
  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermission(await notifee.requestPermission({ badge: false, carPlay: false })),
    // Notifee's own call does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    listTriggerIds: () => notifee.getTriggerNotificationIds(),
    scheduleWeeklyTrigger,
    cancelTriggers: triggerIds => notifee.cancelTriggerNotifications(triggerIds),
    subscribeToPresses: watchPresses(crashReporter),
  };
}
