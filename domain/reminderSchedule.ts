import { addWeeks } from 'date-fns/addWeeks';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import { setISODay } from 'date-fns/setISODay';

import type { Reminder } from './entities/reminder';

/** Android keeps 50 pending triggers and iOS 64. Seven daily reminders need 49. */
export const MAX_TRIGGER_COUNT = 50;
export const MAX_REMINDER_COUNT = 7;

/** Returns `day` at the local time `time` (HH:mm). */
export function setClockTime(day: number | Date, time: Reminder['time']): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function getClockTime(date: number | Date): Reminder['time'] {
  return lightFormat(date, 'HH:mm');
}

/** Returns the first moment after `now` that is `time` on `weekday` (1 is Monday), in local time. */
export function getNextOccurrence(time: Reminder['time'], weekday: number, now: number): number {
  const dayInCurrentWeek = setISODay(now, weekday);
  const occurrence = setClockTime(dayInCurrentWeek, time).getTime();
  return occurrence > now
    ? occurrence
    : setClockTime(addWeeks(dayInCurrentWeek, 1), time).getTime();
}
