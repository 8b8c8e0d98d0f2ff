import { act, screen, waitFor } from '@testing-library/react-native';

import { createIngredient, listIngredients } from '../../db/ingredients';
import { bundledIngredientSource } from '../../services/ingredientSource';
import { openEditor } from '../../test/editor/editorActions';
import { addBatch, buildLine, DAL_PER_100 } from '../../test/ledger/factories';
import { fillFields, findButton, pressButton, pressRadio } from '../../test/screenActions';

async function openSearch(options = {}) {
  const app = await openEditor(options);
  await pressButton('Search ingredients');
  await screen.findByLabelText('Ingredient name');
  return app;
}

function addIngredient(store, name: string) {
  return createIngredient(store, { name, ...DAL_PER_100, gPerMl: 1, unitGrams: {} });
}

function listResultNames() {
  return screen
    .getAllByRole('button', { name: /kcal per 100 g$/ })
    .map(button => button.props.accessibilityLabel.split(',')[0]);
}

test('lists recently used ingredients before any typing', async () => {
  await openSearch({
    seedLedger: async store => {
      for (const [name, ageInHours] of [
        ['Older', 2],
        ['Newer', 1],
        ['Oldest', 3],
      ]) {
        const lines = [buildLine({ ingredientId: (await addIngredient(store, name)).id })];
        await addBatch(store, { lines, cookedAt: store.getNow() - ageInHours * 3_600_000 });
      }
    },
  });

  expect(listResultNames()).toEqual(['Newer', 'Older', 'Oldest', 'Lentils']);
});

test('lists the user’s own matches before the catalog’s', async () => {
  await openSearch({ seedLedger: store => addIngredient(store, 'Mixed lentils') });
  await fillFields({ 'Ingredient name': 'lentils' });

  await screen.findByText('Yours');
  expect(listResultNames()).toEqual(['Mixed lentils', 'Lentils']);
});

test('marks an approximate food', async () => {
  await openSearch({ services: { ingredientSource: bundledIngredientSource } });
  await fillFields({ 'Ingredient name': 'jaggery' });

  expect(await findButton(/^Jaggery, Approximate/)).toBeOnTheScreen();
});

test('credits the sources', async () => {
  await openSearch();

  expect(screen.getByText(/Open Government Licence v3\.0/)).toBeOnTheScreen();
});

test('shows the banner only while the phone is offline', async () => {
  const { services } = await openSearch();
  expect(screen.queryByText(/offline/)).toBeNull();

  await act(() => services.connectivity.setOnline(false));

  expect(screen.getByText('You’re offline. Search still works.')).toBeOnTheScreen();
});

test('picking a catalog food copies it into the user’s ingredients', async () => {
  const { store } = await openSearch();
  await pressButton(/^Lentils,/);

  await waitFor(async () =>
    expect(await listIngredients(store.database)).toMatchObject([
      { name: 'Lentils', kcalPer100: 340 },
    ]),
  );
});

describe('Add manually', () => {
  test('starts with the name that found nothing', async () => {
    await openSearch();
    await fillFields({ 'Ingredient name': 'Muesli' });
    await screen.findByText('No ingredient by that name');
    await pressButton('Add manually');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Muesli');
  });

  test('takes a label’s 120 kcal per 30 g, and returns to the pot', async () => {
    await openSearch();
    await pressButton('Add manually');
    await pressRadio('Per serving');
    await fillFields({
      Name: 'Muesli',
      'Serving size on the label': '30',
      Calories: '120',
      Protein: '3',
      Carbs: '21',
      Fat: '3',
    });
    await pressButton('Save ingredient');
    await fillFields({ Amount: '100' });
    await pressButton('Add to pot');

    expect(await findButton('Muesli, 100 g, 400 kcal')).toBeOnTheScreen();
  });

  test('a blank kcal is an error under its field', async () => {
    await openSearch();
    await pressButton('Add manually');
    await fillFields({ Name: 'Salt', Protein: '0', Carbs: '0', Fat: '0' });
    await pressButton('Save ingredient');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number.');
  });
});
