import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import {
  getDayKey,
  getDayRange,
  getDayStart,
  shiftDayKey,
  type DayKey,
  type TimeRange,
} from '../days';

export type PeriodUnit = 'week' | 'month';

export interface Period {
  unit: PeriodUnit;
  firstDayKey: DayKey;
  lastDayKey: DayKey;
}

const calendarByUnit = {
  week: { getStart: startOfISOWeek, add: addWeeks },
  month: { getStart: startOfMonth, add: addMonths },
};

/** Returns the week or month that is `offset` periods after the one that contains `dayKey`. */
export function getPeriod(unit: PeriodUnit, dayKey: DayKey, offset: number): Period {
  const { getStart, add } = calendarByUnit[unit];
  const firstDay = add(getStart(getDayStart(dayKey)), offset);
  return {
    unit,
    firstDayKey: getDayKey(firstDay),
    lastDayKey: shiftDayKey(getDayKey(add(firstDay, 1)), -1),
  };
}

export function getPeriodRange({ firstDayKey, lastDayKey }: Period): TimeRange {
  return { start: getDayRange(firstDayKey).start, end: getDayRange(lastDayKey).end };
}

export function listPeriodDayKeys({ firstDayKey, lastDayKey }: Period): DayKey[] {
  const days = eachDayOfInterval({ start: getDayStart(firstDayKey), end: getDayStart(lastDayKey) });
  return days.map(getDayKey);
}
