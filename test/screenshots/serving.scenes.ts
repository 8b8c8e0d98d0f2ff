import { logStandaloneMeal } from '../../db/standaloneFoods';
import { addSampleHousehold } from '../../dev/sampleHousehold/addSampleHousehold';
import { getLineNutrients } from '../../domain/nutrition';
import { tapButton } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { chooseBatch, openStandaloneFood } from '../e2e/support/serving';
import { addBatch, addMember, buildLine } from '../ledger/factories';
import { addDalHousehold, addOverServedHousehold } from '../ledger/households';
import { defineScenes } from './defineScenes';

const LONG_DISH_NAME = 'Nani’s slow-cooked Sunday kala chana with amchur and ginger';

async function addLargeHousehold(store) {
  const names =
    'Lakshmi Narasimha Rajuvari Subramaniam,दादी जी,Asha,Ravi,Meera,Kabir,Zoya,Imran,Tara,Dev,Anu,Neel';
  for (const name of names.split(',')) {
    await addMember(store, { name });
  }
  const dishNames = [LONG_DISH_NAME, 'दाल तड़का', 'Jeera rice', 'Aloo gobi', 'Kheer', 'Raita'];
  for (const [index, dishName] of dishNames.entries()) {
    await addBatch(store, {
      dishName,
      yieldKatori: 24,
      cookedAt: store.getNow() - index * 60_000,
      note: 'Soak overnight. Less chilli for the children.',
    });
  }
}

async function addRecentFoods(store) {
  const memberIds = [await addMember(store), await addMember(store, { name: 'Ravi' })];
  await addMember(store, { name: 'Meera' });
  const line = buildLine({
    name: 'Banana',
    grams: 118,
    kcalPer100: 89,
    proteinPer100: 1.1,
    carbsPer100: 23,
    fatPer100: 0.3,
    householdUnit: 'piece',
    householdQuantity: 1,
  });
  const foods = [
    { name: 'Banana', line, nutrients: getLineNutrients(line) },
    { name: 'Office lunch', line: null, nutrients: { kcal: 650, protein: 0, carbs: 0, fat: 0 } },
  ];
  for (const food of foods) {
    await logStandaloneMeal(store, { food, memberIds, servedAt: store.getNow() });
  }
}

/** Builds a scene that seeds the ledger, presses `buttonNames` in order and waits for `expectedText`. */
function createScene(seedLedger, buttonNames, expectedText, runSteps?) {
  return async ({ page, phone }) => {
    await phone.startWithLedger(seedLedger);
    for (const name of buttonNames) {
      await tapButton(page, name);
    }
    await runSteps?.({ page, phone });
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  };
}

const addAlmostEmptyDal = store => addDalHousehold(store, { servedKatoris: 3.5 });
const addServedDal = store => addDalHousehold(store, { servedKatoris: 1.5 });
const typeFood =
  text =>
  async ({ page }) => {
    await openStandaloneFood(page);
    await page.getByLabel('What did each person have?').fill(text);
  };

defineScenes({
  'batch-detail': createScene(addSampleHousehold, [/^Dal tadka, .* left/], 'Served'),
  'batch-detail-long-name': createScene(addLargeHousehold, [/^Nani/], 'No one has had any yet'),
  'batch-detail-menu': createScene(
    addServedDal,
    [/^Dal, .* left/, 'More actions'],
    'Mark finished',
  ),
  'batch-detail-discarded': createScene(
    addServedDal,
    [/^Dal, .* left/, 'More actions', /^Mark discarded/],
    'Undo',
  ),
  'batch-detail-delete': createScene(
    addServedDal,
    [/^Dal, .* left/, 'More actions', 'Delete'],
    'Delete pot',
  ),
  'batch-detail-over-served': createScene(
    addOverServedHousehold,
    [/^Dal, .*Finished/],
    'It made more',
  ),

  'log-serving': createScene(addSampleHousehold, ['Serve Roti'], 'Who had Dal tadka?', ({ page }) =>
    chooseBatch(page, 'Dal tadka'),
  ),
  'log-serving-unchosen': createScene(
    addSampleHousehold,
    ['Log serving'],
    'Which pots were served?',
  ),
  'log-serving-no-batches': createScene(addMember, ['Log serving'], 'No pots to serve from'),
  'log-serving-large-household': createScene(addLargeHousehold, [/^Serve Nani/], 'Visitors'),
  'log-serving-lowered': createScene(addAlmostEmptyDal, ['Serve Dal'], 'Less than usual'),
  'log-serving-over-remainder': createScene(
    addAlmostEmptyDal,
    ['Serve Dal', 'Increase Asha', 'Log 1 serving'],
    'Only 0.5 katoris left',
  ),
  'log-serving-correct-yield': createScene(
    addAlmostEmptyDal,
    ['Serve Dal', 'Increase Asha', 'It made more'],
    'Update earlier servings',
  ),
  'log-serving-invalid-count': createScene(
    addDalHousehold,
    ['Serve Dal'],
    'whole or half number',
    ({ page }) => page.getByRole('textbox', { name: 'Ravi' }).fill('1.3'),
  ),
  'log-serving-before-cooking': createScene(
    addDalHousehold,
    ['Serve Dal', /^When/, /^Time/],
    'Was it cooked earlier?',
    async ({ page, phone }) => {
      await phone.pickDateTime('12:30');
      await tapButton(page, 'Done');
      await tapButton(page, 'Log 1 serving');
    },
  ),
  'log-serving-saved': createScene(addDalHousehold, ['Serve Dal', 'Log 1 serving'], 'Undo'),

  'serving-detail': createScene(addServedDal, [/^Dal, Asha/], 'See the pot'),
  'serving-detail-standalone': createScene(addRecentFoods, [/^Banana, Asha/], 'Change the food'),
  'serving-change-food': createScene(
    addRecentFoods,
    [/^Office lunch, Asha/, /^Change the food/],
    'Save food',
  ),

  'standalone-empty': createScene(addMember, [], 'Who had it?', typeFood('')),
  'standalone-line': createScene(addRecentFoods, [], '1 katori ·', typeFood('1 katori rice')),
  'standalone-no-amount': createScene(addRecentFoods, [], 'how much?', typeFood('apple')),
  'standalone-unknown-food': createScene(
    addRecentFoods,
    [],
    'Enter its kcal instead',
    typeFood('2 tacos'),
  ),
  'standalone-typed-errors': createScene(
    addRecentFoods,
    ['Log serving', 'Something not from a pot'],
    'Enter a number.',
    async ({ page }) => {
      await page.getByRole('radio', { name: 'Name and kcal' }).click();
      await tapButton(page, 'Log 1 serving');
    },
  ),
});

// react-native-element-dropdown has no prop that names its modal.
defineScenes(
  {
    'serving-detail-members': createScene(addServedDal, [/^Dal, Asha/, /^Who had it/], 'Visitors'),
  },
  ['aria-dialog-name'],
);
