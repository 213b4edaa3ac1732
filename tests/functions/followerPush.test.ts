import { addHours } from 'date-fns/addHours';

import { buildSaveEventRequest, PAST_START_AT } from '../support/callables';
import { createBar, createEvent, createFollowedEvent } from '../support/documents';
import { createSubscriber, getDeliveredMessages } from '../support/pushJobs';
import { createTestEditor, type TestUser } from '../support/testUsers';

const START_AT = addHours(new Date(), 72);

let editor: TestUser;
let follower: TestUser;

beforeEach(async () => {
  editor = await createTestEditor();
  follower = await createSubscriber({ notifyNewEvents: false });
});

describe('eventCancelled', () => {
  test('is sent once to a follower when cancelEvent is repeated', async () => {
    const event = await createFollowedEvent(follower.userId, { title: 'Gin Night' });

    await editor.api.cancelEvent({ eventId: event.id });
    await editor.api.cancelEvent({ eventId: event.id });

    expect(await getDeliveredMessages(follower)).toMatchObject([
      { type: 'eventCancelled', itemId: event.id, itemName: 'Gin Night' },
    ]);
  });

  test('is not sent to members who do not follow the event', async () => {
    const subscriber = await createSubscriber();
    await createFollowedEvent(follower.userId);
    const unfollowedEvent = await createEvent();

    await editor.api.cancelEvent({ eventId: unfollowedEvent.id });

    expect(await getDeliveredMessages(subscriber)).toEqual([]);
    expect(await getDeliveredMessages(follower)).toEqual([]);
  });

  test('is sent when an upcoming event is archived', async () => {
    const event = await createFollowedEvent(follower.userId);

    await editor.api.archive({ collection: 'events', id: event.id });

    expect(await getDeliveredMessages(follower)).toMatchObject([{ type: 'eventCancelled' }]);
  });

  test.each([
    ['past', { startAt: PAST_START_AT }],
    ['cancelled', { status: 'cancelled' }],
  ] as const)('is not sent when a %s event is archived', async (_description, overrides) => {
    const event = await createFollowedEvent(follower.userId, overrides);

    await editor.api.archive({ collection: 'events', id: event.id });

    expect(await getDeliveredMessages(follower)).toEqual([]);
  });
});

describe('eventChanged', () => {
  test.each([
    ['startAt', addHours(START_AT, 1)],
    ['endAt', addHours(START_AT, 5)],
    ['venueText', 'The Boiler House'],
    ['barId', 'bar-1'],
  ])('is sent once when a save that changes %s is repeated', async (field, value) => {
    await createBar({ id: 'bar-1' });
    const event = await createFollowedEvent(follower.userId, { startAt: START_AT });
    const request = buildSaveEventRequest(event, { [field]: value });

    await editor.api.saveEvent(request);
    await editor.api.saveEvent(request);

    expect(await getDeliveredMessages(follower)).toMatchObject([
      { type: 'eventChanged', itemId: event.id },
    ]);
  });

  test('is sent for each of two venue changes', async () => {
    const event = await createFollowedEvent(follower.userId);

    await editor.api.saveEvent(buildSaveEventRequest(event, { venueText: 'Hall A' }));
    await editor.api.saveEvent(
      buildSaveEventRequest(event, { venueText: 'Hall B', expectedRevision: 2 }),
    );

    expect(await getDeliveredMessages(follower)).toHaveLength(2);
  });

  test('is sent when a cancelled event is published again', async () => {
    const event = await createFollowedEvent(follower.userId, { status: 'cancelled' });

    await editor.api.publishEvent({ eventId: event.id });

    expect(await getDeliveredMessages(follower)).toMatchObject([{ type: 'eventChanged' }]);
  });

  test('is not sent when only the description changes', async () => {
    const event = await createFollowedEvent(follower.userId);

    await editor.api.saveEvent(buildSaveEventRequest(event, { description: 'Reworded.' }));

    expect(await getDeliveredMessages(follower)).toEqual([]);
  });

  test.each([
    ['past', { startAt: PAST_START_AT }],
    ['cancelled', { status: 'cancelled' }],
  ] as const)(
    'is not sent when the venue of a %s event changes',
    async (_description, overrides) => {
      const event = await createFollowedEvent(follower.userId, overrides);

      await editor.api.saveEvent(buildSaveEventRequest(event, { venueText: 'Hall A' }));

      expect(await getDeliveredMessages(follower)).toEqual([]);
    },
  );
});
