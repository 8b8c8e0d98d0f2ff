import type { Page } from '@playwright/test';

import { addDalHousehold } from '../ledger/households';
import { getButton, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ page, phone }) => {
  await phone.startWithLedger(addDalHousehold);
  await tapButton(page, /^Dal, .* left/);
  await tapButton(page, 'More actions');
});

async function dragSheetTitle(page: Page, distance: number) {
  const title = page.getByRole('dialog').getByRole('heading');
  await title.hover();
  const { x, y, width, height } = await title.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 5 });
  await page.mouse.up();
}

test('a swipe down closes a sheet', async ({ page }) => {
  await dragSheetTitle(page, 250);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a press outside closes a sheet', async ({ page }) => {
  await page.getByRole('dialog').getByRole('heading').hover();
  await page.mouse.click(195, 100);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet that opens another is replaced at once, as iOS requires', async ({ page }) => {
  await tapButton(page, 'Delete');
  await getButton(page, 'Delete pot').waitFor();

  expect(await page.locator('[aria-modal]').count()).toBe(1);
});
