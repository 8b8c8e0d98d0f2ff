import { getAgeInDays, getDayKey, listWeekDayKeys, moveToDay } from './days';

test('00:30 in India belongs to the local date, not the UTC date', () => {
  expect(getDayKey(Date.parse('2027-01-11T00:30:00+05:30'))).toBe('2027-01-11');
});

test('a week runs from Monday to Sunday', () => {
  const dayKeys = listWeekDayKeys('2027-01-03');

  expect([dayKeys[0], dayKeys[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

test('age counts calendar days, not 24-hour periods', () => {
  expect(getAgeInDays(new Date(2027, 0, 9, 23, 50).getTime(), '2027-01-10')).toBe(1);
});

test('moving the 31st to a shorter month keeps the time of day', () => {
  const time = new Date(2027, 2, 31, 0, 20).getTime();

  expect(moveToDay(time, '2027-02-28')).toBe(new Date(2027, 1, 28, 0, 20).getTime());
});
