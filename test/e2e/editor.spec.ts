import type { Page } from '@playwright/test';

import { setBatchStatus } from '../../db/batches';
import { addBatch, addMember } from '../ledger/factories';
import { getButton, getField, openTab, tapButton } from './support/controls';
import { cookPot, openEditor, savePot, typeLines } from './support/editor';
import { expect, test } from './support/fixtures';

const SIX_LINES = [
  '2 katori toor dal',
  '1 onion',
  '2 tamatar',
  '2 tbsp ghee',
  '1 tsp jeera',
  'salt to taste',
];
const SIX_NAMES = ['Toor dal', 'Onion', 'Tomato', 'Ghee', 'Cumin seeds', 'Salt'];

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Types into the field that has the focus, so the test fails if the focus does not move on. */
async function typeAndSubmit(page: Page, text: string) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

async function expectSixIngredients(page: Page) {
  for (const name of SIX_NAMES) {
    await expect(getVisibleText(page, name)).toBeVisible();
  }
}

test('acceptance 2: 200 g of a manual ingredient in 4 katoris is 680 kcal, 170 each', async ({
  page,
  phone,
}) => {
  await phone.startAsGuest();
  await openEditor(page);
  await getField(page, 'Dish name').fill('Dal');
  await tapButton(page, 'Search ingredients');
  await tapButton(page, 'Add manually');
  const values = { Name: 'Panchmel mix', Calories: '340', Protein: '24', Carbs: '60', Fat: '1.5' };
  for (const [label, value] of Object.entries(values)) {
    await getField(page, label).fill(value);
  }
  await tapButton(page, 'Save ingredient');
  await getField(page, 'Amount').fill('200');
  await tapButton(page, 'Add to pot');
  await getField(page, 'Amount made').fill('4');
  await savePot(page);

  await expect(getVisibleText(page, 'Whole pot: 680 kcal')).toBeVisible();
  await expect(getVisibleText(page, '170 kcal')).toBeVisible();
});

test('acceptance 3: 900 ml with a 200 ml katori is 4.5 katoris', async ({ page, phone }) => {
  await phone.startAsGuest();
  await openTab(page, 'Settings');
  await tapButton(page, /^Katori size/);
  await getField(page, 'Katori size in ml').fill('200');
  await tapButton(page, 'Save size');
  await openTab(page, 'Today');
  await openEditor(page);
  await getField(page, 'Dish name').fill('Dal');
  await typeLines(page, ['200 g toor dal']);
  await tapButton(page, 'Enter in ml');
  await getField(page, 'Cooked volume').fill('900');

  await expect(page.getByText('Makes 4.5 katoris of 200 ml')).toBeVisible();
  await savePot(page);
  await expect(getVisibleText(page, '4.5 katoris left')).toBeVisible();
});

test('acceptance 8: offline, search lists local ingredients under a banner and a pot saves', async ({
  page,
  phone,
}) => {
  await phone.startAsGuest();
  await phone.setOffline(true);
  await openEditor(page);
  await getField(page, 'Dish name').fill('Masoor dal');
  await tapButton(page, 'Search ingredients');
  await getField(page, 'Ingredient name').fill('lentils');

  await expect(page.getByText('You’re offline. Search still works.')).toBeVisible();
  await tapButton(page, /^Masoor dal, .*kcal per 100 g$/);
  await getField(page, 'Amount').fill('200');
  await tapButton(page, 'Add to pot');
  await getField(page, 'Amount made').fill('4');
  await savePot(page);
  await expect(getVisibleText(page, '4 katoris left')).toBeVisible();
});

test('a typed six-ingredient dish takes 10 actions', async ({ page, phone }) => {
  await phone.startWithLedger(addMember);

  const actionCount = await phone.countActions(async () => {
    await openEditor(page);
    for (const text of ['Dal tadka', ...SIX_LINES]) {
      await typeAndSubmit(page, text);
    }
    await getField(page, 'Amount made').click();
    await page.keyboard.type('6');
    await savePot(page);
  });

  expect(actionCount).toBe(10);
  await expectSixIngredients(page);
});

test('a pasted six-ingredient dish takes 7 actions', async ({ page, phone }) => {
  await phone.startWithLedger(addMember);

  const actionCount = await phone.countActions(async () => {
    await openEditor(page);
    await page.keyboard.type('Dal tadka');
    await tapButton(page, 'Paste a list');
    await expect(getField(page, 'Ingredient list')).toBeFocused();
    await page.keyboard.insertText(
      `Ingredients:\n\n${SIX_LINES.map(line => `• ${line}`).join('\n')}`,
    );
    await tapButton(page, 'Add to pot');
    await getField(page, 'Amount made').click();
    await page.keyboard.type('6');
    await savePot(page);
  });

  expect(actionCount).toBe(7);
  await expectSixIngredients(page);
});

test('a recent six-ingredient dish takes 3 actions', async ({ page, phone }) => {
  await phone.startWithLedger(addMember);
  await cookPot(page, { name: 'Dal tadka', lines: SIX_LINES });
  await tapButton(page, 'Back');

  const actionCount = await phone.countActions(async () => {
    await openEditor(page);
    await tapButton(page, 'Dal tadka, Today');
    await savePot(page);
  });

  expect(actionCount).toBe(3);
  await expectSixIngredients(page);
});

test('Kheer is found and cooked again after 300 newer batches', async ({ page, phone }) => {
  await phone.startWithLedger(async store => {
    const getTimeBefore = dayCount => store.getNow() - dayCount * 86_400_000;
    await addMember(store);
    await addBatch(store, { dishName: 'Kheer', cookedAt: getTimeBefore(400) });
    for (let index = 1; index <= 300; index += 1) {
      const batchId = await addBatch(store, {
        dishName: `Dish ${index % 50}`,
        cookedAt: getTimeBefore(index),
      });
      await setBatchStatus(store, { batchId, status: 'finished' });
    }
  });
  await openEditor(page);
  await getField(page, 'Dish name').fill('khee');
  await tapButton(page, /^Kheer, .*Dec 2025$/);
  await savePot(page);

  await expect(getVisibleText(page, 'Whole pot: 680 kcal')).toBeVisible();
});

test('five entered ingredients survive a kill', async ({ page, phone }) => {
  await phone.startWithLedger(addMember);
  await openEditor(page);
  await typeLines(page, SIX_LINES.slice(0, 5));
  await phone.restart();
  await openEditor(page);

  await expect(page.getByText('Picked up where you left off.')).toBeVisible();
  await expect(getButton(page, / kcal$/)).toHaveCount(5);
});

test.describe('at 360x640', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('the eighth line and Save stay in view above the keyboard', async ({ page, phone }) => {
    const keyboardHeight = 280;
    await phone.startWithLedger(addMember);
    await openEditor(page);
    await typeLines(page, SIX_LINES);
    // The browser has no keyboard, so the window loses the keyboard's height instead.
    await page.setViewportSize({ width: 360, height: 640 - keyboardHeight });
    await typeAndSubmit(page, '1 tsp haldi');
    await page.keyboard.type('2 green chillies');

    await expect(getField(page, 'Add an ingredient')).toBeFocused();
    await expect(getField(page, 'Add an ingredient')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Save pot')).toBeInViewport({ ratio: 1 });
  });
});
