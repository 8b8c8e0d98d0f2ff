import { sql } from 'drizzle-orm';

import { expect } from '../e2e/support/fixtures';
import { addMember } from '../ledger/factories';
import { defineScenes } from './defineScenes';

function startAfterStatement(phone, statement: string) {
  return phone.startWithLedger(async store => {
    await addMember(store);
    await store.database.run(sql.raw(statement));
  });
}

defineScenes({
  'startup-newer-database': async ({ page, phone, consoleErrors }) => {
    await startAfterStatement(phone, 'PRAGMA user_version = 999');
    await expect(page.getByText('Update Degchi to continue')).toBeVisible();
    expect(consoleErrors.splice(0)).toEqual([expect.stringContaining('NewerDatabaseError')]);
  },
  'startup-open-failure': async ({ page, phone, consoleErrors }) => {
    await startAfterStatement(phone, 'ALTER TABLE members RENAME TO unreadable_members');
    await expect(page.getByText('Your ledger didn’t open')).toBeVisible();
    expect(consoleErrors.splice(0)).toEqual([expect.stringContaining('Failed query')]);
  },
  'today-read-failure': async ({ page, phone }) => {
    await startAfterStatement(phone, 'ALTER TABLE servings RENAME TO unreadable_servings');
    await expect(page.getByText('This didn’t load')).toBeVisible();
  },
});
