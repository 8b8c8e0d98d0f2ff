import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Starts on Today. */
export async function openEditor(page: Page) {
  await getButton(page, 'Cook a pot').click();
  await expect(getField(page, 'Add an ingredient')).toBeVisible();
}

export async function typeLines(page: Page, lines: string[]) {
  const field = getField(page, 'Add an ingredient');
  for (const line of lines) {
    await field.fill(line);
    await field.press('Enter');
    await expect(field).toHaveValue('');
  }
}

export async function savePot(page: Page) {
  await getButton(page, 'Save pot').click();
  await expect(page.getByText(/^Whole pot:/).filter({ visible: true })).toBeVisible();
}

/** Starts on Today and ends on Batch detail. */
export async function cookPot(
  page: Page,
  { name = 'Dal', lines = ['200 g toor dal'], yieldCount = 4 } = {},
) {
  await openEditor(page);
  await getField(page, 'Dish name').fill(name);
  await typeLines(page, lines);
  await getField(page, 'Amount made').fill(String(yieldCount));
  await savePot(page);
}
