const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

interface BackoffTimer {
  /** Calls retry after a delay that doubles with each retry. Does nothing while one is waiting. */
  scheduleRetry: () => void;
  /** Cancels the waiting retry and returns to the initial delay. */
  reset: () => void;
}

export function createBackoffTimer(retry: () => void): BackoffTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    scheduleRetry() {
      timer ??= setTimeout(() => {
        timer = undefined;
        delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
        retry();
      }, delayMs);
    },
    reset() {
      clearTimeout(timer);
      timer = undefined;
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
