import { millisecondsInHour } from 'date-fns/constants';

import { getDayRange } from '../domain/days';
import { getLineNutrients } from '../domain/nutrition';
import { addMember, buildLine } from '../test/ledger/factories';
import { getQueryPlan } from '../test/ledger/getQueryPlan';
import { createTestStore, TEST_NOW } from '../test/ledger/testStore';
import { findBatch, listCookedBatches, listOpenBatches } from './batchQueries';
import { findServing } from './servingQueries';
import { deleteServings, restoreServing, updateServing } from './servings';
import { listRecentFoods, logStandaloneMeal, replaceStandaloneFood } from './standaloneFoods';

const bananaLine = buildLine({
  name: 'Banana',
  grams: 100,
  kcalPer100: 90,
  householdUnit: 'piece',
  householdQuantity: 1,
});
const banana = { name: 'Banana', nutrients: getLineNutrients(bananaLine), line: bananaLine };
const thali = { name: 'Thali', nutrients: { kcal: 650, protein: 0, carbs: 0, fat: 0 }, line: null };

let store;
let memberId;

beforeEach(async () => {
  store = await createTestStore();
  memberId = await addMember(store);
});

function logFood(food, memberIds = [memberId], servedAt = TEST_NOW) {
  return logStandaloneMeal(store, { food, memberIds, servedAt });
}

function editServing(servingId, changes) {
  return updateServing(store, { servingId, memberId, katoris: 1, servedAt: TEST_NOW, ...changes });
}

async function getServingBatch(servingId) {
  const { batchId } = await findServing(store.database, servingId);
  return findBatch(store.database, batchId);
}

async function listRecentNames() {
  return (await listRecentFoods(store.database, TEST_NOW)).map(({ food }) => food.name);
}

test('each member gets a whole portion', async () => {
  const [servingId] = await logFood(banana, [memberId, null]);

  expect(await findServing(store.database, servingId)).toMatchObject({ katoris: 1, kcal: 90 });
  expect(await getServingBatch(servingId)).toMatchObject({
    yieldKatori: 2,
    totalKcal: 180,
    lines: [{ grams: 200, householdQuantity: 2 }],
  });
});

test('a standalone batch is neither cooked nor open', async () => {
  await logFood(banana);

  expect(await listCookedBatches(store.database, getDayRange('2027-01-10'))).toEqual([]);
  expect(await listOpenBatches(store.database)).toEqual([]);
});

test('raising the count grows the batch', async () => {
  const [servingId] = await logFood(banana);

  await editServing(servingId, { katoris: 2 });

  expect(await getServingBatch(servingId)).toMatchObject({ totalKcal: 180, remainingKatoris: 0 });
});

test('an earlier time needs no confirmation', async () => {
  const [servingId] = await logFood(banana);

  await editServing(servingId, { servedAt: TEST_NOW - millisecondsInHour });

  expect((await getServingBatch(servingId)).cookedAt).toBe(TEST_NOW - millisecondsInHour);
});

test('an amount past the line limit is refused', async () => {
  const food = { ...banana, line: buildLine({ grams: 30_000 }) };

  await expect(logFood(food, [memberId, null])).rejects.toThrow('amountTooLarge');
});

test('deleting one of two servings shrinks the batch', async () => {
  const [keptId, deletedId] = await logFood(banana, [memberId, null]);

  await deleteServings(store, [deletedId]);

  expect(await getServingBatch(keptId)).toMatchObject({ yieldKatori: 1, totalKcal: 90 });
});

test('deleting every serving deletes the batch', async () => {
  await deleteServings(store, await logFood(banana, [memberId, null]));

  expect(await listRecentNames()).toEqual([]);
});

test('restoring the last serving restores the batch', async () => {
  const [servingId] = await logFood(banana);
  await deleteServings(store, [servingId]);

  await restoreServing(store, servingId);

  expect(await getServingBatch(servingId)).toMatchObject({ totalKcal: 90, remainingKatoris: 0 });
});

test('replacing the food of one serving leaves the other serving alone', async () => {
  const [servingId, otherId] = await logFood(banana, [memberId, null]);

  await replaceStandaloneFood(store, { servingId, food: thali });

  expect(await findServing(store.database, servingId)).toMatchObject({
    dishName: 'Thali',
    kcal: 650,
  });
  expect(await getServingBatch(otherId)).toMatchObject({ dishName: 'Banana', totalKcal: 90 });
});

describe('listRecentFoods', () => {
  test('lists each food once, newest first', async () => {
    await logFood(banana, [memberId], TEST_NOW - 2 * millisecondsInHour);
    await logFood(thali, [memberId], TEST_NOW - millisecondsInHour);
    await logFood(banana);

    expect(await listRecentNames()).toEqual(['Banana', 'Thali']);
  });

  test('returns one portion and the members who had it', async () => {
    await logFood(banana, [memberId, null]);

    expect(await listRecentFoods(store.database, TEST_NOW)).toMatchObject([
      { food: banana, memberIds: [memberId, null] },
    ]);
  });

  test('reads only a recent range of the time index', async () => {
    expect(await getQueryPlan(database => listRecentFoods(database, TEST_NOW))).toEqual([
      'SEARCH batches USING INDEX batches_by_time (cooked_at>? AND cooked_at<?)',
    ]);
  });
});
