import { expect } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

async function openEditor({ page, phone }) {
  await phone.startAsGuest();
  await page.getByRole('button', { name: 'Dal tadka', exact: true }).click();
}

// react-native-element-dropdown has no prop that names its modal.
defineScenes(
  {
    'select-list': async ({ page, phone }) => {
      await openEditor({ page, phone });
      await page.getByRole('button', { name: /, Katoris$/ }).click();
      await expect(page.getByRole('radio', { name: 'Pieces' })).toBeVisible();
    },
  },
  ['aria-dialog-name'],
);

defineScenes({
  'date-time-sheet': async ({ page, phone }) => {
    await openEditor({ page, phone });
    await page.getByRole('button', { name: /, Today, \d/ }).click();
    await expect(page.getByRole('button', { name: 'Day, Today' })).toBeVisible();
  },
});
