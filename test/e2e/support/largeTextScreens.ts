import { expect, type Page } from '@playwright/test';

import type { LedgerStore } from '../../../db/store';
import { addBatch, addMember, addServing, buildLine } from '../../ledger/factories';
import { getText, openTab, tapButton } from './controls';
import type { Phone } from './Phone';

const LONG_DISH_NAME = 'Hyderabadi vegetable dum biryani with fried onions and raita';
const BATCH_ROW = /^Hyderabadi.* left$/;

async function addLongNameHousehold(store: LedgerStore) {
  const targets = { kcalTarget: 1800, proteinG: 60, carbsG: 230, fatG: 55 };
  const memberId = await addMember(store, targets);
  await addMember(store, { name: 'Venkatalakshmi' });
  const lines = [buildLine({ name: 'Basmati rice', grams: 1000 })];
  const batchId = await addBatch(store, { dishName: LONG_DISH_NAME, yieldKatori: 8, lines });
  await addServing(store, batchId, { memberId, katoris: 2.5 });
}

function createSteps(tabName: string, buttonNames: (string | RegExp)[], expectedText: string) {
  return async ({ page, phone }: { page: Page; phone: Phone }) => {
    await phone.startWithLedger(addLongNameHousehold);
    await openTab(page, tabName);
    for (const name of buttonNames) {
      await tapButton(page, name);
    }
    await expect(getText(page, expectedText)).toBeVisible();
  };
}

/** Opens each main screen, on a ledger with a dish name of 60 characters. */
export const largeTextScreens = {
  'large-text-welcome': async ({ page, phone }: { page: Page; phone: Phone }) => {
    await phone.launch();
    await expect(page.getByRole('heading', { name: 'Degchi' })).toBeVisible();
  },
  'large-text-today': createSteps('Today', [], 'In the kitchen'),
  'large-text-editor': createSteps('Today', [BATCH_ROW, 'Cook again'], 'Save pot'),
  'large-text-batch-detail': createSteps('Today', [BATCH_ROW], 'Whole pot'),
  'large-text-log-serving': createSteps('Today', [/^Serve Hyderabadi/], 'Visitors'),
  'large-text-serving-detail': createSteps('Today', [/^Hyderabadi.*, Asha/], 'See the pot'),
  'large-text-ledger': createSteps('Ledger', [], 'kcal eaten'),
  'large-text-insights': createSteps('Insights', [], 'so far today'),
  'large-text-settings': createSteps('Settings', [], 'Household'),
  'large-text-upgrade': createSteps('Settings', ['Add member'], '₹799'),
};
