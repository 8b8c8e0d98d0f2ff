const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. The jitter keeps phones from returning to a restarted server all at once. */
export class Backoff {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Replaces the retry that is already scheduled, if there is one. */
  scheduleRetry(retry: () => void): void {
    const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.attemptCount, MAX_DELAY_MS);
    this.attemptCount += 1;
    clearTimeout(this.timer);
    this.timer = setTimeout(retry, (maxDelayMs * (1 + Math.random())) / 2);
  }

  reset(): void {
    this.attemptCount = 0;
    clearTimeout(this.timer);
  }
}
