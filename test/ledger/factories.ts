import { randomUUID } from 'node:crypto';

import { createBatch } from '../../db/batches';
import { createMember } from '../../db/members';
import { logMeal } from '../../db/servings';
import type { LedgerStore } from '../../db/store';
import type { BatchFields, BatchIngredient } from '../../domain/entities/batch';
import type { MemberFields } from '../../domain/entities/member';
import { requireRow } from '../../domain/ledger/ledgerRules';
import { NO_TARGETS } from '../../domain/targets';

export const DAL_PER_100 = { kcalPer100: 340, proteinPer100: 24, carbsPer100: 60, fatPer100: 1.5 };

export function buildLine(overrides: Partial<BatchIngredient> = {}): BatchIngredient {
  const grams = overrides.grams ?? 200;
  return {
    id: randomUUID(),
    ingredientId: randomUUID(),
    name: 'Toor dal',
    ...DAL_PER_100,
    quantity: grams,
    unit: 'g',
    grams,
    householdUnit: null,
    householdQuantity: null,
    ...overrides,
  };
}

/** Dal: 200 g at 340 kcal per 100 g, in 4 katoris of 170 kcal, cooked now. */
export function buildBatchFields(
  store: LedgerStore,
  overrides: Partial<BatchFields> = {},
): BatchFields {
  return {
    dishName: 'Dal',
    cookedAt: store.getNow(),
    yieldKatori: 4,
    portionUnit: 'katori',
    katoriMl: 150,
    note: null,
    lines: [buildLine()],
    ...overrides,
  };
}

export function addBatch(store: LedgerStore, overrides: Partial<BatchFields> = {}) {
  return createBatch(store, { fields: buildBatchFields(store, overrides) });
}

export function addMember(store: LedgerStore, overrides: Partial<MemberFields> = {}) {
  return createMember(store, { name: 'Asha', ...NO_TARGETS, ...overrides });
}

export async function addServing(
  store: LedgerStore,
  batchId: string,
  { memberId = null as string | null, katoris = 1, servedAt = store.getNow() } = {},
): Promise<string> {
  const [servingId] = await logMeal(store, {
    servedAt,
    portions: [{ batchId, memberId, katoris }],
  });
  return requireRow(servingId);
}
