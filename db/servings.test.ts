import { millisecondsInHour } from 'date-fns/constants';

import { createFormats } from '../domain/formats';
import { describeWriteError } from '../services/messages/writeErrors';
import { addBatch, addServing, buildBatchFields, buildLine } from '../test/ledger/factories';
import { createTestStore, TEST_NOW } from '../test/ledger/testStore';
import { setBatchStatus, updateBatch } from './batches';
import { findBatch, listOpenBatches } from './batchQueries';
import { findServing, listBatchServings } from './servingQueries';
import { deleteServings, logMeal, restoreServing, updateServing } from './servings';

let store;
let batchId;

beforeEach(async () => {
  store = await createTestStore();
  batchId = await addBatch(store);
});

const buildPortion = (katoris, portionBatchId = batchId) => ({
  batchId: portionBatchId,
  memberId: null,
  katoris,
});
const changeCount = (servingId, katoris) =>
  updateServing(store, { servingId, katoris, memberId: null, servedAt: TEST_NOW });

test('1.5, 1 and 0.5 in one save give 255, 170 and 85 kcal and leave 1', async () => {
  const portions = [1.5, 1, 0.5].map(katoris => buildPortion(katoris));

  await logMeal(store, { servedAt: TEST_NOW, portions });

  const servings = await listBatchServings(store.database, batchId);
  expect(servings.map(serving => serving.kcal)).toEqual([255, 170, 85]);
  expect((await findBatch(store.database, batchId)).remainingKatoris).toBe(1);
});

test.each([
  [3.5, 'Only 0.5 katoris left'],
  [3, 'Only 1 katori left'],
  [4, 'No katoris left'],
])('after %p are served, 2 more are refused with "%s"', async (katoris, expected) => {
  await addServing(store, batchId, { katoris });

  const error = await addServing(store, batchId, { katoris: 2 }).catch(reason => reason);

  expect(describeWriteError(error, createFormats('en-IN'))).toBe(expected);
});

test('two concurrent saves cannot both take the remainder', async () => {
  const results = await Promise.allSettled([
    addServing(store, batchId, { katoris: 3 }),
    addServing(store, batchId, { katoris: 3 }),
  ]);

  expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected']);
});

test('a meal saves nothing if one of its batches is short', async () => {
  const portions = [buildPortion(1), buildPortion(2, await addBatch(store, { yieldKatori: 1 }))];

  await expect(logMeal(store, { servedAt: TEST_NOW, portions })).rejects.toThrow();

  expect(await listBatchServings(store.database, batchId)).toEqual([]);
});

test('a closed batch cannot be served', async () => {
  await setBatchStatus(store, { batchId, status: 'finished' });

  await expect(addServing(store, batchId)).rejects.toMatchObject({
    violation: { code: 'batchClosed' },
  });
});

test.each([
  ['before the batch was cooked', -millisecondsInHour, 'servedBeforeCooked'],
  ['after today', 24 * millisecondsInHour, 'futureDate'],
])('a time %s is refused', async (_description, offsetMs, code) => {
  const serving = addServing(store, batchId, { servedAt: TEST_NOW + offsetMs });

  await expect(serving).rejects.toMatchObject({ violation: { code } });
});

test('the cooked time moves to an earlier serving on request', async () => {
  const servedAt = TEST_NOW - millisecondsInHour;

  await logMeal(store, { servedAt, portions: [buildPortion(1)], shouldMoveCookedAt: true });

  expect((await findBatch(store.database, batchId)).cookedAt).toBe(servedAt);
});

test('logging a serving does not write its batch', async () => {
  await addServing(store, batchId);

  expect((await findBatch(store.database, batchId)).updatedAt).toBe(TEST_NOW);
});

test('changing 2 katoris to 1 reopens a batch that had run out', async () => {
  await addServing(store, batchId, { katoris: 2 });
  const servingId = await addServing(store, batchId, { katoris: 2 });

  await changeCount(servingId, 1);

  expect((await findServing(store.database, servingId)).kcal).toBe(170);
  expect(await listOpenBatches(store.database)).toMatchObject([{ remainingKatoris: 1 }]);
});

test('an edit scales the nutrients that the serving kept', async () => {
  const servingId = await addServing(store, batchId);
  const fields = buildBatchFields(store, { lines: [buildLine({ grams: 300 })] });
  await updateBatch(store, { batchId, fields, shouldRecomputeServings: false });

  await changeCount(servingId, 2);

  expect((await findServing(store.database, servingId)).kcal).toBe(340);
});

test('a deleted serving can be restored', async () => {
  const servingId = await addServing(store, batchId);
  await deleteServings(store, [servingId]);

  await restoreServing(store, servingId);

  expect((await findBatch(store.database, batchId)).remainingKatoris).toBe(3);
});

test('a restore is refused once the portions have been served again', async () => {
  const servingId = await addServing(store, batchId);
  await deleteServings(store, [servingId]);
  await addServing(store, batchId, { katoris: 4 });

  await expect(restoreServing(store, servingId)).rejects.toMatchObject({
    violation: { code: 'insufficientRemainder' },
  });
});
