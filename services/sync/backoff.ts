const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. The jitter keeps phones from returning to a restarted server all at once. */
export class Backoff {
  private retryCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /**
   * Replaces the retry that is already scheduled, if there is one. Only a retry that runs doubles
   * the delay, so a few writes during a short outage do not postpone the backup by a minute.
   */
  scheduleRetry(retry: () => void): void {
    const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.retryCount, MAX_DELAY_MS);
    const delayMs = (maxDelayMs * (1 + Math.random())) / 2;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.retryCount += 1;
      retry();
    }, delayMs);
  }

  reset(): void {
    this.retryCount = 0;
    clearTimeout(this.timer);
  }
}
