import { screen, waitFor } from '@testing-library/react-native';

import { createReminder, listReminders } from '../../db/reminders';
import { FakeNotifications } from '../../dev/FakeNotifications';
import { pickDateTime } from '../../test/fakes/FakeDateTimePicker';
import { addMember } from '../../test/ledger/factories';
import { renderApp, setAppState } from '../../test/renderApp';
import { openTab, pressButton } from '../../test/screenActions';

const LUNCH = { label: 'Lunch', time: '13:00', weekdays: [1, 4], enabled: true };

async function openReminders(permission, reminders = [LUNCH]) {
  const notifications = new FakeNotifications();
  notifications.setState({ permission });
  const { user, store } = await renderApp({
    services: { notifications },
    seedLedger: async seedStore => {
      await addMember(seedStore);
      for (const reminder of reminders) {
        await createReminder(seedStore, reminder);
      }
    },
  });

  await openTab('Settings');
  await pressButton(/^Reminders/);
  const waitForTriggerCount = count =>
    waitFor(() => expect(notifications.state.triggers).toHaveLength(count));
  return { user, store, notifications, waitForTriggerCount };
}

test('a new reminder is scheduled on its weekdays', async () => {
  const { user, waitForTriggerCount } = await openReminders('undetermined', []);

  await pressButton('Add reminder');
  await pressButton(/^Time/);
  await pickDateTime(new Date(2027, 0, 10, 20, 30));
  await user.press(screen.getByRole('checkbox', { name: 'Saturday' }));
  await user.press(screen.getByRole('checkbox', { name: 'Sunday' }));
  await pressButton('Save reminder');

  expect(await screen.findByLabelText('8:30 pm, Log lunch · Weekdays')).toBeOnTheScreen();
  await waitForTriggerCount(5);
});

test('a reminder without weekdays is refused', async () => {
  const { user } = await openReminders('granted', [{ ...LUNCH, weekdays: [1] }]);

  await pressButton(/Lunch · Mon/);
  await user.press(await screen.findByRole('checkbox', { name: 'Monday' }));
  await pressButton('Save reminder');

  expect(await screen.findByText('Pick at least one day.')).toBeOnTheScreen();
});

test('switching a reminder off cancels its triggers', async () => {
  const { user, waitForTriggerCount } = await openReminders('granted');
  await waitForTriggerCount(2);

  await user.press(await screen.findByRole('switch', { name: 'Lunch reminder' }));

  await waitForTriggerCount(0);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('deleting a reminder cancels its triggers', async () => {
  const { waitForTriggerCount } = await openReminders('granted');

  await pressButton(/Lunch · Mon, Thu/);
  await pressButton('Delete reminder');
  await pressButton('Delete');

  expect(await screen.findByText('A nudge at mealtimes')).toBeOnTheScreen();
  await waitForTriggerCount(0);
});

test('a reminder from another phone stays enabled under the permission banner', async () => {
  const { store } = await openReminders('denied');

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  expect(await listReminders(store.database)).toMatchObject([{ enabled: true }]);
});

test('the banner opens the system settings', async () => {
  const { notifications } = await openReminders('denied');

  await pressButton('Open settings');

  expect(notifications.state.settingsOpenCount).toBe(1);
});

test('permission granted in the system settings takes effect on foreground', async () => {
  const { notifications, waitForTriggerCount } = await openReminders('denied');

  notifications.setState({ permission: 'granted' });
  await setAppState('active');

  await waitForTriggerCount(2);
  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
});
