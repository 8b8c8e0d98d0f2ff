import { screen } from '@testing-library/react-native';

import { listOpenBatches } from '../../db/batchQueries';
import { createIngredient } from '../../db/ingredients';
import { renderKitchen } from '../../test/editor/editorActions';
import { addBatch, buildLine, DAL_PER_100 } from '../../test/ledger/factories';
import { fillFields, findButton, openTab, pressButton } from '../../test/screenActions';

const SAVED_DAL = { totalKcal: 680, lines: [{ name: 'Toor dal', kcalPer100: 340 }] };

async function addDalWithIngredient(store) {
  const fields = { name: 'Toor dal', ...DAL_PER_100, gPerMl: 1, unitGrams: {} };
  const { id: ingredientId } = await createIngredient(store, fields);
  await addBatch(store, { lines: [buildLine({ ingredientId })] });
}

async function openOwnIngredients(options = {}) {
  const app = await renderKitchen(options);
  await openTab('Settings');
  await pressButton('My ingredients');
  return app;
}

test('an added ingredient replaces the empty state', async () => {
  await openOwnIngredients();
  await screen.findByText('No ingredients yet');
  await pressButton('Add manually');
  await fillFields({ Name: 'Salt', Calories: '0', Protein: '0', Carbs: '0', Fat: '0' });
  await pressButton('Save ingredient');

  expect(await findButton('Salt, Added by you, 0 kcal per 100 g')).toBeOnTheScreen();
});

test('an edit shows in the list and leaves a saved batch unchanged', async () => {
  const { store } = await openOwnIngredients({ seedLedger: addDalWithIngredient });
  await pressButton(/^Toor dal,/);
  await fillFields({ Name: 'Arhar', Calories: '300' });
  await pressButton('Save ingredient');

  await findButton(/^Arhar, .*300 kcal/);
  expect(await listOpenBatches(store.database)).toMatchObject([SAVED_DAL]);
});

test('a deletion empties the list and leaves a saved batch unchanged', async () => {
  const { store } = await openOwnIngredients({ seedLedger: addDalWithIngredient });
  await pressButton(/^Toor dal,/);
  await pressButton('Delete ingredient');
  await pressButton('Delete');

  await screen.findByText('No ingredients yet');
  expect(await listOpenBatches(store.database)).toMatchObject([SAVED_DAL]);
});

test('leaving an edited ingredient asks first', async () => {
  await openOwnIngredients({ seedLedger: addDalWithIngredient });
  await pressButton(/^Toor dal,/);
  await fillFields({ Calories: '300' });
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
