import { getDefaultServedAt } from './servingTime';

const getTime = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();

test('today starts at the current time', () => {
  const batches = [{ cookedAt: getTime(10, 12) }];
  expect(getDefaultServedAt(getTime(10, 13, 42), '2027-01-10', batches)).toBe(getTime(10, 13, 42));
});

test('at 00:20, yesterday starts when its last batch was cooked', () => {
  const batches = [{ cookedAt: getTime(10, 20) }, { cookedAt: getTime(10, 19) }];
  expect(getDefaultServedAt(getTime(11, 0, 20), '2027-01-10', batches)).toBe(getTime(10, 20));
});

test('a batch of a later day does not move the time off the viewed day', () => {
  const batches = [{ cookedAt: getTime(10, 12) }];
  expect(getDefaultServedAt(getTime(10, 13), '2027-01-09', batches)).toBe(getTime(9, 13));
});
