import { Backoff } from './backoff';

function measureDelays(backoff, retryCount) {
  return Array.from({ length: retryCount }, () => {
    const startTime = jest.now();
    backoff.scheduleRetry(() => {});
    jest.runAllTimers();
    return jest.now() - startTime;
  });
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the delay doubles up to a minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delays = measureDelays(new Backoff(), 8);

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000]);
});

test('jitter shortens the delay by up to half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(measureDelays(new Backoff(), 2)).toEqual([500, 1_000]);
});

test('a reset returns to the first delay', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const backoff = new Backoff();
  measureDelays(backoff, 3);

  backoff.reset();

  expect(measureDelays(backoff, 1)).toEqual([1_000]);
});

test('a reset cancels the scheduled retry', () => {
  const backoff = new Backoff();
  backoff.scheduleRetry(() => {});

  backoff.reset();

  expect(jest.getTimerCount()).toBe(0);
});

test('failures before a scheduled retry do not lengthen the delay', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const backoff = new Backoff();
  backoff.scheduleRetry(() => {});
  backoff.scheduleRetry(() => {});

  expect(measureDelays(backoff, 1)).toEqual([1_000]);
});
