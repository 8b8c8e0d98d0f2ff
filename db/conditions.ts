import { and, eq, gte, isNull, lt, type Column, type SQL } from 'drizzle-orm';

import type { TimeRange } from '../domain/days';

/** Matches the row with `id`, unless it is deleted. */
export function isUndeletedRow(
  table: { id: Column; deletedAt: Column },
  id: string,
): SQL | undefined {
  return and(eq(table.id, id), isNull(table.deletedAt));
}

export function isInTimeRange(column: Column, { start, end }: TimeRange): SQL | undefined {
  return and(gte(column, start), lt(column, end));
}
