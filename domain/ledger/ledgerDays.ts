import { groupBy } from '../collections';
import { getDayKey, type DayKey } from '../days';
import type { StoredBatch } from '../entities/batch';
import type { ServingWithDish } from '../entities/serving';
import { sumNutrients } from '../nutrition';

export interface LedgerRows {
  batches: StoredBatch[];
  servings: ServingWithDish[];
}

export type LedgerEntry =
  | { type: 'batch'; time: number; row: StoredBatch }
  | { type: 'serving'; time: number; row: ServingWithDish };

export interface LedgerDay {
  dayKey: DayKey;
  batchCount: number;
  eatenKcal: number;
  entries: LedgerEntry[];
}

function sortNewestFirst(entries: LedgerEntry[]): LedgerEntry[] {
  return entries.sort((first, second) => second.time - first.time);
}

function summarizeDay(dayKey: DayKey, entries: LedgerEntry[]): LedgerDay {
  const servings = entries.flatMap(entry => (entry.type === 'serving' ? [entry.row] : []));
  return {
    dayKey,
    batchCount: entries.length - servings.length,
    eatenKcal: sumNutrients(servings).kcal,
    entries,
  };
}

/** Groups by local day, newest first. A serving sorts above a batch of the same time. */
export function groupByDay({ batches, servings }: LedgerRows): LedgerDay[] {
  const entries = sortNewestFirst([
    ...servings.map((row): LedgerEntry => ({ type: 'serving', time: row.servedAt, row })),
    ...batches.map((row): LedgerEntry => ({ type: 'batch', time: row.cookedAt, row })),
  ]);
  const entriesByDay = groupBy(entries, entry => getDayKey(entry.time));
  return [...entriesByDay].map(([dayKey, dayEntries]) => summarizeDay(dayKey, dayEntries));
}

/**
 * Joins the days of several pages, newest first. A dish search pages by batch, so the servings of
 * a leftover can belong to a day that an earlier page has too.
 */
export function mergeDays(days: LedgerDay[]): LedgerDay[] {
  return [...groupBy(days, day => day.dayKey)]
    .flatMap(([dayKey, parts]) =>
      parts.length === 1
        ? parts
        : summarizeDay(dayKey, sortNewestFirst(parts.flatMap(part => part.entries))),
    )
    .sort((first, second) => (first.dayKey < second.dayKey ? 1 : -1));
}
