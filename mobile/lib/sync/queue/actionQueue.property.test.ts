import * as fc from 'fast-check';

import { createActionQueue } from './actionQueue';
import type { Action, QueueEntry } from './actions';
import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import { buildReviewInput } from '../../../../tests/support/builders';
import { captureWarnings } from '../../../../tests/support/warnings';
import type { KeyValueStorage, Services } from '../../services';
import { createStores } from '../../stores';
import { openMemberRepository } from '../member/memberRepository';

/** Whether the server applies a send, and what the phone then sees. */
interface SendOutcome {
  isApplied: boolean;
  response: 'success' | 'error' | 'timeout';
}

const SUCCESS: SendOutcome = { isApplied: true, response: 'success' };

const id = fc.constantFrom('a', 'b');
const action: fc.Arbitrary<Action> = fc.oneof(
  fc.record({ type: fc.constantFrom('saveBar', 'unsaveBar', 'deleteReview'), barId: id }),
  fc.record({
    type: fc.constantFrom('followEvent', 'unfollowEvent'),
    eventId: id,
    reminderIds: fc.constant([]),
  }),
  fc.record({
    type: fc.constant('saveReview'),
    review: fc.record({ barId: id, rating: fc.integer({ min: 1, max: 5 }) }).map(buildReviewInput),
  }),
  fc.record({
    type: fc.constant('updatePreference'),
    change: fc.oneof(
      fc.record({ distanceUnit: fc.constantFrom('km', 'mi') }),
      fc.record({ notifyNewBars: fc.boolean() }),
    ),
  }),
);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ action }) },
  { weight: 2, arbitrary: fc.record({ elapsedMs: fc.constantFrom(0, 3000, 20_000) }) },
  { weight: 1, arbitrary: fc.constant({ isRestart: true }) },
);
const sendOutcome: fc.Arbitrary<SendOutcome> = fc.oneof(
  fc.constant(SUCCESS),
  fc.record({ isApplied: fc.boolean(), response: fc.constantFrom('error', 'timeout') }),
);

/** A model of the server that shares no code with the queue. */
function getModelChanges(sentAction: Action) {
  switch (sentAction.type) {
    case 'saveBar':
    case 'unsaveBar':
      return { [`isSaved.${sentAction.barId}`]: sentAction.type === 'saveBar' };
    case 'followEvent':
    case 'unfollowEvent':
      return { [`isFollowed.${sentAction.eventId}`]: sentAction.type === 'followEvent' };
    case 'saveReview':
      return { [`rating.${sentAction.review.barId}`]: sentAction.review.rating };
    case 'deleteReview':
      return { [`rating.${sentAction.barId}`]: null };
    case 'updatePreference':
      return sentAction.change;
  }
}

/** Uses each of outcomes for one send, and succeeds once they run out. */
function createModelServer(outcomes: SendOutcome[]) {
  const state = {};
  const remainingOutcomes = [...outcomes];

  function sendEntry(entry: QueueEntry) {
    const { isApplied, response } = remainingOutcomes.shift() ?? SUCCESS;
    if (isApplied) {
      Object.assign(state, getModelChanges(entry.action));
    }
    if (response === 'timeout') {
      return new Promise(() => {});
    }
    return response === 'success' ? Promise.resolve() : Promise.reject({ code: 'unavailable' });
  }

  return { state, sendEntry };
}

async function restoreQueue(
  storage: KeyValueStorage,
  sendEntry: (entry: QueueEntry) => Promise<unknown>,
) {
  const context = { services: { storage } as Services, stores: createStores() };
  const repository = await openMemberRepository(context, 'member-1');
  return createActionQueue({
    getEntries: () => repository.getRecord().queueEntries,
    setEntries: (entries) => repository.setField('queueEntries', entries),
    canSend: () => true,
    sendEntry,
    onSent: async () => {},
    onRejected: async () => {},
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the server ends equal to the member's last intent after failures, timeouts and restarts", async () => {
  captureWarnings();
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 30, size: 'max' }),
    fc.array(sendOutcome, { maxLength: 20, size: 'max' }),
    async (steps, outcomes) => {
      const storage = createMemoryStorage();
      const server = createModelServer(outcomes);
      const expectedState = {};
      let queue = await restoreQueue(storage, server.sendEntry);

      for (const currentStep of steps) {
        if ('action' in currentStep) {
          Object.assign(expectedState, getModelChanges(currentStep.action));
          await queue.enqueue(currentStep.action);
        } else if ('elapsedMs' in currentStep) {
          await jest.advanceTimersByTimeAsync(currentStep.elapsedMs);
        } else {
          queue.close();
          await jest.advanceTimersByTimeAsync(0);
          queue = await restoreQueue(storage, server.sendEntry);
          queue.flush();
        }
      }
      await jest.runAllTimersAsync();

      expect(server.state).toEqual(expectedState);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 200 });
});
