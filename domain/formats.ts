import { format } from 'date-fns/format';

import { getDayKey, getDayStart, shiftDayKey, type DayKey } from './days';
import type { PortionUnit } from './entities/batch';

/** Number and date text for one locale. Values are rounded here and nowhere else. */
export interface Formats {
  /** "1,043" */
  formatInteger(value: number): string;
  /** "1.5", with at most two decimals. */
  formatDecimal(value: number): string;
  /** "1043.5", as the initial text of a number field. */
  formatInputNumber(value: number): string;
  /** "1 katori", "2.5 pieces" */
  formatPortions(portionCount: number, unit: PortionUnit): string;
  /** "12:40 pm" */
  formatTime(time: number | Date): string;
  /** "10 Jan" */
  formatShortDate(dayKey: DayKey): string;
  /** "Sunday, 10 January", with the year if it is not that of `todayKey`. */
  formatLongDate(dayKey: DayKey, todayKey: DayKey): string;
  /** "10 January", with the year if it is not that of `todayKey`. */
  formatDayAndMonth(dayKey: DayKey, todayKey: DayKey): string;
  /** "Today", "Yesterday" or "Fri, 8 Jan", with the year if it is not that of `todayKey`. */
  formatRelativeDay(dayKey: DayKey, todayKey: DayKey): string;
  /** "Today, 12:40 pm" */
  formatDayAndTime(time: number, todayKey: DayKey): string;
}

export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 pot", "3 pots". For counts that stay below 1,000, since it does not group digits. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralizeNoun(count, noun)}`;
}

/**
 * An `Intl.DateTimeFormat` keeps the time zone in which it was created, so it only supplies the
 * locale's conventions here, and date-fns formats in the current zone.
 */
function getDatePatterns(locale: string): { time: string; shortDate: string; longDate: string } {
  const sampleDate = new Date(2000, 0, 2, 13);
  const is24Hour = sampleDate.toLocaleTimeString(locale, { hour: 'numeric' }).includes('13');
  const isDayFirst = sampleDate
    .toLocaleDateString(locale, { day: 'numeric', month: 'long' })
    .startsWith('2');
  return {
    time: is24Hour ? 'HH:mm' : 'h:mm aaa',
    shortDate: isDayFirst ? 'd MMM' : 'MMM d',
    longDate: isDayFirst ? 'd MMMM' : 'MMMM d',
  };
}

function formatDay(dayKey: DayKey, todayKey: DayKey, pattern: string): string {
  const day = getDayStart(dayKey);
  const isCurrentYear = day.getFullYear() === getDayStart(todayKey).getFullYear();
  return format(day, isCurrentYear ? pattern : `${pattern} yyyy`);
}

export function createFormats(locale: string): Formats {
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const inputFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const patterns = getDatePatterns(locale);

  const formatTime = (time: number | Date): string => format(time, patterns.time);
  const formatRelativeDay = (dayKey: DayKey, todayKey: DayKey): string => {
    const namedDays = { [todayKey]: 'Today', [shiftDayKey(todayKey, -1)]: 'Yesterday' };
    return namedDays[dayKey] ?? formatDay(dayKey, todayKey, `EEE, ${patterns.shortDate}`);
  };

  return {
    formatInteger: value => integerFormat.format(value),
    formatDecimal: value => decimalFormat.format(value),
    formatInputNumber: value => inputFormat.format(value),
    formatPortions: (portionCount, unit) =>
      `${decimalFormat.format(portionCount)} ${pluralizeNoun(portionCount, unit)}`,
    formatTime,
    formatShortDate: dayKey => format(getDayStart(dayKey), patterns.shortDate),
    formatLongDate: (dayKey, todayKey) => formatDay(dayKey, todayKey, `EEEE, ${patterns.longDate}`),
    formatDayAndMonth: (dayKey, todayKey) => formatDay(dayKey, todayKey, patterns.longDate),
    formatRelativeDay,
    formatDayAndTime: (time, todayKey) =>
      `${formatRelativeDay(getDayKey(time), todayKey)}, ${formatTime(time)}`,
  };
}
