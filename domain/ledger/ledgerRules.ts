import { startOfMinute } from 'date-fns/startOfMinute';

import { getDayKey } from '../days';
import type { StoredBatch } from '../entities/batch';
import { getRemainingKatoris, getServedKatoris } from '../portions';

export type RuleViolation =
  | { code: 'insufficientRemainder'; batch: StoredBatch; availableKatoris: number }
  | { code: 'yieldBelowServed'; batch: StoredBatch; servedKatoris: number }
  | { code: 'batchClosed'; batch: StoredBatch }
  | { code: 'servedBeforeCooked'; batch: StoredBatch }
  | { code: 'cookedAfterServed' }
  | { code: 'futureDate' }
  | { code: 'noLines' }
  | { code: 'amountTooLarge' }
  | { code: 'rowNotFound' };

/** A write that the ledger's rules refuse. Nothing was saved. */
export class RuleViolationError extends Error {
  readonly violation: RuleViolation;

  constructor(violation: RuleViolation) {
    super(`Ledger rule violated: ${violation.code}`);
    this.name = 'RuleViolationError';
    this.violation = violation;
  }
}

export function requireRow<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) {
    throw new RuleViolationError({ code: 'rowNotFound' });
  }
  return row;
}

/** Compares whole minutes, because the time picker has no seconds. */
export function isBeforeCooking(servedAt: number, cookedAt: number): boolean {
  return servedAt < startOfMinute(cookedAt).getTime();
}

export function assertNotAfterToday(time: number, now: number): void {
  if (getDayKey(time) > getDayKey(now)) {
    throw new RuleViolationError({ code: 'futureDate' });
  }
}

export function assertNotClosed(batch: StoredBatch): void {
  if (batch.status !== 'open') {
    throw new RuleViolationError({ code: 'batchClosed', batch });
  }
}

/** `replacedKatoris` is the count of the serving that is being edited. */
export function assertEnoughRemains(
  batch: StoredBatch,
  katoris: number,
  replacedKatoris = 0,
): void {
  const availableKatoris = getRemainingKatoris(batch) + replacedKatoris;
  if (katoris > availableKatoris) {
    throw new RuleViolationError({ code: 'insufficientRemainder', batch, availableKatoris });
  }
}

export function assertYieldCoversServings(batch: StoredBatch, yieldKatori: number): void {
  const servedKatoris = getServedKatoris(batch);
  if (yieldKatori < servedKatoris) {
    throw new RuleViolationError({ code: 'yieldBelowServed', batch, servedKatoris });
  }
}
