import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 30_000;

/** Repeats assertCondition until it stops throwing. Rethrows its last error after the timeout. */
export async function waitUntil(assertCondition: () => void | Promise<void>) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (true) {
    try {
      return await assertCondition();
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
    }
    await delay(POLL_INTERVAL_MS);
  }
}
