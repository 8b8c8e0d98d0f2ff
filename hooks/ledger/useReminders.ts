import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLedgerStore } from '../../contexts/LedgerContext';
import { useServices } from '../../contexts/ServicesContext';
import {
  createReminder,
  deleteReminder,
  listReminders,
  updateReminder,
  type ReminderEdit,
  type ReminderFields,
} from '../../db/reminders';
import type { Reminder } from '../../domain/entities/reminder';
import { reconcileReminders } from '../../services/reconcileReminders';
import { cacheKeys } from '../cacheKeys';
import { useForegroundEffect } from '../device/useForegroundEffect';
import {
  useNotificationPermission,
  useRequestNotifications,
} from '../device/useNotificationPermission';
import { useLedgerMutation, type LedgerMutation } from './useLedgerMutation';
import { useLedgerQuery } from './useLedgerQuery';

export function useReminders(): UseQueryResult<Reminder[]> {
  return useLedgerQuery(cacheKeys.reminders, listReminders);
}

/** The reminder is saved switched off if notification permission is denied. */
export function useCreateReminder(): LedgerMutation<Omit<ReminderFields, 'enabled'>> {
  const requestNotifications = useRequestNotifications();
  return useLedgerMutation(async (store, fields) =>
    createReminder(store, { ...fields, enabled: await requestNotifications() }),
  );
}

export function useUpdateReminder(): LedgerMutation<ReminderEdit> {
  return useLedgerMutation(updateReminder);
}

/** Switching on does nothing if notification permission is denied. */
export function useSwitchReminder(): LedgerMutation<{ reminderId: string; enabled: boolean }> {
  const requestNotifications = useRequestNotifications();
  return useLedgerMutation(async (store, { reminderId, enabled }) => {
    if (!enabled || (await requestNotifications())) {
      await updateReminder(store, { reminderId, fields: { enabled } });
    }
  });
}

export function useDeleteReminder(): LedgerMutation<string> {
  return useLedgerMutation(deleteReminder);
}

/** Reconciles the triggers at launch, on foreground, and after any change, pulled ones included. */
export function useReminderTriggers(): void {
  const store = useLedgerStore();
  const { notifications, crashReporter } = useServices();
  const { data: reminders } = useReminders();
  const permission = useNotificationPermission();
  const { mutate: reconcile } = useMutation({
    // Mutations in one scope run in sequence.
    scope: { id: 'reminderTriggers' },
    mutationFn: () => reconcileReminders(store, notifications),
    onError: error => crashReporter.reportError(error),
  });

  useEffect(() => {
    if (reminders && permission) {
      reconcile();
    }
  }, [reconcile, reminders, permission]);
  useForegroundEffect(reconcile);
}
