import { addWeeks } from 'date-fns/addWeeks';
import { setISODay } from 'date-fns/setISODay';

import { setClockTime } from './days';
import type { Reminder } from './entities/reminder';

/** Android keeps 50 pending triggers and iOS 64. Seven daily reminders need 49. */
export const MAX_TRIGGER_COUNT = 50;
export const MAX_REMINDER_COUNT = 7;

/** Returns the first moment after `now` that is `time` on `weekday` (1 is Monday), in local time. */
export function getNextOccurrence(time: Reminder['time'], weekday: number, now: number): number {
  const dayInCurrentWeek = setISODay(now, weekday);
  const occurrence = setClockTime(dayInCurrentWeek, time).getTime();
  return occurrence > now
    ? occurrence
    : setClockTime(addWeeks(dayInCurrentWeek, 1), time).getTime();
}
