import { millisecondsInDay } from 'date-fns/constants';

import { logMeal } from '../../db/servings';
import { addBatch, addMember } from '../ledger/factories';
import { addDalHousehold } from '../ledger/households';
import { tapButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseBatch, getBatchTile, getMemberCard, openStandaloneFood } from './support/serving';

const DINNER = [
  { dishName: 'Dal', portionUnit: 'katori', yieldKatori: 4, counts: [1, 1.5, 0.5, 1] },
  { dishName: 'Sabzi', portionUnit: 'katori', yieldKatori: 4, counts: [1, 1, 1, 1] },
  { dishName: 'Roti', portionUnit: 'piece', yieldKatori: 10, counts: [2, 4, 2, 2] },
] as const;

/** Four members ate the dinner yesterday, and it has just been cooked again. */
async function addUsualDinner(store) {
  const memberIds = [];
  for (const name of ['Asha', 'Ravi', 'Meera', 'Dadi']) {
    memberIds.push(await addMember(store, { name }));
  }
  const servedAt = store.getNow() - millisecondsInDay;
  for (const { counts, ...fields } of DINNER) {
    const batchId = await addBatch(store, { ...fields, cookedAt: servedAt });
    const portions = counts.map((katoris, index) => ({
      batchId,
      katoris,
      memberId: memberIds[index],
    }));
    await logMeal(store, { servedAt, portions });
    await addBatch(store, fields);
  }
}

test('acceptance 4: serving 1.5 of 4 katoris leaves 2.5 and raises the member’s kcal', async ({
  page,
  phone,
}) => {
  await phone.startWithLedger(addDalHousehold);
  await tapButton(page, /^Dal, .*4 left/);
  await tapButton(page, 'Log serving');

  await page.getByRole('textbox', { name: 'Asha' }).fill('1.5');
  await tapButton(page, 'Log 1 serving');

  await expect(getMemberCard(page, 'Asha')).toContainText('255 kcal');
  await tapButton(page, /^Dal, .*2\.5 left/);
  await expect(page.getByText('2.5 katoris left')).toBeVisible();
});

test('acceptance 5: 1 katori is blocked when 0.5 is left', async ({ page, phone }) => {
  await phone.startWithLedger(store => addDalHousehold(store, { servedKatoris: 3.5 }));
  await tapButton(page, 'Serve Dal');

  await page.getByRole('textbox', { name: 'Asha' }).fill('1');
  await tapButton(page, 'Log 1 serving');

  await expect(page.getByRole('alert')).toContainText('Only 0.5 katoris left');
  await expect(page.getByRole('status').filter({ hasText: 'Only 0.5 katoris left' })).toBeVisible();
  await phone.restart();
  await expect(page.getByRole('button', { name: /^Dal, .*0\.5 left/ })).toBeVisible();
});

test('acceptance 6: the last 0.5 finishes the pot and removes it from the picker', async ({
  page,
  phone,
}) => {
  await phone.startWithLedger(async store => {
    await addDalHousehold(store, { servedKatoris: 3.5 });
    await addBatch(store, { dishName: 'Rajma' });
  });
  await tapButton(page, 'Serve Dal');

  await expect(page.getByRole('textbox', { name: 'Asha' })).toHaveValue('0.5');
  await tapButton(page, 'Log 1 serving');

  await expect(page.getByRole('button', { name: /^Dal, .*Finished/ })).toBeVisible();
  await tapButton(page, 'Log serving');
  await expect(getBatchTile(page, 'Rajma')).toBeVisible();
  await expect(getBatchTile(page, 'Dal')).toHaveCount(0);
});

test('the usual dinner of three dishes for four takes 5 taps', async ({ page, phone }) => {
  await phone.startWithLedger(addUsualDinner);

  const actionCount = await phone.countActions(async () => {
    await tapButton(page, 'Log serving');
    for (const { dishName } of DINNER) {
      await chooseBatch(page, dishName);
    }
    await tapButton(page, 'Log 12 servings');
  });

  expect(actionCount).toBe(5);
  // 1.5 and 1 katoris of 170 kcal, and 4 pieces of 68 kcal.
  await expect(getMemberCard(page, 'Ravi')).toContainText('697 kcal');
});

test('one pot for everyone takes 2 taps', async ({ page, phone }) => {
  await phone.startWithLedger(addUsualDinner);

  const actionCount = await phone.countActions(async () => {
    await tapButton(page, 'Serve Dal');
    await tapButton(page, 'Log 4 servings');
  });

  expect(actionCount).toBe(2);
  await expect(getMemberCard(page, 'Meera')).toContainText('85 kcal');
});

test('a double tap saves once, and a second helping saves again', async ({ page, phone }) => {
  await phone.startWithLedger(addDalHousehold);
  const servingRows = page.getByRole('button', { name: /^Dal, Asha/ });

  await tapButton(page, 'Serve Dal');
  await page.getByRole('button', { name: 'Log 1 serving' }).evaluate(button => {
    button.click();
    button.click();
  });
  await expect(servingRows).toHaveCount(1);

  await tapButton(page, 'Serve Dal');
  await tapButton(page, 'Log 1 serving');
  await expect(servingRows).toHaveCount(2);
});

test('a food without a pot is typed once and then repeated from Recent', async ({
  page,
  phone,
}) => {
  await phone.startWithLedger(addDalHousehold);
  await openStandaloneFood(page);
  await page.getByLabel('What did each person have?').fill('1 banana');
  await page.getByRole('checkbox', { name: 'Ravi' }).click();
  await tapButton(page, 'Log 2 servings');

  await openStandaloneFood(page);
  await tapButton(page, 'Banana');
  await tapButton(page, 'Log 2 servings');

  await expect(page.getByRole('button', { name: /^Banana, Ravi/ })).toHaveCount(2);
});
