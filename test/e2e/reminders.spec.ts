import { openSettingsRow } from './support/controls';
import { expect, test } from './support/fixtures';

async function addReminder({ page, phone }) {
  await openSettingsRow(page, 'Reminders');
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.pickDateTime('13:00');
  await page.getByRole('button', { name: 'Save reminder' }).click();
}

test('acceptance 9: a reminder saves as disabled when permission is denied', async ({
  page,
  phone,
}) => {
  await phone.startAsGuest();
  await phone.setNotificationState({ promptAnswer: 'denied' });

  await addReminder({ page, phone });

  await expect(page.getByRole('button', { name: /^1:00 pm, Log lunch/ })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Log lunch reminder' })).not.toBeChecked();
  await expect(page.getByText(/Notifications are off/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('pressing a reminder opens Log serving', async ({ page, phone }) => {
  await phone.startAsGuest();
  await addReminder({ page, phone });
  await expect.poll(async () => (await phone.getNotificationState()).triggers).toHaveLength(7);

  await phone.pressNextReminder();

  await expect(page.getByRole('heading', { name: 'Log serving' })).toBeVisible();
});
