import { createActionQueue, SEND_TIMEOUT_MS, type ActionQueueOptions } from './actionQueue';
import type { Action, QueueEntry } from './actions';
import { captureWarnings } from '../../../../tests/support/warnings';

const SAVE: Action = { type: 'saveBar', barId: 'bar-1' };
const UNSAVE: Action = { type: 'unsaveBar', barId: 'bar-1' };
const SAVE_OTHER: Action = { type: 'saveBar', barId: 'bar-2' };

function createTestQueue(overrides: Partial<ActionQueueOptions> = {}) {
  let entries: QueueEntry[] = [];
  const sendEntry = jest.fn().mockResolvedValue(undefined);
  const onRejected = jest.fn().mockResolvedValue(undefined);
  const queue = createActionQueue({
    getEntries: () => entries,
    setEntries: async (newEntries) => {
      entries = newEntries;
    },
    canSend: () => true,
    sendEntry,
    onSent: async () => {},
    onRejected,
    ...overrides,
  });

  async function enqueueAll(...actions: Action[]) {
    for (const action of actions) {
      await queue.enqueue(action);
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  return {
    queue,
    sendEntry,
    onRejected,
    enqueueAll,
    getQueuedActions: () => entries.map(({ action }) => action),
    getSentActions: () => sendEntry.mock.calls.map(([{ action }]) => action),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  captureWarnings();
});
afterEach(() => jest.useRealTimers());

test('a sent action leaves the queue', async () => {
  const { enqueueAll, getQueuedActions, getSentActions } = createTestQueue();

  await enqueueAll(SAVE);

  expect(getSentActions()).toEqual([SAVE]);
  expect(getQueuedActions()).toEqual([]);
});

test('the latest action on a target replaces an unsent one', async () => {
  const { enqueueAll, getQueuedActions } = createTestQueue({ canSend: () => false });

  await enqueueAll(SAVE, SAVE_OTHER, UNSAVE);

  expect(getQueuedActions()).toEqual([SAVE_OTHER, UNSAVE]);
});

test('changes to different preference fields do not replace each other', async () => {
  const { enqueueAll, getQueuedActions } = createTestQueue({ canSend: () => false });

  await enqueueAll(
    { type: 'updatePreference', change: { distanceUnit: 'km' } },
    { type: 'updatePreference', change: { notifyNewBars: false } },
  );

  expect(getQueuedActions()).toHaveLength(2);
});

test('an attempted action is completed before a later one on the same target', async () => {
  const { enqueueAll, sendEntry, getSentActions } = createTestQueue();
  sendEntry.mockRejectedValueOnce({ code: 'unavailable' });

  await enqueueAll(SAVE, UNSAVE);

  expect(getSentActions()).toEqual([SAVE, SAVE, UNSAVE]);
});

test('only one action is in flight at a time', async () => {
  const { enqueueAll, sendEntry, getSentActions } = createTestQueue();
  sendEntry.mockReturnValue(new Promise(() => {}));

  await enqueueAll(SAVE, SAVE_OTHER);

  expect(getSentActions()).toEqual([SAVE]);
});

test.each([
  'unavailable',
  'functions/internal',
  'functions/deadline-exceeded',
  'functions/unauthenticated',
])('an action that fails with %s stays queued', async (code) => {
  const { enqueueAll, sendEntry, getQueuedActions } = createTestQueue();
  sendEntry.mockRejectedValue({ code });

  await enqueueAll(SAVE);

  expect(getQueuedActions()).toEqual([SAVE]);
});

test.each([
  'functions/invalid-argument',
  'functions/not-found',
  'functions/failed-precondition',
  'permission-denied',
])('an action that fails with %s is reported and removed', async (code) => {
  const { enqueueAll, sendEntry, onRejected, getQueuedActions } = createTestQueue();
  sendEntry.mockRejectedValue({ code });

  await enqueueAll(SAVE);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ action: SAVE }), { code });
  expect(getQueuedActions()).toEqual([]);
});

test('a send that never settles is retried after the timeout and the backoff', async () => {
  const { enqueueAll, sendEntry, getSentActions } = createTestQueue();
  sendEntry.mockReturnValueOnce(new Promise(() => {}));
  await enqueueAll(SAVE);

  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS + 2000);

  expect(getSentActions()).toEqual([SAVE, SAVE]);
});

test('an action that is rejected after close stays queued', async () => {
  const { queue, enqueueAll, sendEntry, getQueuedActions } = createTestQueue();
  sendEntry.mockImplementation(() => {
    queue.close();
    return Promise.reject({ code: 'permission-denied' });
  });

  await enqueueAll(SAVE);

  expect(getQueuedActions()).toEqual([SAVE]);
});

test('enqueue rejects an invalid action and leaves the queue unchanged', async () => {
  const { queue, enqueueAll, getQueuedActions } = createTestQueue({ canSend: () => false });
  await enqueueAll(SAVE);

  await expect(queue.enqueue({ type: 'saveBar', barId: 'bars/other' })).rejects.toThrow();

  expect(getQueuedActions()).toEqual([SAVE]);
});
