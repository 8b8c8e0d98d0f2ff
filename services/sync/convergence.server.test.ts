import fc from 'fast-check';

import { batches } from '../../db/schema';
import { sumBy } from '../../domain/collections';
import { addBatch, addServing } from '../../test/ledger/factories';
import { applyStep, PHONE_COUNT, scheduleArbitrary } from '../../test/sync/schedule';
import { TestAccount } from '../../test/sync/TestAccount';
import { TestPhone } from '../../test/sync/TestPhone';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 2027);
const TIMEOUT_PER_SCHEDULE_MS = 20_000;

/** Two phones start with the same batch and serving. The third has not signed in yet. */
async function createRun() {
  const account = await TestAccount.create();
  const phones = await Promise.all(
    Array.from({ length: PHONE_COUNT }, () => TestPhone.create(account)),
  );
  const { store } = phones[0];
  const batchId = await addBatch(store, { cookedAt: Date.UTC(2020, 0, 1), yieldKatori: 20 });
  const history = {
    savedServingIds: new Set([await addServing(store, batchId)]),
    deletedServingIds: new Set(),
    deletedBatchIds: new Set(),
    delayedRequests: [],
  };
  await phones[0].sync();
  await phones[1].sync();
  return { account, phones, history };
}

function expectNoLostServing(rows, { savedServingIds, deletedServingIds, deletedBatchIds }) {
  for (const servingId of savedServingIds) {
    const serving = rows.serving.find(row => row.id === servingId);
    const batch = rows.batch.find(row => row.id === serving?.batchId);
    expect([serving, batch]).not.toContain(undefined);
    expect(serving.deletedAt === null || deletedServingIds.has(servingId)).toBe(true);
    expect(batch.deletedAt === null || deletedBatchIds.has(batch.id)).toBe(true);
  }
}

async function expectCurrentRemainders(phone, rows) {
  for (const batch of await phone.store.database.select().from(batches)) {
    const servings = rows.serving.filter(row => row.batchId === batch.id && row.deletedAt === null);
    expect(batch.remainingKatoris).toBe(batch.yieldKatori - sumBy(servings, row => row.katoris));
  }
}

async function runSchedule(schedule) {
  const run = await createRun();
  for (const step of schedule) {
    await applyStep(run, step);
  }
  // The first round uploads everything, and the second delivers it.
  for (const phone of [...run.phones, ...run.phones]) {
    await phone.sync('combine');
  }

  const serverRows = await run.account.readRows();
  expectNoLostServing(serverRows, run.history);
  for (const phone of run.phones) {
    expect(await phone.readRows()).toEqual(serverRows);
    expect(await phone.listQueuedKeys()).toEqual([]);
    await expectCurrentRemainders(phone, serverRows);
    phone.storage.close();
  }
}

test(
  'three phones end equal to the server and lose no saved serving, whatever the faults',
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
      // The default bias towards small numbers would put most kills before the first write.
      unbiased: true,
    }),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
