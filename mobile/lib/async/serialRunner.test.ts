import { createSerialRunner } from './serialRunner';

const TASK_DURATION_MS = 100;

function createSlowTask() {
  return jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, TASK_DURATION_MS)));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a run does not start while another is in progress', async () => {
  const task = createSlowTask();
  const requestRun = createSerialRunner(task);
  requestRun();
  await jest.advanceTimersByTimeAsync(1);

  requestRun();
  await jest.advanceTimersByTimeAsync(1);

  expect(task).toHaveBeenCalledTimes(1);
});

test('calls during a run share one further run', async () => {
  const task = createSlowTask();
  const requestRun = createSerialRunner(task);
  requestRun();
  await jest.advanceTimersByTimeAsync(1);

  requestRun();
  requestRun();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

test('a rejected run does not prevent the next run', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue(undefined);
  const requestRun = createSerialRunner(task);
  await expect(requestRun()).rejects.toThrow('failed');

  await expect(requestRun()).resolves.toBeUndefined();
});
