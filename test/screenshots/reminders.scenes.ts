import { createReminder } from '../../db/reminders';
import { openSettingsRow } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { addMember } from '../ledger/factories';
import { defineScenes } from './defineScenes';

async function openReminders({ page, phone }, permission) {
  await phone.startWithLedger(async store => {
    await addMember(store);
    await createReminder(store, {
      label: 'Log lunch',
      time: '13:30',
      weekdays: [1, 2, 3, 4, 5],
      enabled: true,
    });
    await createReminder(store, {
      label: 'Check leftovers',
      time: '21:00',
      weekdays: [1, 4],
      enabled: false,
    });
  });
  await phone.setNotificationState({ permission });
  await phone.resumeApp();
  await openSettingsRow(page, 'Reminders');
  await expect(page.getByRole('switch')).toHaveCount(2);
}

defineScenes({
  reminders: fixtures => openReminders(fixtures, 'granted'),
  'reminders-denied': fixtures => openReminders(fixtures, 'denied'),
  'reminders-empty': async ({ page, phone }) => {
    await phone.startAsGuest();
    await openSettingsRow(page, 'Reminders');
    await expect(page.getByText('A nudge at mealtimes')).toBeVisible();
  },
  'reminder-editor': async ({ page, phone }) => {
    await openReminders({ page, phone }, 'granted');
    await page.getByRole('button', { name: /Log lunch/ }).click();
    await expect(page.getByText('Edit reminder')).toBeVisible();
  },
  'reminder-delete': async ({ page, phone }) => {
    await openReminders({ page, phone }, 'granted');
    await page.getByRole('button', { name: /Log lunch/ }).click();
    await page.getByRole('button', { name: 'Delete reminder' }).click();
    await expect(page.getByText('Delete this reminder?')).toBeVisible();
  },
});
