import { expect } from '../e2e/support/fixtures';
import { addMember } from '../ledger/factories';
import { defineScenes } from './defineScenes';

async function startInSettings({ page, phone }, rowName?: string) {
  await phone.startWithLedger(store => addMember(store, { kcalTarget: 1800, proteinG: 60 }));
  await page.getByRole('tab', { name: 'Settings' }).click();
  if (rowName) {
    await page.getByRole('button', { name: rowName }).click();
  }
}

defineScenes({
  settings: async ({ page, phone }) => {
    await phone.startWithSampleHousehold();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByRole('heading', { name: 'Household' })).toBeVisible();
  },
  'settings-katori-size': async ({ page, phone }) => {
    await startInSettings({ page, phone }, 'Katori size');
    await expect(page.getByRole('button', { name: 'Save size' })).toBeVisible();
  },
  'settings-region': async ({ page, phone }) => {
    await startInSettings({ page, phone }, 'Region');
    await expect(page.getByRole('radio', { name: 'India', exact: true })).toBeChecked();
  },
  'settings-region-no-match': async ({ page, phone }) => {
    await startInSettings({ page, phone }, 'Region');
    await page.getByLabel('Search countries').fill('Atlantis');
    await expect(page.getByText('No country by that name')).toBeVisible();
  },
  'settings-sources': async ({ page, phone }) => {
    await startInSettings({ page, phone }, 'Nutrition sources');
    await expect(page.getByText('Open Government Licence')).toBeVisible();
  },
  'member-edit': async ({ page, phone }) => {
    await startInSettings({ page, phone }, 'Asha');
    await expect(page.getByRole('heading', { name: 'Edit member' })).toBeVisible();
  },
  'member-errors': async ({ page, phone }) => {
    await startInSettings({ page, phone }, 'Add member');
    await page.getByRole('textbox', { name: 'Calories' }).fill('20000');
    await page.getByRole('button', { name: 'Save member' }).click();
    await expect(page.getByText('Enter a name.')).toBeVisible();
  },
  'member-unsaved-changes': async ({ page, phone }) => {
    await startInSettings({ page, phone }, 'Add member');
    await page.getByRole('textbox', { name: 'Name' }).fill('Ravi');
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Discard your changes?')).toBeVisible();
  },
  'member-remove': async ({ page, phone }) => {
    await startInSettings({ page, phone }, 'Asha');
    await page.getByRole('button', { name: 'Remove member' }).click();
    await expect(page.getByText('Remove Asha?')).toBeVisible();
  },
});
