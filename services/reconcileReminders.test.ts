import { createReminder, deleteReminder, listReminders, updateReminder } from '../db/reminders';
import { FakeNotifications } from '../dev/FakeNotifications';
import { setTimeZone } from '../test/clock';
import { createTestStore } from '../test/ledger/testStore';
import { reconcileReminders } from './reconcileReminders';

const LUNCH = { label: 'Lunch', time: '13:00', weekdays: [1, 4], enabled: true };

let store;
let notifications;
let reminderId;

beforeEach(async () => {
  store = await createTestStore();
  notifications = new FakeNotifications();
  await notifications.requestPermission();
  await createReminder(store, LUNCH);
  [{ id: reminderId }] = await listReminders(store.database);
  await reconcileReminders(store, notifications);
});

const listFireTimes = () =>
  notifications.state.triggers.map(trigger => new Date(trigger.firstFireAt).toISOString());

test('Monday and Thursday at 13:00 get one trigger each', () => {
  expect(listFireTimes()).toEqual(['2027-01-11T07:30:00.000Z', '2027-01-14T07:30:00.000Z']);
});

test('the reminder stores one notification ID for each weekday', async () => {
  expect(await listReminders(store.database)).toMatchObject([
    { osNotificationIds: await notifications.listTriggerIds() },
  ]);
});

test('after a change of time zone each fires once, at 13:00 local time', async () => {
  setTimeZone('Europe/London');

  await reconcileReminders(store, notifications);

  expect(listFireTimes()).toEqual(['2027-01-11T13:00:00.000Z', '2027-01-14T13:00:00.000Z']);
});

test('triggers that the system lost are scheduled again', async () => {
  notifications.setState({ triggers: [] });

  await reconcileReminders(store, notifications);

  expect(listFireTimes()).toHaveLength(2);
});

test('a time that has passed today first fires next week', async () => {
  await updateReminder(store, { reminderId, fields: { weekdays: [7] } });

  await reconcileReminders(store, notifications);

  expect(listFireTimes()).toEqual(['2027-01-17T07:30:00.000Z']);
});

test.each([
  ['switched off', () => updateReminder(store, { reminderId, fields: { enabled: false } })],
  ['deleted', () => deleteReminder(store, reminderId)],
])('a reminder that is %s loses its triggers', async (_description, changeReminder) => {
  await changeReminder();

  await reconcileReminders(store, notifications);

  expect(listFireTimes()).toEqual([]);
});

test('a phone without permission schedules nothing and leaves the reminder enabled', async () => {
  const [{ updatedAt }] = await listReminders(store.database);
  notifications.setState({ permission: 'denied' });

  await reconcileReminders(store, notifications);

  expect(listFireTimes()).toEqual([]);
  expect(await listReminders(store.database)).toMatchObject([{ enabled: true, updatedAt }]);
});

test('no more triggers are scheduled than the system keeps', async () => {
  for (let index = 0; index < 8; index++) {
    await createReminder(store, { ...LUNCH, weekdays: [1, 2, 3, 4, 5, 6, 7] });
  }

  await reconcileReminders(store, notifications);

  expect(listFireTimes()).toHaveLength(50);
});
