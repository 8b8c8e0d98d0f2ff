import { eq, isNull } from 'drizzle-orm';

import type { RowFields } from '../domain/entities/fields';
import type { Reminder } from '../domain/entities/reminder';
import { requireRow } from '../domain/ledger/ledgerRules';
import { createRow, markDeleted, reviseRow } from '../domain/ledger/rowVersions';
import { isUndeletedRow } from './conditions';
import { reminders } from './schema';
import type { Database, LedgerStore } from './store';
import { writeLedger } from './writeLedger';

export type ReminderFields = RowFields<Reminder>;

export interface ReminderEdit {
  reminderId: string;
  fields: Partial<ReminderFields>;
}

export function listReminders(database: Database): Promise<Reminder[]> {
  return database
    .select()
    .from(reminders)
    .where(isNull(reminders.deletedAt))
    .orderBy(reminders.time, reminders.id);
}

async function requireReminder(database: Database, reminderId: string): Promise<Reminder> {
  const isMatch = isUndeletedRow(reminders, reminderId);
  return requireRow(await database.select().from(reminders).where(isMatch).get());
}

export async function createReminder(store: LedgerStore, fields: ReminderFields): Promise<void> {
  await writeLedger(store, async (_transaction, now) => ({
    reminder: [createRow(store.generateId(), fields, now)],
  }));
}

export async function updateReminder(
  store: LedgerStore,
  { reminderId, fields }: ReminderEdit,
): Promise<void> {
  await writeLedger(store, async (transaction, now) => ({
    reminder: [reviseRow<Reminder>(await requireReminder(transaction, reminderId), fields, now)],
  }));
}

export async function deleteReminder(store: LedgerStore, reminderId: string): Promise<void> {
  await writeLedger(store, async (transaction, now) => ({
    reminder: [markDeleted(await requireReminder(transaction, reminderId), now)],
  }));
}

/** The IDs belong to this phone, so this makes no new version and queues nothing. */
export async function storeNotificationIds(
  database: Database,
  reminderId: string,
  osNotificationIds: string[],
): Promise<void> {
  await database.update(reminders).set({ osNotificationIds }).where(eq(reminders.id, reminderId));
}
