import { type DayKey, getDayRange } from '../domain/days';
import type { StoredBatch } from '../domain/entities/batch';
import type { ServingWithDish } from '../domain/entities/serving';
import { getPeriodRange, type Period } from '../domain/insights/periods';
import type { LedgerRows } from '../domain/ledger/ledgerDays';
import { listCookedBatches, listOpenBatches } from './batchQueries';
import { listRecentDishServings, listServings } from './servingQueries';
import type { Database } from './store';

export interface PeriodRows extends LedgerRows {
  /** The period that was read. It lags behind the requested one while that loads. */
  period: Period;
}

export interface DayOverview {
  dayKey: DayKey;
  cookedBatches: StoredBatch[];
  /** Cooked before the day, and open now. */
  olderOpenBatches: StoredBatch[];
  servings: ServingWithDish[];
}

export interface ServableBatch extends StoredBatch {
  recentDishServings: ServingWithDish[];
}

export async function readDayOverview(database: Database, dayKey: DayKey): Promise<DayOverview> {
  const range = getDayRange(dayKey);
  const [cookedBatches, openBatches, servings] = await Promise.all([
    listCookedBatches(database, range),
    listOpenBatches(database),
    listServings(database, range),
  ]);
  const olderOpenBatches = openBatches.filter(batch => batch.cookedAt < range.start);
  return { dayKey, cookedBatches, olderOpenBatches, servings };
}

export async function readPeriodRows(database: Database, period: Period): Promise<PeriodRows> {
  const range = getPeriodRange(period);
  return {
    period,
    batches: await listCookedBatches(database, range),
    servings: await listServings(database, range),
  };
}

/** Lists the open batches with their dishes' history, so choosing one fills the form at once. */
export async function listServableBatches(database: Database): Promise<ServableBatch[]> {
  return Promise.all(
    (await listOpenBatches(database)).map(async batch => ({
      ...batch,
      recentDishServings: await listRecentDishServings(database, batch.dishKey),
    })),
  );
}
