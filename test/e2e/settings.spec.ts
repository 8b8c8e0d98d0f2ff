import { openTab } from './support/controls';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, phone }) => {
  await phone.startAsGuest();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ravi');
});

test('pressing Save twice adds one member', async ({ page }) => {
  await page.getByRole('button', { name: 'Save member' }).dblclick();

  await openTab(page, 'Today');
  await expect(page.getByRole('group', { name: 'Ravi’s day' })).toHaveCount(1);
});

test('a press outside a sheet closes it and keeps the form', async ({ page }) => {
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.mouse.click(200, 200);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Ravi');
});

test('the focused field and Save stay visible when a keyboard takes the space', async ({
  page,
}) => {
  const fatField = page.getByRole('textbox', { name: 'Fat' });
  await fatField.click();

  await page.setViewportSize({ width: 360, height: 380 });

  await expect(fatField).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save member' })).toBeInViewport({ ratio: 1 });
});
