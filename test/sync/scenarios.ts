import { randomUUID } from 'node:crypto';

import { updateBatch } from '../../db/batches';
import { writeLedger } from '../../db/writeLedger';
import { createRow } from '../../domain/ledger/rowVersions';
import { addBatch, buildBatchFields, DAL_PER_100 } from '../ledger/factories';
import { TestAccount } from './TestAccount';
import { TestPhone } from './TestPhone';

const TOOR_DAL_ID = '7f0c1a52-93d4-5b6e-8a17-2c4d6e8f0a1b';

/** A new account, and a phone that has synced with it once. */
export async function createLinkedPhone() {
  const account = await TestAccount.create();
  const phone = await TestPhone.create(account);
  await phone.sync();
  return { account, phone };
}

/** Two phones on one account, which both hold the same batch of Dal. */
export async function createTwoPhones() {
  const { account, phone } = await createLinkedPhone();
  const batchId = await addBatch(phone.store);
  await phone.sync();
  const otherPhone = await TestPhone.create(account);
  await otherPhone.sync();
  return { account, phone, otherPhone, batchId };
}

export async function syncInTurn(...phones) {
  for (const phone of phones) {
    await phone.sync();
  }
}

export function addManyServings(store, servingCount) {
  const nutrients = { kcal: 170, protein: 12, carbs: 30, fat: 0.75 };
  const fields = { batchId: randomUUID(), memberId: null, katoris: 1, ...nutrients };
  return writeLedger(store, async (_transaction, now) => ({
    serving: Array.from({ length: servingCount }, () =>
      createRow(randomUUID(), { ...fields, servedAt: now }, now),
    ),
  }));
}

/** Every phone derives the same ID from the catalog entry. */
export function buildCatalogPick(overrides = {}) {
  const fields = { name: 'Toor dal', ...DAL_PER_100, gPerMl: 1, unitGrams: { cup: 190 } };
  const source = { source: 'fdc', fdcId: 172436, catalogId: 'toor-dal', isApproximate: false };
  return createRow(TOOR_DAL_ID, { ...fields, ...source, ...overrides }, 0);
}

/** Calls `runScenario(stepCount)` with 0, 1, 2, … until it returns that it was not killed. */
export async function forEachKillPoint(runScenario) {
  let stepCount = 0;
  while (await runScenario(stepCount)) {
    stepCount += 1;
  }
  expect(stepCount).toBeGreaterThan(1);
}

export const listDishNames = async source =>
  (await source.readRows()).batch.map(row => row.dishName);

export const listPushedOps = phone =>
  phone.listRequests('/sync/push').map(request => JSON.parse(request.data).ops);

export function renameBatch(store, batchId, dishName) {
  const fields = buildBatchFields(store, { dishName });
  return updateBatch(store, { batchId, fields, shouldRecomputeServings: false });
}
