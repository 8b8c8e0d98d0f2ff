/** Syncs many households while an API worker is killed and PostgreSQL crashes. See docs/sync.md. */
import assert from 'node:assert/strict';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { groupBy, sumBy } from '../../domain/collections';
import { installWebSocket } from '../nodeWebSocket';
import { type ApiWorkers, startApiWorkers } from './apiWorkers';
import { Household } from './Household';
import { createPrivatePostgres, type PrivatePostgres } from './privatePostgres';
import { waitUntil } from './waitUntil';

const HOUSEHOLD_COUNT = 200;
const MEAL_COUNT = 6;
const MEAL_INTERVAL_MS = 10_000;
const WRITE_PERIOD_MS = MEAL_COUNT * MEAL_INTERVAL_MS;
const WORKER_KILL_AT_MS = 15_000;
/** PostgreSQL stays down until the last write, so that only retries can finish the work. */
const POSTGRES_CRASH_AT_MS = WRITE_PERIOD_MS - 8_000;
const RUN_TIMEOUT_MS = 10 * 60_000;

function logProgress(message: string): void {
  console.log(`${process.uptime().toFixed(1).padStart(6)} s  ${message}`);
}

function countValues(values: string[]): Record<string, number> {
  const groups = [...groupBy(values, value => value)];
  return Object.fromEntries(groups.map(([value, group]) => [value, group.length]));
}

/** The two phones take turns, and the households are spread evenly over each interval. */
async function writeMeals(households: Household[], signal: AbortSignal): Promise<void> {
  const writes = households.flatMap((household, householdIndex) =>
    Array.from({ length: MEAL_COUNT }, async (_, mealIndex) => {
      const delayMs = (mealIndex + householdIndex / households.length) * MEAL_INTERVAL_MS;
      await sleep(delayMs, undefined, { signal });
      await household.writeMeal(household.phones[mealIndex % 2 === 0 ? 0 : 1], mealIndex);
    }),
  );
  await Promise.all(writes);
}

async function injectFaults(
  api: ApiWorkers,
  postgres: PrivatePostgres,
  signal: AbortSignal,
): Promise<void> {
  await sleep(WORKER_KILL_AT_MS, undefined, { signal });
  api.killWorker();
  logProgress('Killed an API worker');
  await sleep(POSTGRES_CRASH_AT_MS - WORKER_KILL_AT_MS, undefined, { signal });
  await postgres.crash();
  logProgress('Stopped PostgreSQL without a checkpoint');
}

async function waitUntilCaughtUp(households: Household[], signal: AbortSignal): Promise<void> {
  for (const [index, household] of households.entries()) {
    await waitUntil(`household ${index + 1} has caught up`, () => household.hasCaughtUp(), signal);
  }
}

async function verifyOutcome(households: Household[], api: ApiWorkers): Promise<void> {
  const phones = households.flatMap(household => household.phones);
  const outcomeCounts = countValues(phones.flatMap(phone => phone.requestOutcomes));
  const acknowledgedCount = sumBy(phones, phone => phone.acknowledgedTimes.size);
  logProgress(`Requests: ${JSON.stringify(outcomeCounts)}`);

  let rowCount = 0;
  for (const household of households) {
    rowCount += await household.verifyServerRows();
  }
  logProgress(`Verified ${rowCount} rows and ${acknowledgedCount} acknowledgements`);
  assert(outcomeCounts.database_unavailable, 'No request met the PostgreSQL outage');
  assert.deepEqual(
    phones.flatMap(phone => phone.errors),
    [],
    'A phone reported an error',
  );
  assert.deepEqual(countValues(api.listExceptions()), {});
}

async function runFaults(signal: AbortSignal): Promise<void> {
  await using postgres = await createPrivatePostgres();
  await postgres.start();
  await using api = await startApiWorkers(postgres.url);
  await api.waitUntilReady(signal);

  const households: Household[] = [];
  while (households.length < HOUSEHOLD_COUNT) {
    signal.throwIfAborted();
    households.push(await Household.create(api.url, households.length + 1));
  }
  const engines = households.flatMap(household => household.phones.map(phone => phone.engine));
  try {
    logProgress(`Starting ${engines.length} phones of ${households.length} households`);
    engines.forEach(engine => engine.start());
    await waitUntilCaughtUp(households, signal);

    logProgress('Writing');
    await Promise.all([writeMeals(households, signal), injectFaults(api, postgres, signal)]);
    await postgres.start();
    logProgress('Finished writing, and restarted PostgreSQL');

    await waitUntilCaughtUp(households, signal);
    logProgress('Every phone has caught up');
    await verifyOutcome(households, api);
  } finally {
    engines.forEach(engine => engine.stop());
  }
  logProgress('Passed');
}

const abortController = new AbortController();
setMaxListeners(0, abortController.signal);
void sleep(RUN_TIMEOUT_MS, `Timeout of ${RUN_TIMEOUT_MS} ms`, { ref: false }).then(reason =>
  abortController.abort(reason),
);
// Aborting lets the run stop its servers and remove its files.
for (const signalName of ['SIGINT', 'SIGTERM']) {
  process.on(signalName, () => abortController.abort(signalName));
}
installWebSocket();
runFaults(abortController.signal).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
