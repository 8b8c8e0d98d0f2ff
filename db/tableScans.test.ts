import { ledgerOperations, openLedger } from '../dev/benchmarks/ledgerOperations';
import { DAY_COUNTS, LEDGER_NOW } from '../dev/benchmarks/ledgers/generateLedger';
import { getLedgerFile } from '../dev/benchmarks/ledgers/ledgerFiles';
import { limits } from '../domain/limits';
import { createCountingServices } from '../test/ledger/createCountingServices';
import { deleteBatch } from './batches';
import { listIngredientsByLastUse } from './ingredients';
import { listLedgerPage } from './ledgerPages';
import { readLedgerSnapshot } from './ledgerSnapshot';
import { listRecentFoods } from './standaloneFoods';

const NEW_MEMBER_ID = 'a member without servings';
const HALF_YEAR_MS = 182 * 24 * 60 * 60_000;

/** Fewer than the 2,000 batches of the ledger, so that one scan of either table fails a test. */
const MAX_ROW_COUNT = 1_000;

let ledger;
let counter;

beforeAll(async () => {
  const counting = await createCountingServices(await getLedgerFile(DAY_COUNTS.oneYear));
  counter = counting.counter;
  ledger = await openLedger(counting.services);
});

beforeEach(() => Object.assign(counter, { rowCount: 0, writePlans: [] }));

test('the counter detects a scan', async () => {
  await readLedgerSnapshot(ledger.store);

  expect(counter.rowCount).toBeGreaterThan(14_000);
});

const { 'A month of Insights': readInsightsMonth, ...otherOperations } = ledgerOperations;

test.each([
  ...Object.entries(otherOperations),
  ['Ingredients by last use', ({ store }) => listIngredientsByLastUse(store.database)],
  ['Recent standalone foods', ({ store }) => listRecentFoods(store.database, LEDGER_NOW)],
])('%s reads a bounded number of rows', async (_name, runOperation) => {
  await runOperation(ledger);

  expect(counter.rowCount).toBeLessThan(MAX_ROW_COUNT);
});

test('a month of Insights reads each of its rows at most twice', async () => {
  const { batches, servings } = await readInsightsMonth(ledger);

  expect(counter.rowCount).toBeLessThan(2 * (batches.length + servings.length));
});

describe.each([
  ['the first page', limits.timestamp],
  ['a page half a year back', LEDGER_NOW - HALF_YEAR_MS],
])('%s of Ledger', (_page, end) => {
  const dishQueries = ['', 'a', 'dal', 'kheer', 'banana', 'pizza'];
  const members = ['everyone', 'a regular member', 'visitors', 'a new member'];

  test.each(members.flatMap(member => dishQueries.map(dishQuery => [member, dishQuery])))(
    'reads a bounded number of rows for %s and the query %p',
    async (member, dishQuery) => {
      const memberIds = [undefined, ledger.memberIds[0], null, NEW_MEMBER_ID];
      const memberId = memberIds[members.indexOf(member)];

      await listLedgerPage(ledger.store.database, { memberId, dishQuery }, end);

      expect(counter.rowCount).toBeLessThan(MAX_ROW_COUNT);
    },
  );
});

test('the write path finds its rows through indexes', async () => {
  await ledgerOperations['Save a meal'](ledger);
  await deleteBatch(ledger.store, ledger.openBatchId);

  expect(counter.writePlans).toContainEqual(expect.stringMatching(/^SEARCH servings/));
  expect(counter.writePlans).not.toContainEqual(expect.stringMatching(/^SCAN [a-z]/));
});
