import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date in the device's time zone, as yyyy-MM-dd. Keys sort in date order. */
export type DayKey = string;

/** Unix times in milliseconds. `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

export function getDayKey(time: number | Date): DayKey {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function getDayStart(dayKey: DayKey): Date {
  return parseISO(dayKey);
}

/** The range is 23 or 25 hours long on the day of a daylight-saving change. */
export function getDayRange(dayKey: DayKey): TimeRange {
  const start = getDayStart(dayKey);
  return { start: start.getTime(), end: startOfDay(addDays(start, 1)).getTime() };
}

export function shiftDayKey(dayKey: DayKey, dayCount: number): DayKey {
  return getDayKey(addDays(getDayStart(dayKey), dayCount));
}

/** Returns Monday to Sunday of the week that contains `dayKey`. */
export function listWeekDayKeys(dayKey: DayKey): DayKey[] {
  const monday = startOfISOWeek(getDayStart(dayKey));
  return Array.from({ length: 7 }, (_, index) => getDayKey(addDays(monday, index)));
}

export function getAgeInDays(time: number, dayKey: DayKey): number {
  return differenceInCalendarDays(getDayStart(dayKey), time);
}

/** Returns the time of day of `time` on the date `dayKey`. Forms start on the date being viewed. */
export function moveToDay(time: number, dayKey: DayKey): number {
  const day = getDayStart(dayKey);
  const date = { year: day.getFullYear(), month: day.getMonth(), date: day.getDate() };
  return set(time, date).getTime();
}

/** Returns the local time of day as HH:mm. */
export function getClockTime(time: number | Date): string {
  return lightFormat(time, 'HH:mm');
}

/** Returns `day` at the local `clockTime` (HH:mm). */
export function setClockTime(day: number | Date, clockTime: string): Date {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}
