import { expect, type Page } from '@playwright/test';
import { getField, tapButton } from './controls';

/** Starts on Today. */
export async function openEditor(page: Page) {
  await tapButton(page, 'Cook a pot');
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
  await tapButton(page, 'Save pot');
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
