import { and, eq, gte, isNull, lt, sql, type Column, type SQL } from 'drizzle-orm';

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

/** Like `inArray`, with one parameter for any number of values, which is faster for hundreds. */
export function isOneOf(column: Column, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
