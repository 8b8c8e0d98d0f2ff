/** Changes the time zone until the current test ends. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}

/** Moves `Date` to `now`, from where it keeps running. Timers stay real. */
export function setClock(now: Date | number) {
  jest.useFakeTimers({
    now,
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}
