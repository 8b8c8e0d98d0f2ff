import type { Batch, BatchIngredient, BatchStatus, StoredBatch } from './entities/batch';
import {
  areNutrientsEqual,
  getPortionNutrients,
  sumLineNutrients,
  toBatchTotals,
} from './nutrition';

export const PORTION_STEP = 0.5;

type BatchPortions = Pick<StoredBatch, 'yieldKatori' | 'remainingKatoris'>;

/** Rounds to the nearest 0.5, ties up, and to at least 0.5. */
export function roundYield(portionCount: number): number {
  return Math.max(PORTION_STEP, Math.round(portionCount / PORTION_STEP) * PORTION_STEP);
}

export function convertVolumeToYield(volumeMl: number, portionMl: number): number {
  return roundYield(volumeMl / portionMl);
}

/** Never negative, also when two offline phones together served more than the yield. */
export function getRemainingKatoris(batch: Pick<StoredBatch, 'remainingKatoris'>): number {
  return Math.max(0, batch.remainingKatoris);
}

export function getServedKatoris(batch: BatchPortions): number {
  return batch.yieldKatori - batch.remainingKatoris;
}

/** An open batch with nothing left reads as finished, so removing a serving reopens it. */
export function getBatchStatus(
  batch: Pick<StoredBatch, 'status' | 'remainingKatoris'>,
): BatchStatus {
  return batch.status === 'open' && batch.remainingKatoris <= 0 ? 'finished' : batch.status;
}

/** Whether saving `edit` would leave existing servings with outdated nutrients. */
export function hasOutdatedServings(
  batch: StoredBatch,
  edit: { lines: BatchIngredient[]; yieldKatori: Batch['yieldKatori'] },
): boolean {
  const editedBatch = { ...edit, ...toBatchTotals(sumLineNutrients(edit.lines)) };
  return (
    getServedKatoris(batch) > 0 &&
    !areNutrientsEqual(getPortionNutrients(batch), getPortionNutrients(editedBatch))
  );
}
