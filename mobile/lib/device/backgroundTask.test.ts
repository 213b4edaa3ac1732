import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

beforeEach(() => {
  jest.mocked(registerTaskAsync).mockResolvedValue();
});

function executeDefinedTask() {
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask();
}

test('registerBackgroundTask registers the defined task with a 15-minute interval', () => {
  registerBackgroundTask(jest.fn());

  expect(defineTask).toHaveBeenLastCalledWith('background-sync', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenLastCalledWith('background-sync', { minimumInterval: 15 });
});

test('the task returns Success when runTask resolves', async () => {
  registerBackgroundTask(() => Promise.resolve());

  expect(await executeDefinedTask()).toBe(BackgroundTaskResult.Success);
});

test('the task logs the error and returns Failed when runTask rejects', async () => {
  const error = new Error('unavailable');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  registerBackgroundTask(() => Promise.reject(error));

  expect(await executeDefinedTask()).toBe(BackgroundTaskResult.Failed);
  expect(console.warn).toHaveBeenCalledWith('Task "background-sync" failed', error);
});
