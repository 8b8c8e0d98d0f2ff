import { addBatch, addMember, addServing } from '../ledger/factories';
import { expect, test } from './support/fixtures';

test('an avatar brings that member’s card into view', async ({ page, phone }) => {
  await phone.startWithLedger(async store => {
    for (const name of ['Asha', 'Ravi', 'Meera']) {
      await addMember(store, { name });
    }
  });

  await page.getByRole('radio', { name: 'Meera' }).click();

  await expect(page.getByRole('group', { name: 'Meera’s day' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: 'Meera' })).toBeChecked();
});

test('a new day starts with empty rings and yesterday’s leftovers', async ({ page, phone }) => {
  await phone.startWithLedger(async store => {
    const memberId = await addMember(store, { kcalTarget: 1800 });
    await addServing(store, await addBatch(store), { memberId });
  });
  await expect(page.getByRole('img', { name: 'Calories: 170 of 1,800' })).toBeVisible();

  await phone.setTime('2027-01-11T07:00:00+05:30');
  await phone.resumeApp();

  await expect(page.getByRole('img', { name: 'Calories: 0 of 1,800' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Dal, 1 day old.*3 left$/ })).toBeVisible();
});

test('an everyday dish opens the editor filled in', async ({ page, phone }) => {
  await phone.startAsGuest();

  await page.getByRole('button', { name: 'Rajma', exact: true }).click();

  await expect(page.getByRole('textbox', { name: 'Dish name' })).toHaveValue('Rajma');
});
