import { readFile } from 'node:fs/promises';

import { millisecondsInDay } from 'date-fns/constants';

import { addBatch, addMember, addServing } from '../ledger/factories';
import { openSettingsRow, openTab } from './support/controls';
import { expect, test } from './support/fixtures';

/** One dish on each of 60 days, served once to Asha. The oldest is kheer. */
async function addSixtyDays(store) {
  const memberId = await addMember(store, { kcalTarget: 1800 });
  for (let age = 0; age < 60; age++) {
    const time = store.getNow() - age * millisecondsInDay;
    const dishName = age === 59 ? 'Kheer' : 'Dal';
    const batchId = await addBatch(store, { dishName, cookedAt: time, yieldKatori: 1 });
    await addServing(store, batchId, { memberId, servedAt: time });
  }
}

test.beforeEach(({ phone }) => phone.startWithLedger(addSixtyDays));

test('scrolling the ledger reaches its oldest day', async ({ page }) => {
  await openTab(page, 'Ledger');
  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /^Kheer, Cooked/ })).toBeVisible({
      timeout: 300,
    });
  }).toPass();
});

for (const period of ['Week', 'Month']) {
  test(`a bar in the ${period} view of Insights opens its day`, async ({ page }) => {
    await openTab(page, 'Insights');
    await page.getByRole('radio', { name: period }).click();

    await page.getByRole('button', { name: 'Tuesday, 5 January: 680 of 1,800 kcal' }).click();

    await expect(page.getByRole('button', { name: /Showing Tuesday, 5 January/ })).toBeVisible();
  });
}

test('a guest exports servings while offline', async ({ page, phone }) => {
  await phone.setOffline(true);
  await openSettingsRow(page, 'Export');

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Servings/ }).click();

  const content = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(content).toContain('2027-01-10,13:42,Asha,Dal,1,katori,680');
});
