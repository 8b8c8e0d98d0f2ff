import { millisecondsInDay } from 'date-fns/constants';

import { hasOutdatedServings } from '../domain/portions';
import {
  addBatch,
  addServing,
  buildBatchFields,
  buildLine,
  DAL_PER_100,
} from '../test/ledger/factories';
import { createTestStore, TEST_NOW } from '../test/ledger/testStore';
import { deleteBatch, restoreBatch, setBatchStatus, updateBatch } from './batches';
import { findBatch, listOpenBatches } from './batchQueries';
import { createIngredient, deleteIngredient, updateIngredient } from './ingredients';
import { listBatchServings } from './servingQueries';
import { updateSettings } from './settings';

let store;
let batchId;

beforeEach(async () => {
  store = await createTestStore();
  batchId = await addBatch(store);
});

function editBatch(overrides, shouldRecomputeServings = false) {
  const fields = buildBatchFields(store, overrides);
  return updateBatch(store, { batchId, fields, shouldRecomputeServings });
}

test('a new batch stores its totals and its whole yield as remaining', async () => {
  expect(await findBatch(store.database, batchId)).toMatchObject({
    totalKcal: 680,
    totalProtein: 48,
    remainingKatoris: 4,
  });
});

test.each([
  ['without lines', { lines: [] }, 'noLines'],
  ['cooked tomorrow', { cookedAt: TEST_NOW + millisecondsInDay }, 'futureDate'],
])('a batch %s is refused', async (_description, overrides, code) => {
  await expect(addBatch(store, overrides)).rejects.toMatchObject({ violation: { code } });
});

test.each([
  [false, 170],
  [true, 255],
])('an edit to 300 g with recompute %p leaves a serving at %p kcal', async (recompute, kcal) => {
  await addServing(store, batchId);

  await editBatch({ lines: [buildLine({ grams: 300 })] }, recompute);

  expect(await listBatchServings(store.database, batchId)).toMatchObject([{ kcal }]);
});

test.each([
  ['more dal', 300, 4, true],
  ['the same values per katori', 400, 8, false],
])('an edit with %s outdates servings: %p', async (_description, grams, yieldKatori, expected) => {
  await addServing(store, batchId);
  const batch = await findBatch(store.database, batchId);

  expect(hasOutdatedServings(batch, { lines: [buildLine({ grams })], yieldKatori })).toBe(expected);
});

test('the yield cannot go below what is served', async () => {
  await addServing(store, batchId, { katoris: 3 });

  await expect(editBatch({ yieldKatori: 2.5 })).rejects.toMatchObject({
    violation: { code: 'yieldBelowServed', servedKatoris: 3 },
  });
});

test('the cooked time cannot move after the first serving', async () => {
  await addServing(store, batchId);

  await expect(editBatch({ cookedAt: TEST_NOW + 60_000 })).rejects.toMatchObject({
    violation: { code: 'cookedAfterServed' },
  });
});

test('a new katori size leaves the batch alone', async () => {
  await updateSettings(store, { katoriMl: 200 });

  expect(await findBatch(store.database, batchId)).toMatchObject({ katoriMl: 150, yieldKatori: 4 });
});

test.each([
  ['editing', ingredientId => updateIngredient(store, { ingredientId, fields: { kcalPer100: 1 } })],
  ['deleting', ingredientId => deleteIngredient(store, ingredientId)],
])('%s an ingredient leaves the batch alone', async (_description, changeIngredient) => {
  const fields = { name: 'Toor dal', ...DAL_PER_100, gPerMl: 1, unitGrams: {} };
  const ingredient = await createIngredient(store, fields);
  const line = buildLine({ ingredientId: ingredient.id });
  await editBatch({ lines: [line] });

  await changeIngredient(ingredient.id);

  expect(await findBatch(store.database, batchId)).toMatchObject({ totalKcal: 680, lines: [line] });
});

test('a discarded batch is not open', async () => {
  await setBatchStatus(store, { batchId, status: 'discarded' });

  expect(await listOpenBatches(store.database)).toEqual([]);
});

test('deleting a batch hides its servings', async () => {
  await addServing(store, batchId);

  await deleteBatch(store, batchId);

  expect(await listBatchServings(store.database, batchId)).toEqual([]);
});

test('restoring a batch brings its servings back', async () => {
  await addServing(store, batchId);
  await deleteBatch(store, batchId);

  await restoreBatch(store, batchId);

  expect(await listBatchServings(store.database, batchId)).toHaveLength(1);
});
