import type { Page } from '@playwright/test';

import type { LedgerStore } from '../../db/store';
import { getButton, getField } from '../e2e/support/controls';
import { openEditor, typeLines } from '../e2e/support/editor';
import { expect } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/Phone';
import { addBatch, addMember, addServing } from '../ledger/factories';
import { defineScenes } from './defineScenes';

const DAL_LINES = ['1 cup toor dal', '1 onion', '2 tomatoes', '2 tbsp ghee'];
const LONG_DISH_NAME = 'Hyderabadi vegetable dum biryani with fried onions and raita';

type Fixtures = { page: Page; phone: Phone };

async function openBlankEditor({ page, phone }: Fixtures) {
  await phone.startWithLedger(addMember);
  await openEditor(page);
}

async function enterDal({ page, phone }: Fixtures) {
  await openBlankEditor({ page, phone });
  await getField(page, 'Dish name').fill('Dal tadka');
  await typeLines(page, DAL_LINES);
  await getField(page, 'Amount made').fill('6');
}

async function editServedDal({ page, phone }: Fixtures) {
  await phone.startWithLedger(async (store: LedgerStore) => {
    const memberId = await addMember(store);
    await addServing(store, await addBatch(store), { memberId, katoris: 3 });
  });
  await getButton(page, /^Dal, .* left$/).click();
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Edit/ }).click();
}

defineScenes({
  'editor-empty': async ({ page, phone }) => {
    await openBlankEditor({ page, phone });
    await expect(page.getByRole('heading', { name: 'Start from an everyday dish' })).toBeVisible();
  },
  'editor-recent-dishes': async ({ page, phone }) => {
    await phone.startWithSampleHousehold();
    await openEditor(page);
    await expect(page.getByRole('heading', { name: 'Cook again' })).toBeVisible();
  },
  'editor-typing': async ({ page, phone }) => {
    await enterDal({ page, phone });
    await getField(page, 'Add an ingredient').fill('1 tsp jeera');
    await expect(getButton(page, /^Add Cumin seeds/)).toBeVisible();
  },
  'editor-scaled-template': async ({ page, phone }) => {
    await openBlankEditor({ page, phone });
    await getButton(page, 'Dal tadka, Everyday dish').click();
    await page.getByRole('radio', { name: 'Double' }).click();
    await expect(getField(page, 'Amount made')).toHaveValue('12');
  },
  'editor-flagged-lines': async ({ page, phone }) => {
    await openBlankEditor({ page, phone });
    await getField(page, 'Dish name').fill('Poha');
    await typeLines(page, ['1 cup dal', 'oil as required', 'dadi ka secret mix', '1 katori poha']);
    await expect(page.getByText('not counted yet')).toBeVisible();
  },
  'editor-long-name': async ({ page, phone }) => {
    await openBlankEditor({ page, phone });
    await getField(page, 'Dish name').fill(LONG_DISH_NAME);
    await typeLines(page, ['२ कटोरी चावल']);
    await getField(page, 'Add an ingredient').fill('1-1/2 cups whole wheat flour, sifted');
    await expect(getButton(page, /^Add Atta/)).toBeVisible();
  },
  'editor-errors': async ({ page, phone }) => {
    await openBlankEditor({ page, phone });
    await getButton(page, 'Save pot').click();
    await expect(page.getByText('Name the dish.')).toBeVisible();
  },
  'editor-volume-and-note': async ({ page, phone }) => {
    await enterDal({ page, phone });
    await getButton(page, 'Enter in ml').click();
    await getField(page, 'Cooked volume').fill('1000');
    await getButton(page, 'Add a note').click();
    await expect(page.getByText('Makes 6.5 katoris of 150 ml')).toBeVisible();
  },
  'editor-paste': async ({ page, phone }) => {
    await openBlankEditor({ page, phone });
    await getButton(page, 'Paste a list').click();
    await getField(page, 'Ingredient list').fill(
      'For the dal:\n- 1 cup toor dal\n- 2 onions\n- oil',
    );
    await expect(page.getByText('3 ingredients found')).toBeVisible();
  },
  'editor-line': async ({ page, phone }) => {
    await enterDal({ page, phone });
    await getButton(page, /^Onion,/).click();
    await getField(page, 'Weight of 1 piece').fill('150');
    await expect(page.getByRole('switch')).toBeVisible();
  },
  'editor-line-discard-question': async ({ page, phone }) => {
    await enterDal({ page, phone });
    await getButton(page, /^Onion,/).click();
    await getField(page, 'Amount').fill('2');
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Discard this change?')).toBeVisible();
  },
  'editor-restored-draft': async ({ page, phone }) => {
    await enterDal({ page, phone });
    await getField(page, 'Amount made').fill('4.3');
    await phone.restart();
    await openEditor(page);
    await expect(page.getByText('Picked up where you left off.')).toBeVisible();
  },
  'editor-leave-question': async ({ page, phone }) => {
    await enterDal({ page, phone });
    await getButton(page, 'Close').click();
    await expect(page.getByText('Discard your changes?')).toBeVisible();
  },
  'editor-already-served': async ({ page, phone }) => {
    await editServedDal({ page, phone });
    await getField(page, 'Amount made').fill('2');
    await expect(page.getByText('3 katoris already served')).toBeVisible();
  },
  'editor-recompute-question': async ({ page, phone }) => {
    await editServedDal({ page, phone });
    await getField(page, 'Amount made').fill('5');
    await getButton(page, 'Save changes').click();
    await expect(page.getByText('Update past servings too?')).toBeVisible();
  },
});

// react-native-element-dropdown has no prop that names its modal.
defineScenes(
  {
    'editor-line-unit': async ({ page, phone }) => {
      await enterDal({ page, phone });
      await getButton(page, /^Onion,/).click();
      await getButton(page, /^Unit,/).click();
      await expect(page.getByRole('radio', { name: 'cups' })).toBeVisible();
    },
  },
  ['aria-dialog-name'],
);
