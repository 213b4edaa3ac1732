/** Logs a failure that the app recovers from. A crash reporter would be connected here. */
export function logError(message: string, error: unknown): void {
  console.warn(message, error);
}

/** Starts work that no caller waits for, and logs its failure under taskName. */
export function runDetached(taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(`${taskName} failed`, error));
}
