import { expect } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

async function openSetupStep({ page, phone }, stepIndex: number) {
  await phone.launch();
  await page.getByRole('button', { name: 'Continue as guest' }).click();
  for (let index = 0; index < stepIndex; index += 1) {
    await page.getByRole('button', { name: 'Continue', exact: true }).click();
  }
}

defineScenes({
  welcome: async ({ page, phone }) => {
    await phone.launch();
    await expect(page.getByRole('heading', { name: 'Degchi' })).toBeVisible();
  },
  'setup-region': async ({ page, phone }) => {
    await openSetupStep({ page, phone }, 0);
    await expect(page.getByText('Where do you cook?')).toBeVisible();
  },
  'setup-katori': async ({ page, phone }) => {
    await openSetupStep({ page, phone }, 1);
    await expect(page.getByText('How big is your katori?')).toBeVisible();
  },
  'setup-member': async ({ page, phone }) => {
    await openSetupStep({ page, phone }, 2);
    await expect(page.getByText('Who’s eating?')).toBeVisible();
  },
});
