import { openSettingsRow } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

defineScenes({
  export: async ({ page, phone }) => {
    await phone.startAsGuest();
    await openSettingsRow(page, 'Export');
    await expect(page.getByText('From this phone')).toBeVisible();
  },
});
