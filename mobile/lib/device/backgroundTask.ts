import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logError, runDetached } from '../logging';

const TASK_NAME = 'background-sync';
/** The shortest interval that the operating systems allow; they choose the actual times. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope: a background launch evaluates the bundle without rendering it. */
export function registerBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError(`Task "${TASK_NAME}" failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  runDetached(
    'registerTaskAsync',
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  );
}
