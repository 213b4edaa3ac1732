import { onSnapshot, type Query } from 'firebase/firestore';
import { z } from 'zod';

import { DISCONNECT_TIMEOUT_MS, subscribeToQuery } from './snapshots';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn(() => jest.fn()) }));

function subscribeWithCachedSnapshot() {
  const observer = { onValue: jest.fn(), onError: jest.fn(), onDisconnect: jest.fn() };
  const unsubscribe = subscribeToQuery({} as Query, z.object({}), observer);
  emitSnapshot({ fromCache: true });
  return { observer, unsubscribe };
}

function emitSnapshot({ fromCache }: { fromCache: boolean }) {
  const [, , handleSnapshot] = jest.mocked(onSnapshot).mock.lastCall;
  handleSnapshot({ docs: [], metadata: { fromCache, hasPendingWrites: false } });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a cached snapshot is not reported as a value', () => {
  const { observer } = subscribeWithCachedSnapshot();

  expect(observer.onValue).not.toHaveBeenCalled();
});

test('a cached snapshot that outlasts the timeout is reported as a disconnect', () => {
  const { observer } = subscribeWithCachedSnapshot();

  jest.advanceTimersByTime(DISCONNECT_TIMEOUT_MS);

  expect(observer.onDisconnect).toHaveBeenCalledTimes(1);
});

test('a cached snapshot that the server confirms in time is not a disconnect', () => {
  const { observer } = subscribeWithCachedSnapshot();

  emitSnapshot({ fromCache: false });
  jest.runAllTimers();

  expect(observer.onDisconnect).not.toHaveBeenCalled();
});

test('no disconnect is reported after unsubscribing', () => {
  const { observer, unsubscribe } = subscribeWithCachedSnapshot();

  unsubscribe();
  jest.runAllTimers();

  expect(observer.onDisconnect).not.toHaveBeenCalled();
});
