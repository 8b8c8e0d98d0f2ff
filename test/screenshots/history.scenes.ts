import { addBatch, addMember, addServing } from '../ledger/factories';
import { expect } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

const LONG_DISH_NAME = 'Hyderabadi bagara baingan with peanut and sesame curry sauce';

async function openSampleTab({ page, phone }, name) {
  await phone.startWithSampleHousehold();
  await page.getByRole('tab', { name }).click();
}

async function openTabWithLongNames({ page, phone }, name) {
  await phone.startWithLedger(async store => {
    const memberId = await addMember(store, { name: 'Venkatalakshmi Subramaniam Iyer' });
    await addMember(store, { name: 'दादी' });
    for (const dishName of [LONG_DISH_NAME, 'दाल तड़का']) {
      await addServing(store, await addBatch(store, { dishName }), { memberId });
    }
  });
  await page.getByRole('tab', { name }).click();
}

defineScenes({
  ledger: async fixtures => {
    await openSampleTab(fixtures, 'Ledger');
    await expect(fixtures.page.getByText(/kcal eaten/).first()).toBeVisible();
  },
  'ledger-empty': async ({ page, phone }) => {
    await phone.startAsGuest();
    await page.getByRole('tab', { name: 'Ledger' }).click();
    await expect(page.getByText('Your ledger starts with a pot')).toBeVisible();
  },
  'ledger-search': async ({ page, phone }) => {
    await openSampleTab({ page, phone }, 'Ledger');
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByLabel('Search by dish').fill('rajma');
    await expect(page.getByRole('button', { name: /^Rajma, Cooked/ }).first()).toBeVisible();
  },
  'ledger-search-empty': async ({ page, phone }) => {
    await openSampleTab({ page, phone }, 'Ledger');
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByLabel('Search by dish').fill('pizza');
    await expect(page.getByText('Nothing found for “pizza”')).toBeVisible();
  },
  'ledger-member-and-date': async ({ page, phone }) => {
    await openSampleTab({ page, phone }, 'Ledger');
    await page.getByRole('radio', { name: 'Ravi' }).click();
    await page.getByRole('button', { name: 'Jump to a date' }).click();
    await phone.pickDateTime('2027-01-05');
    await expect(page.getByText('Tue, 5 Jan and earlier')).toBeVisible();
  },
  'ledger-long-names': async fixtures => {
    await openTabWithLongNames(fixtures, 'Ledger');
    await expect(fixtures.page.getByText(/kcal eaten/)).toBeVisible();
  },
  'insights-week': async fixtures => {
    await openSampleTab(fixtures, 'Insights');
    await expect(fixtures.page.getByText(/daily average/)).toBeVisible();
  },
  'insights-month-protein': async ({ page, phone }) => {
    await openSampleTab({ page, phone }, 'Insights');
    await page.getByRole('radio', { name: 'Month' }).click();
    await page.getByRole('radio', { name: 'Protein' }).click();
    await expect(page.getByText('January 2027')).toBeVisible();
  },
  'insights-dishes': async ({ page, phone }) => {
    await openSampleTab({ page, phone }, 'Insights');
    await expect(page.getByText(/came from/)).toBeVisible();
    await page
      .getByText(/Not medical advice/)
      .last()
      .scrollIntoViewIfNeeded();
  },
  'insights-empty': async ({ page, phone }) => {
    await phone.startAsGuest();
    await page.getByRole('tab', { name: 'Insights' }).click();
    await expect(page.getByText('No servings in this week')).toBeVisible();
  },
  'insights-long-names': async fixtures => {
    await openTabWithLongNames(fixtures, 'Insights');
    await expect(fixtures.page.getByText('so far today')).toBeVisible();
  },
});
