import { createBackoffTimer } from './backoffTimer';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('the delay doubles up to one minute', () => {
  const retrySeconds: number[] = [];
  const timer = createBackoffTimer(() => {
    retrySeconds.push(Date.now() / 1000);
    timer.scheduleRetry();
  });

  timer.scheduleRetry();
  jest.advanceTimersByTime(200_000);

  expect(retrySeconds).toEqual([2, 6, 14, 30, 62, 122, 182]);
});

test('several failures share one scheduled retry', () => {
  const retry = jest.fn();
  const timer = createBackoffTimer(retry);

  timer.scheduleRetry();
  timer.scheduleRetry();
  jest.runAllTimers();

  expect(retry).toHaveBeenCalledTimes(1);
});

test('reset cancels the scheduled retry', () => {
  const retry = jest.fn();
  const timer = createBackoffTimer(retry);
  timer.scheduleRetry();

  timer.reset();
  jest.runAllTimers();

  expect(retry).not.toHaveBeenCalled();
});
