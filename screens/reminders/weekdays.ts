export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ weekday: index + 1, name, shortName: name.slice(0, 3) }));

const NAMED_SETS: Record<string, string> = {
  '1234567': 'Every day',
  '12345': 'Weekdays',
  '67': 'Weekends',
};

/** "Every day", "Weekdays" or "Mon, Thu". */
export function describeWeekdays(weekdays: number[]): string {
  const selected = WEEKDAYS.filter(({ weekday }) => weekdays.includes(weekday));
  const setName = NAMED_SETS[selected.map(({ weekday }) => weekday).join('')];
  return setName ?? selected.map(({ shortName }) => shortName).join(', ');
}
