import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

/** Polls `isMet`. Rejects with `description` once `signal` aborts. */
export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>,
  signal: AbortSignal,
): Promise<void> {
  while (!(await isMet())) {
    if (signal.aborted) {
      throw new Error(`Stopped waiting until ${description}.`, { cause: signal.reason });
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
