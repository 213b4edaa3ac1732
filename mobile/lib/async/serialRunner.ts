/**
 * Returns a function that runs task without overlap. Calls made during a run share one further run,
 * so each caller's promise settles with a run that started after the call.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  return function requestRun() {
    if (nextRun === null) {
      nextRun = currentRun.then(() => {
        nextRun = null;
        return task();
      });
      currentRun = Promise.allSettled([nextRun]);
    }
    return nextRun;
  };
}
