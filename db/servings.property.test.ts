import fc from 'fast-check';

import { getDayRange } from '../domain/days';
import { RuleViolationError } from '../domain/ledger/ledgerRules';
import { sumNutrients } from '../domain/nutrition';
import { addBatch, addMember, addServing, buildBatchFields } from '../test/ledger/factories';
import { createTestStore, TEST_NOW } from '../test/ledger/testStore';
import { updateBatch } from './batches';
import { findBatch } from './batchQueries';
import { listServings } from './servingQueries';
import { deleteServings, restoreServing, updateServing } from './servings';

const TODAY_START = new Date(2027, 0, 10).getTime();
const COOKED_AT = new Date(2027, 0, 9, 8).getTime();
const RUN_OPTIONS = { seed: 2027, numRuns: 40 };

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom('serve', 'serve', 'edit', 'delete', 'restore', 'changeYield'),
    katoris: fc.integer({ min: 1, max: 10 }).map(halfCount => halfCount / 2),
    memberIndex: fc.nat(1),
    servingIndex: fc.nat(),
    servedAt: fc.constantFrom(COOKED_AT, TODAY_START - 1, TODAY_START, TEST_NOW),
  }),
  { maxLength: 25, size: 'max' },
);

/** Applies `step` to the ledger and, if the ledger accepts it, to the plain model `servings`. */
async function applyStep({ store, batchId, memberIds, servings }, step) {
  const { katoris, servedAt } = step;
  const values = { katoris, servedAt, memberId: memberIds[step.memberIndex] };
  const serving = servings[step.servingIndex % servings.length];
  if (step.action === 'changeYield') {
    const fields = buildBatchFields(store, { cookedAt: COOKED_AT, yieldKatori: katoris });
    await updateBatch(store, { batchId, fields, shouldRecomputeServings: false });
  } else if (step.action === 'serve' || !serving) {
    const id = await addServing(store, batchId, values);
    const { yieldKatori } = await findBatch(store.database, batchId);
    servings.push({ ...values, id, kcalPerKatori: 680 / yieldKatori, isDeleted: false });
  } else if (step.action === 'edit') {
    await updateServing(store, { servingId: serving.id, ...values });
    Object.assign(serving, values);
  } else if (step.action === 'delete') {
    await deleteServings(store, [serving.id]);
    serving.isDeleted = true;
  } else {
    await restoreServing(store, serving.id);
    serving.isDeleted = false;
  }
}

function ignoreRuleViolation(error) {
  if (!(error instanceof RuleViolationError)) {
    throw error;
  }
}

function assertAfterEachStep(checkLedger) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const store = await createTestStore();
    const batchId = await addBatch(store, { cookedAt: COOKED_AT });
    const memberIds = [await addMember(store), await addMember(store, { name: 'Ravi' })];
    const ledger = { store, batchId, memberIds, servings: [] };
    for (const step of steps) {
      await applyStep(ledger, step).catch(ignoreRuleViolation);
      await checkLedger(ledger);
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

const sumKatoris = servings => servings.reduce((sum, serving) => sum + serving.katoris, 0);

test('the remainder stays within 0 and the yield', () =>
  assertAfterEachStep(async ({ store, batchId, servings }) => {
    const batch = await findBatch(store.database, batchId);
    const servedKatoris = sumKatoris(servings.filter(serving => !serving.isDeleted));

    expect(batch.remainingKatoris).toBe(batch.yieldKatori - servedKatoris);
    expect(batch.remainingKatoris).toBeGreaterThanOrEqual(0);
  }));

test('a member’s day equals the sum of that member’s servings', () =>
  assertAfterEachStep(async ({ store, memberIds: [memberId], servings }) => {
    const isMembers = serving => serving.memberId === memberId;
    const dayServings = await listServings(store.database, getDayRange('2027-01-10'));
    const expectedServings = servings.filter(
      serving => isMembers(serving) && !serving.isDeleted && serving.servedAt >= TODAY_START,
    );

    expect(sumNutrients(dayServings.filter(isMembers)).kcal).toBeCloseTo(
      expectedServings.reduce((sum, serving) => sum + serving.katoris * serving.kcalPerKatori, 0),
    );
  }));
