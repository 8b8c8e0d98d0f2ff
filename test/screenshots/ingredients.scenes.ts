import type { Page } from '@playwright/test';

import { getButton, getField } from '../e2e/support/controls';
import { openEditor } from '../e2e/support/editor';
import { expect } from '../e2e/support/fixtures';
import { addMember } from '../ledger/factories';
import { defineScenes } from './defineScenes';

async function openSearch(page: Page, query = '') {
  await openEditor(page);
  await getButton(page, 'Search ingredients').click();
  await getField(page, 'Ingredient name').fill(query);
}

async function openOwnIngredients(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'My ingredients').click();
}

defineScenes({
  'ingredients-search-recent': async ({ page, phone }) => {
    await phone.startWithSampleHousehold();
    await openSearch(page);
    await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  },
  'ingredients-search-offline': async ({ page, phone }) => {
    await phone.startWithSampleHousehold();
    await phone.setOffline(true);
    await openSearch(page, 'dal');
    await expect(page.getByRole('heading', { name: 'Yours' })).toBeVisible();
  },
  'ingredients-search-approximate': async ({ page, phone }) => {
    await phone.startWithLedger(addMember);
    await openSearch(page, 'jaggery');
    await expect(page.getByText('Open Government Licence')).toBeVisible();
  },
  'ingredients-search-no-match': async ({ page, phone }) => {
    await phone.startWithLedger(addMember);
    await openSearch(page, 'qqzzx');
    await expect(page.getByText('No ingredient by that name')).toBeVisible();
  },
  'ingredients-amount': async ({ page, phone }) => {
    await phone.startWithLedger(addMember);
    await openSearch(page, 'paneer');
    await getButton(page, /^Paneer,/).click();
    await expect(getField(page, 'Amount')).toBeVisible();
  },
  'ingredients-add-per-serving': async ({ page, phone }) => {
    await phone.startWithLedger(addMember);
    await openSearch(page, 'Ragi muesli');
    await getButton(page, 'Add manually').click();
    await page.getByRole('radio', { name: 'Per serving' }).click();
    await getField(page, 'Serving size on the label').fill('30');
    await getField(page, 'Calories').fill('120');
    await getButton(page, 'Save ingredient').click();
    await expect(page.getByText('Enter a number.')).toHaveCount(3);
  },
  'ingredients-own-empty': async ({ page, phone }) => {
    await phone.startWithLedger(addMember);
    await openOwnIngredients(page);
    await expect(page.getByText('No ingredients yet')).toBeVisible();
  },
  'ingredients-own': async ({ page, phone }) => {
    await phone.startWithSampleHousehold();
    await openOwnIngredients(page);
    await expect(getField(page, 'Search my ingredients')).toBeVisible();
  },
  'ingredients-edit': async ({ page, phone }) => {
    await phone.startWithSampleHousehold();
    await openOwnIngredients(page);
    await getField(page, 'Search my ingredients').fill('onion');
    await getButton(page, /^Onion,/).click();
    await expect(getField(page, '1 piece weighs')).toBeVisible();
  },
  'ingredients-delete-question': async ({ page, phone }) => {
    await phone.startWithSampleHousehold();
    await openOwnIngredients(page);
    await getField(page, 'Search my ingredients').fill('onion');
    await getButton(page, /^Onion,/).click();
    await getButton(page, 'Delete ingredient').click();
    await expect(page.getByText('Delete Onion?')).toBeVisible();
  },
});
