import { startOfDay } from 'date-fns/startOfDay';
import { and, desc, inArray, isNull, lt, type SQL } from 'drizzle-orm';

import type { LedgerRows } from '../domain/ledger/ledgerDays';
import { isCookedBatch, listCookedBatches } from './batchQueries';
import { isInTimeRange } from './conditions';
import { buildSearchCondition } from './dishSearch';
import { batches, servings } from './schema';
import { isBatchOfServing, isServedTo, listServingsWhere } from './servingQueries';
import type { Database } from './store';

/** A page ends with the day of this row, counted from its newest serving or batch. */
const PAGE_SERVING_COUNT = 60;
const PAGE_BATCH_COUNT = 15;

export interface LedgerFilter {
  /** Null selects visitors. If it is set, the page has servings only. */
  memberId?: string | null;
  dishQuery: string;
}

export interface LedgerPage extends LedgerRows {
  /** The `end` of the next, older page. Null on the last page. */
  nextEnd: number | null;
}

function getPageStart([lastRow]: { time: number }[]): number {
  return lastRow ? startOfDay(lastRow.time).getTime() : 0;
}

async function findBatchPageStart(
  database: Database,
  condition: SQL | undefined,
  end: number,
): Promise<number> {
  const rows = await database
    .select({ time: batches.cookedAt })
    .from(batches)
    .where(and(condition, lt(batches.cookedAt, end)))
    .orderBy(desc(batches.cookedAt))
    .limit(1)
    .offset(PAGE_BATCH_COUNT - 1);
  return getPageStart(rows);
}

async function findServingPageStart(
  database: Database,
  condition: SQL | undefined,
  end: number,
): Promise<number> {
  const rows = await database
    .select({ time: servings.servedAt })
    .from(servings)
    .innerJoin(batches, isBatchOfServing)
    .where(and(condition, isNull(servings.deletedAt), lt(servings.servedAt, end)))
    .orderBy(desc(servings.servedAt))
    .limit(1)
    .offset(PAGE_SERVING_COUNT - 1);
  return getPageStart(rows);
}

async function listPageByTime(
  database: Database,
  { memberId }: LedgerFilter,
  end: number,
): Promise<LedgerPage> {
  const hasBatches = memberId === undefined;
  const start = Math.max(
    await findServingPageStart(database, isServedTo(memberId), end),
    hasBatches ? await findBatchPageStart(database, isCookedBatch, end) : 0,
  );
  const isOnPage = and(isServedTo(memberId), isInTimeRange(servings.servedAt, { start, end }));
  return {
    batches: hasBatches ? await listCookedBatches(database, { start, end }) : [],
    servings: await listServingsWhere(database, isOnPage),
    nextEnd: start === 0 ? null : start,
  };
}

/** Pages through the dish's batches, since paging by serving time would scan for a rare dish. */
async function listPageByDish(
  database: Database,
  { memberId, dishQuery }: LedgerFilter,
  end: number,
): Promise<LedgerPage> {
  const isMatch = await buildSearchCondition(database, { memberId, dishQuery }, end);
  const start = await findBatchPageStart(database, isMatch, end);
  const pageBatches = await database
    .select()
    .from(batches)
    .where(and(isMatch, isInTimeRange(batches.cookedAt, { start, end })));
  const batchIds = pageBatches.map(batch => batch.id);
  const pageServings = await listServingsWhere(database, inArray(servings.batchId, batchIds));
  return {
    batches: pageBatches.filter(batch => memberId === undefined && batch.batchType === 'cooked'),
    servings: pageServings.filter(row => memberId === undefined || row.memberId === memberId),
    nextEnd: start === 0 ? null : start,
  };
}

/** Lists whole days before the time `end`. */
export function listLedgerPage(
  database: Database,
  filter: LedgerFilter,
  end: number,
): Promise<LedgerPage> {
  const listPage = filter.dishQuery.trim() === '' ? listPageByTime : listPageByDish;
  return listPage(database, filter, end);
}
