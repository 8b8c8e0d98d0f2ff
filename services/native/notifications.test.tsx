// Runs Notifee's real JavaScript, with its validators, on a stand-in for its native module.
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';
import { AppRegistry, Linking, NativeModules, Platform } from 'react-native';

import { createNativeNotifications } from './notifications';

jest.mock('@notifee/react-native', () => {
  const reactNative = require('react-native');
  jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');
  reactNative.NativeModules.NotifeeApiModule = { addListener() {}, removeListeners() {} };
  return jest.requireActual('@notifee/react-native');
});

const EVENT_NAME = 'app.notifee.notification-event';
const nativeModule = NativeModules.NotifeeApiModule;
const testOnAndroid = Platform.OS === 'android' ? test : () => {};
const trigger = { id: 'lunch-1', title: 'Lunch', body: 'Log it', firstFireAt: Date.now() + 864e5 };

function createNotifications() {
  return createNativeNotifications({ reportError: console.error });
}

function emitForegroundEvent(type) {
  notifee.emitter.emit(EVENT_NAME, { type, detail: {} });
}

async function emitBackgroundPress() {
  const event = { type: EventType.PRESS, detail: {} };
  if (Platform.OS === 'android') {
    const [, createTask] = AppRegistry.registerHeadlessTask.mock.calls.find(
      ([name]) => name === EVENT_NAME,
    );
    await createTask()(event);
  } else {
    notifee.emitter.emit(`${EVENT_NAME}-background`, event);
  }
}

beforeEach(() => {
  Object.assign(nativeModule, {
    ANDROID_API_LEVEL: 34,
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: async () => null,
    isChannelBlocked: async () => false,
    openNotificationSettings: jest.fn(),
  });
});

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s', async (status, expected) => {
    nativeModule.requestPermission = async () => ({
      authorizationStatus: AuthorizationStatus[status],
    });
    expect(await createNotifications().requestPermission()).toBe(expected);
  });

  testOnAndroid('is denied while the channel is blocked', async () => {
    nativeModule.getNotificationSettings = async () => ({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });
    nativeModule.isChannelBlocked = async () => true;
    expect(await createNotifications().getPermission()).toBe('denied');
  });

  test('opens the system settings', async () => {
    await createNotifications().openSystemSettings();
    const openSettings = Platform.select({
      android: nativeModule.openNotificationSettings,
      ios: Linking.openSettings,
    });
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('triggers', () => {
  test('repeat weekly as an alarm that needs no exact-alarm permission', async () => {
    await createNotifications().scheduleWeeklyTrigger(trigger);
    expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'lunch-1', title: 'Lunch', body: 'Log it' }),
      expect.objectContaining({
        timestamp: trigger.firstFireAt,
        repeatFrequency: RepeatFrequency.WEEKLY,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }),
    );
  });

  testOnAndroid('use a channel that has been created', async () => {
    await createNotifications().scheduleWeeklyTrigger(trigger);
    const [notification] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(nativeModule.createChannel.mock.lastCall[0].id).toBe(notification.android.channelId);
  });

  test('are refused for a time in the past', async () => {
    const scheduling = createNotifications().scheduleWeeklyTrigger({ ...trigger, firstFireAt: 1 });
    await expect(scheduling).rejects.toThrow('must be in the future');
  });
});

describe('presses', () => {
  const listener = jest.fn();
  afterEach(() => {
    listener.mockClear();
    notifee.emitter.removeAllListeners(EVENT_NAME);
  });

  test('are reported in the foreground', () => {
    createNotifications().subscribeToPresses(listener);
    emitForegroundEvent(EventType.PRESS);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('are reported in the background', async () => {
    createNotifications().subscribeToPresses(listener);
    await emitBackgroundPress();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('exclude a delivery', () => {
    createNotifications().subscribeToPresses(listener);
    emitForegroundEvent(EventType.DELIVERED);
    expect(listener).not.toHaveBeenCalled();
  });

  test('before the first subscription are reported once', () => {
    const notifications = createNotifications();
    emitForegroundEvent(EventType.PRESS);
    notifications.subscribeToPresses(listener)();
    notifications.subscribeToPresses(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  testOnAndroid('include the one that launched the app', async () => {
    nativeModule.getInitialNotification = async () => ({ notification: { id: 'lunch-1' } });
    const notifications = createNotifications();
    await new Promise(setImmediate);
    notifications.subscribeToPresses(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
