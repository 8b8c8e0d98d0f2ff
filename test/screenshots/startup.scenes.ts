import { sql } from 'drizzle-orm';

import { signIn, startWithPlus } from '../e2e/support/account';
import { getText, openTab, tapButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { addDalHousehold } from '../ledger/households';
import { captureScene, defineScenes } from './defineScenes';

const DAL_ROW = /^Dal, .* left/;

function startAfterStatement(phone, statement: string) {
  return phone.startWithLedger(async store => {
    await addDalHousehold(store);
    await store.database.run(sql.raw(statement));
  });
}

function createReadFailureScene(tabName: string) {
  return async ({ page, phone }) => {
    await startAfterStatement(phone, 'ALTER TABLE servings RENAME TO unreadable_servings');
    await openTab(page, tabName);
    await expect(page.getByRole('heading', { name: 'This didn’t load' })).toBeVisible();
  };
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
  'error-boundary': async ({ page, phone, consoleErrors }) => {
    await startAfterStatement(phone, `UPDATE batches SET lines = 'null'`);
    await expect(page.getByText('Something went wrong')).toBeVisible();
    expect(consoleErrors.splice(0)).toContainEqual(expect.stringContaining('TypeError'));
  },
  'today-read-failure': createReadFailureScene('Today'),
  'ledger-read-failure': createReadFailureScene('Ledger'),
  'insights-read-failure': createReadFailureScene('Insights'),
  'serving-detail-deleted': async ({ page, phone }) => {
    await phone.startWithLedger(store => addDalHousehold(store, { servedKatoris: 1 }));
    for (const name of [/^Dal, Asha/, /^See the pot/, 'More actions', 'Delete', 'Delete pot']) {
      await tapButton(page, name);
    }
    await expect(getText(page, 'This serving was deleted')).toBeVisible();
  },
});

test('batch-detail-deleted', async ({ page, phone, secondPhone }) => {
  const email = await startWithPlus(phone);
  await openTab(page, 'Today');
  await tapButton(page, DAL_ROW);
  await secondPhone.launch();
  await signIn(secondPhone, email);
  for (const name of [DAL_ROW, 'More actions', 'Delete', 'Delete pot']) {
    await tapButton(secondPhone.page, name);
  }
  await expect(getText(page, 'This pot was deleted')).toBeVisible();
  await captureScene(page, 'batch-detail-deleted');
});
