import { DAL_PER_100 } from '../test/ledger/factories';
import { createTestStore } from '../test/ledger/testStore';
import {
  deleteIngredient,
  listIngredients,
  saveCatalogPicks,
  updateIngredient,
} from './ingredients';

const CATALOG_PICK = {
  id: '6f1c2a5e-3b7d-5c90-8a14-2d9e7b0c4f61',
  name: 'Toor dal',
  source: 'fdc',
  fdcId: 172436,
  catalogId: 'toor-dal',
  isApproximate: false,
  ...DAL_PER_100,
  gPerMl: 0.85,
  unitGrams: {},
  updatedAt: 0,
  deletedAt: null,
};

let store;

beforeEach(async () => {
  store = await createTestStore();
  await saveCatalogPicks(store, [CATALOG_PICK]);
});

test('a first pick is stored at version 0', async () => {
  expect(await listIngredients(store.database)).toEqual([CATALOG_PICK]);
});

test('a second pick keeps the user’s edits', async () => {
  await updateIngredient(store, { ingredientId: CATALOG_PICK.id, fields: { kcalPer100: 350 } });

  await saveCatalogPicks(store, [CATALOG_PICK]);

  expect(await listIngredients(store.database)).toMatchObject([{ kcalPer100: 350 }]);
});

test('picking a deleted entry restores it with a version that beats the delete', async () => {
  await deleteIngredient(store, CATALOG_PICK.id);

  await saveCatalogPicks(store, [CATALOG_PICK]);

  const [ingredient] = await listIngredients(store.database);
  expect(ingredient.updatedAt).toBeGreaterThan(store.getNow());
});
