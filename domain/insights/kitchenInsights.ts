import { groupBy, sumBy } from '../collections';
import type { StoredBatch } from '../entities/batch';
import { getRemainingKatoris } from '../portions';

export interface DiscardedDish {
  /** The dish's latest discarded batch, which supplies its name and portion unit. */
  batch: StoredBatch;
  batchCount: number;
  discardedKatoris: number;
}

export interface KitchenSummary {
  batchCount: number;
  /** Eaten / (eaten + discarded), from 0 to 1. Null until something has been either. */
  eatenShare: number | null;
  discardedBatchCount: number;
  /** Largest loss first. */
  discardedDishes: DiscardedDish[];
}

/** Fractions of a batch can be added up across portion units; portion counts cannot. */
function getRemainingFraction(batch: StoredBatch): number {
  return getRemainingKatoris(batch) / batch.yieldKatori;
}

/** Finished by hand means that the rest was eaten but not logged. */
function getEatenFraction(batch: StoredBatch): number {
  return batch.status === 'finished' ? 1 : 1 - getRemainingFraction(batch);
}

function rankDiscardedDishes(discardedBatches: StoredBatch[]): DiscardedDish[] {
  const groups = groupBy(discardedBatches, batch => `${batch.portionUnit}:${batch.dishKey}`);
  return [...groups.values()]
    .sort(
      (first, second) => sumBy(second, getRemainingFraction) - sumBy(first, getRemainingFraction),
    )
    .flatMap(group => {
      const [batch] = group;
      const discardedKatoris = sumBy(group, getRemainingKatoris);
      return batch ? [{ batch, batchCount: group.length, discardedKatoris }] : [];
    });
}

/** `batches` are cooked batches, newest first. What is still in an open one counts neither way. */
export function summarizeKitchen(batches: StoredBatch[]): KitchenSummary {
  const discardedBatches = batches.filter(
    batch => batch.status === 'discarded' && getRemainingKatoris(batch) > 0,
  );
  const eaten = sumBy(batches, getEatenFraction);
  const discarded = sumBy(discardedBatches, getRemainingFraction);
  return {
    batchCount: batches.length,
    eatenShare: eaten + discarded === 0 ? null : eaten / (eaten + discarded),
    discardedBatchCount: discardedBatches.length,
    discardedDishes: rankDiscardedDishes(discardedBatches),
  };
}
