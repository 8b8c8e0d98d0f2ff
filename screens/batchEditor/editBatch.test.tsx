import { screen } from '@testing-library/react-native';

import { listBatchServings } from '../../db/servingQueries';
import { renderKitchen, savePot } from '../../test/editor/editorActions';
import { addBatch, addServing } from '../../test/ledger/factories';
import { fillFields, pressButton } from '../../test/screenActions';

async function editDal({ servedKatoris = 0, katoriMl = 150 } = {}) {
  const app = await renderKitchen({
    seedLedger: async store => {
      const batchId = await addBatch(store, { katoriMl });
      if (servedKatoris > 0) {
        await addServing(store, batchId, { katoris: servedKatoris });
      }
    },
  });
  await pressButton(/^Dal, .* left$/);
  await pressButton('More actions');
  await pressButton(/^Edit, /);
  return app;
}

async function changeDalTo300Grams() {
  await pressButton(/^Toor dal, 200 g/);
  await fillFields({ Amount: '300' });
  await pressButton('Done');
  await screen.findByText('Toor dal');
}

test.each([
  ['Keep as logged', 170],
  ['Update servings', 255],
])('after Dal is edited to 300 g, "%s" gives a serving of %p kcal', async (answer, kcal) => {
  const { store } = await editDal({ servedKatoris: 1 });
  await changeDalTo300Grams();
  await pressButton('Save changes');
  const [batch] = await savePot(store, answer);

  expect(await listBatchServings(store.database, batch.id)).toMatchObject([{ kcal }]);
});

test('a batch without servings is saved without the question', async () => {
  const { store } = await editDal();
  await changeDalTo300Grams();

  expect(await savePot(store, 'Save changes')).toMatchObject([{ totalKcal: 1020 }]);
});

test('a new name is saved without the question', async () => {
  const { store } = await editDal({ servedKatoris: 1 });
  await fillFields({ 'Dish name': 'Dal fry' });

  expect(await savePot(store, 'Save changes')).toMatchObject([{ dishName: 'Dal fry' }]);
});

test('the yield cannot go below what is served', async () => {
  await editDal({ servedKatoris: 3 });
  await fillFields({ 'Amount made': '2' });
  await pressButton('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent('3 katoris already served');
});

test('a volume is converted with the batch’s own katori size', async () => {
  const { store } = await editDal({ katoriMl: 200 });
  await pressButton('Enter in ml');
  await fillFields({ 'Cooked volume': '900' });

  expect(await savePot(store, 'Save changes')).toMatchObject([{ yieldKatori: 4.5, katoriMl: 200 }]);
});
