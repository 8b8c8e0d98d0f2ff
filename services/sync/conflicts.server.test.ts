import { millisecondsInDay } from 'date-fns/constants';

import { deleteBatch, restoreBatch, updateBatch } from '../../db/batches';
import { findBatch } from '../../db/batchQueries';
import { listIngredients, saveCatalogPicks, updateIngredient } from '../../db/ingredients';
import { listBatchServings } from '../../db/servingQueries';
import { deleteServings } from '../../db/servings';
import { getSettings, updateSettings } from '../../db/settings';
import { completeSetup } from '../../db/setup';
import { addServing, buildBatchFields, buildLine } from '../../test/ledger/factories';
import { buildCatalogPick, createTwoPhones, syncInTurn } from '../../test/sync/scenarios';

function editBatch({ store }, batchId, overrides) {
  const fields = buildBatchFields(store, overrides);
  return updateBatch(store, { batchId, fields, shouldRecomputeServings: true });
}

const readOnBoth = (phones, read) => Promise.all(phones.map(({ store }) => read(store)));

let phone, otherPhone, batchId;

const syncBoth = () => syncInTurn(phone, otherPhone, phone);
const findBatches = () =>
  readOnBoth([phone, otherPhone], store => findBatch(store.database, batchId));
const listServings = () =>
  readOnBoth([phone, otherPhone], store => listBatchServings(store.database, batchId));

beforeEach(async () => {
  ({ phone, otherPhone, batchId } = await createTwoPhones());
});

test('two offline phones serve 1 and 1.5 of 4 katoris, and both end with 1.5 left', async () => {
  await addServing(phone.store, batchId, { katoris: 1 });
  await addServing(otherPhone.store, batchId, { katoris: 1.5 });

  await syncBoth();

  expect(await findBatches()).toMatchObject([{ remainingKatoris: 1.5 }, { remainingKatoris: 1.5 }]);
});

test('two offline phones serve more than the yield, and both servings stay', async () => {
  await addServing(phone.store, batchId, { katoris: 3 });
  await addServing(otherPhone.store, batchId, { katoris: 2 });

  await syncBoth();

  expect((await listServings()).map(servings => servings.length)).toEqual([2, 2]);
});

test('the later of two edits wins whole, with its own lines', async () => {
  const lines = [buildLine({ name: 'Rajma' })];
  phone.now += 9_000;
  await editBatch(phone, batchId, { dishName: 'Rajma', lines });
  otherPhone.now += 5_000;
  await editBatch(otherPhone, batchId, { note: 'Less salt', lines: [buildLine(), buildLine()] });

  await syncBoth();

  const expectedBatch = { dishName: 'Rajma', note: null, lines };
  expect(await findBatches()).toMatchObject([expectedBatch, expectedBatch]);
});

test('of two edits with the same updatedAt, the first to be pushed wins on both phones', async () => {
  await editBatch(phone, batchId, { dishName: 'Rajma' });
  await editBatch(otherPhone, batchId, { dishName: 'Chole' });

  await syncBoth();

  expect(await findBatches()).toMatchObject([{ dishName: 'Rajma' }, { dishName: 'Rajma' }]);
});

test('an edit beats the version that it replaced, although the clock is behind', async () => {
  otherPhone.now -= 365 * millisecondsInDay;
  await editBatch(otherPhone, batchId, { dishName: 'Chole' });

  await syncBoth();

  expect(await findBatches()).toMatchObject([{ dishName: 'Chole' }, { dishName: 'Chole' }]);
});

test('recomputing servings does not undo a delete on another phone', async () => {
  const servingId = await addServing(phone.store, batchId);
  await syncBoth();
  await deleteServings(otherPhone.store, [servingId]);
  await editBatch(phone, batchId, { yieldKatori: 8 });

  await syncBoth();

  expect(await listServings()).toEqual([[], []]);
});

test('a serving of a batch that another phone deleted is hidden', async () => {
  await deleteBatch(phone.store, batchId);
  await addServing(otherPhone.store, batchId);

  await syncBoth();

  expect(await listServings()).toEqual([[], []]);
});

test('undoing a delete that was already synced brings back the servings', async () => {
  await addServing(otherPhone.store, batchId);
  await deleteBatch(phone.store, batchId);
  await syncBoth();
  await restoreBatch(phone.store, batchId);

  await syncBoth();

  expect((await listServings()).map(servings => servings.length)).toEqual([1, 1]);
});

test('untouched default settings do not overwrite the user’s', async () => {
  await updateSettings(otherPhone.store, { katoriMl: 200 });
  await otherPhone.sync();
  await completeSetup(phone.store, {});

  await syncBoth();

  const settings = await readOnBoth([phone, otherPhone], getSettings);
  expect(settings).toMatchObject([{ katoriMl: 200 }, { katoriMl: 200 }]);
});

test('a first pick from the catalog does not overwrite the user’s edit', async () => {
  const pick = buildCatalogPick();
  await saveCatalogPicks(otherPhone.store, [pick]);
  await updateIngredient(otherPhone.store, { ingredientId: pick.id, fields: { name: 'Arhar' } });
  await otherPhone.sync();
  await saveCatalogPicks(phone.store, [pick]);

  await syncBoth();

  const ingredients = await readOnBoth([phone, otherPhone], store =>
    listIngredients(store.database),
  );
  expect(ingredients).toMatchObject([[{ name: 'Arhar' }], [{ name: 'Arhar' }]]);
});

test('picks from two catalog versions, both at updatedAt 0, end equal', async () => {
  await saveCatalogPicks(phone.store, [buildCatalogPick({ kcalPer100: 340 })]);
  await saveCatalogPicks(otherPhone.store, [buildCatalogPick({ kcalPer100: 343 })]);

  await syncBoth();

  expect((await otherPhone.readRows()).ingredient).toMatchObject([{ kcalPer100: 340 }]);
});
