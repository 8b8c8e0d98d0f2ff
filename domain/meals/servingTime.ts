import { getDayKey, moveToDay, type DayKey } from '../days';
import type { Batch } from '../entities/batch';

/**
 * Returns the current time of day on `dayKey`, or the latest cooking time of `batches` on that day
 * if it is later. At 00:20, yesterday's dinner is then not served before it was cooked.
 */
export function getDefaultServedAt(
  now: number,
  dayKey: DayKey,
  batches: readonly Pick<Batch, 'cookedAt'>[],
): number {
  const cookedTimes = batches
    .map(batch => batch.cookedAt)
    .filter(time => getDayKey(time) === dayKey);
  return Math.max(moveToDay(now, dayKey), ...cookedTimes);
}
