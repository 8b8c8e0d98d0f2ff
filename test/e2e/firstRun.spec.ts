import { openTab } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh guest sees the empty message and Cook a pot', async ({
  page,
  phone,
}) => {
  await phone.launch();

  await page.getByRole('button', { name: 'Continue as guest' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByText('Nothing cooked today — add your first pot.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cook a pot' })).toBeVisible();
});

test('everything entered in Setup is there after a restart', async ({ page, phone }) => {
  await phone.launch();
  await page.getByRole('button', { name: 'Continue as guest' }).click();
  await page.getByRole('button', { name: 'Region, India' }).click();
  await page.getByLabel('Search countries').fill('uk');
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.getByRole('textbox', { name: 'Katori size in ml' }).fill('180');
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Calories' })).toBeFocused();
  await page.keyboard.type('1800');
  await page.getByRole('button', { name: 'Start cooking' }).click();
  await expect(page.getByText('1,800 kcal to go')).toBeVisible();

  await phone.restart();

  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Asha, 1,800 kcal' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Katori size, 180 ml' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Region, United Kingdom' })).toBeVisible();
});

test('pressing Skip twice creates one member', async ({ page, phone }) => {
  await phone.launch();
  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await page.getByRole('button', { name: 'Skip' }).dblclick();

  await expect(page.getByRole('group', { name: 'Me’s day' })).toHaveCount(1);
});
