import { listReminders, storeNotificationIds } from '../db/reminders';
import type { LedgerStore } from '../db/store';
import type { Reminder } from '../domain/entities/reminder';
import { getNextOccurrence, MAX_TRIGGER_COUNT } from '../domain/reminderSchedule';
import type { Notifications, WeeklyTrigger } from './notifications';

function buildTriggers(reminder: Reminder, now: number): WeeklyTrigger[] {
  return reminder.weekdays.map(weekday => ({
    id: `${reminder.id}:${weekday}`,
    title: reminder.label,
    body: 'Tap to log what everyone ate.',
    firstFireAt: getNextOccurrence(reminder.time, weekday, now),
  }));
}

/**
 * Makes the system's triggers match the ledger. Every trigger is scheduled again under the same
 * ID, so it follows a change of time zone and never fires twice.
 */
export async function reconcileReminders(
  store: LedgerStore,
  notifications: Notifications,
): Promise<void> {
  const reminders = await listReminders(store.database);
  const isPermitted = (await notifications.getPermission()) === 'granted';
  // Combining two ledgers can exceed the limit. The soonest win until the next reconciliation.
  const triggers = reminders
    .filter(reminder => isPermitted && reminder.enabled)
    .flatMap(reminder => buildTriggers(reminder, store.getNow()))
    .sort((first, second) => first.firstFireAt - second.firstFireAt)
    .slice(0, MAX_TRIGGER_COUNT);
  const triggerIds = triggers.map(trigger => trigger.id);

  const pendingIds = await notifications.listTriggerIds();
  await notifications.cancelTriggers(pendingIds.filter(id => !triggerIds.includes(id)));
  for (const trigger of triggers) {
    await notifications.scheduleWeeklyTrigger(trigger);
  }
  for (const { id } of reminders) {
    const reminderTriggerIds = triggerIds.filter(triggerId => triggerId.startsWith(id));
    await storeNotificationIds(store.database, id, reminderTriggerIds.sort());
  }
}
