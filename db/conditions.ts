import { and, gte, lt, type Column, type SQL } from 'drizzle-orm';

import type { TimeRange } from '../domain/days';

export function isInTimeRange(column: Column, { start, end }: TimeRange): SQL | undefined {
  return and(gte(column, start), lt(column, end));
}
