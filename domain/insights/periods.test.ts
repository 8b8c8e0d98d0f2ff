import { getPeriod } from './periods';

test.each([
  ['week', '2027-01-10', 0, '2027-01-04', '2027-01-10'],
  ['week', '2027-01-10', -1, '2026-12-28', '2027-01-03'],
  ['month', '2027-03-31', -1, '2027-02-01', '2027-02-28'],
  ['month', '2028-02-10', 0, '2028-02-01', '2028-02-29'],
])(
  'the %s of %s at offset %p runs from %s to %s',
  (unit, dayKey, offset, firstDayKey, lastDayKey) => {
    expect(getPeriod(unit, dayKey, offset)).toEqual({ unit, firstDayKey, lastDayKey });
  },
);
