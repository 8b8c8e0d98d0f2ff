import { groupByDay } from '../domain/ledger/ledgerDays';
import { limits } from '../domain/limits';
import { addBatch, addMember, addServing } from '../test/ledger/factories';
import { createTestStore } from '../test/ledger/testStore';
import { deleteBatch } from './batches';
import { listLedgerPage } from './ledgerPages';

const DAY_COUNT = 40;

let store;
let ashaId;

/** Kheer on the oldest day, then a dal on each day, served once to Asha and once to visitors. */
beforeAll(async () => {
  store = await createTestStore();
  ashaId = await addMember(store);
  const getNoon = age => new Date(2027, 0, 10 - age, 12).getTime();
  const kheerId = await addBatch(store, { dishName: 'Rice Kheer', cookedAt: getNoon(DAY_COUNT) });
  await addServing(store, kheerId, { servedAt: getNoon(DAY_COUNT - 1) });
  for (let age = 0; age < DAY_COUNT; age++) {
    const batchId = await addBatch(store, { cookedAt: getNoon(age) });
    await addServing(store, batchId, { servedAt: getNoon(age), memberId: ashaId });
    await addServing(store, batchId, { servedAt: getNoon(age) });
  }
});

async function listAllPages(filter = {}, end = limits.timestamp) {
  const page = await listLedgerPage(store.database, { dishQuery: '', ...filter }, end);
  return page.nextEnd === null ? [page] : [page, ...(await listAllPages(filter, page.nextEnd))];
}

async function countRows(filter, end) {
  const pages = await listAllPages(filter, end);
  return {
    batchCount: pages.flatMap(page => page.batches).length,
    servingCount: pages.flatMap(page => page.servings).length,
  };
}

test('the pages hold every row once', async () => {
  expect(await countRows()).toEqual({ batchCount: 41, servingCount: 81 });
});

test('no day is split between pages', async () => {
  const pages = await listAllPages();

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.flatMap(groupByDay)).toHaveLength(DAY_COUNT + 1);
});

test('a day sums its batches and eaten kcal', async () => {
  const [firstPage] = await listAllPages();

  expect(groupByDay(firstPage)[0]).toMatchObject({
    dayKey: '2027-01-10',
    batchCount: 1,
    eatenKcal: 340,
  });
});

test('a member filter lists that member’s servings only', async () => {
  expect(await countRows({ memberId: ashaId })).toEqual({ batchCount: 0, servingCount: 40 });
});

test('the visitors filter lists servings without a member', async () => {
  expect(await countRows({ memberId: null })).toEqual({ batchCount: 0, servingCount: 41 });
});

test.each(['kheer', ' KHEER  rice ', 'khe'])('the query %p finds an old dish', async dishQuery => {
  expect(await countRows({ dishQuery })).toEqual({ batchCount: 1, servingCount: 1 });
});

test('a search pages through a frequent dish', async () => {
  expect(await countRows({ dishQuery: 'dal' })).toEqual({ batchCount: 40, servingCount: 80 });
});

test.each(['%', '_', "' OR 1=1 --"])('the query %p is plain text', async dishQuery => {
  expect(await countRows({ dishQuery })).toEqual({ batchCount: 0, servingCount: 0 });
});

test('a search combines with the member filter', async () => {
  expect(await countRows({ dishQuery: 'kheer', memberId: ashaId })).toEqual({
    batchCount: 0,
    servingCount: 0,
  });
});

test('a deleted batch and its servings are left out', async () => {
  const batchId = await addBatch(store);
  await addServing(store, batchId);

  await deleteBatch(store, batchId);

  expect(await countRows()).toEqual({ batchCount: 41, servingCount: 81 });
});

test('a jump to a date leaves out later days', async () => {
  const end = new Date(2027, 0, 1).getTime();

  expect(await countRows({}, end)).toEqual({ batchCount: 31, servingCount: 61 });
});
