import { addHours } from 'date-fns/addHours';
import { Timestamp } from 'firebase-admin/firestore';

import { buildEvent } from '../support/builders';
import {
  buildError,
  buildFieldError,
  buildSaveEventRequest,
  PAST_START_AT,
} from '../support/callables';
import {
  createBar,
  createDraftBar,
  createDraftEvent,
  createEvent,
  getDocument,
  getEvent,
  listDocuments,
} from '../support/documents';
import { createTestEditor, type TestUser } from '../support/testUsers';

const START_AT = new Date('2027-07-09T18:00:00Z');
const BAR_NOT_PUBLISHED = buildError('failed-precondition', 'barNotPublished');
const VENUE_REQUIRED = buildError('failed-precondition', 'venueRequired');

let editor: TestUser;

beforeEach(async () => {
  editor = await createTestEditor();
});

describe('saveEvent', () => {
  test('stores startAt as a Timestamp', async () => {
    const event = buildEvent({ revision: 0, startAt: START_AT });

    await editor.api.saveEvent(buildSaveEventRequest(event));

    expect(await getDocument(`events/${event.id}`)).toMatchObject({
      startAt: Timestamp.fromDate(START_AT),
    });
  });

  test('creates a draft without a venue', async () => {
    const event = buildEvent({ revision: 0, venueText: null });

    await editor.api.saveEvent(buildSaveEventRequest(event));

    expect(await getEvent(event.id)).toMatchObject({ status: 'draft', publishedAt: null });
  });

  test('rejects removing the venue of a published event', async () => {
    const event = await createEvent();

    const call = editor.api.saveEvent(buildSaveEventRequest(event, { venueText: null }));

    await expect(call).rejects.toMatchObject(VENUE_REQUIRED);
  });

  test('rejects moving a published event to a draft bar', async () => {
    const event = await createEvent();
    const bar = await createDraftBar();

    const call = editor.api.saveEvent(buildSaveEventRequest(event, { barId: bar.id }));

    await expect(call).rejects.toMatchObject(BAR_NOT_PUBLISHED);
  });

  test('rejects an unknown barId', async () => {
    const event = buildEvent({ revision: 0, barId: 'unknown' });

    const call = editor.api.saveEvent(buildSaveEventRequest(event));

    await expect(call).rejects.toMatchObject(buildError('not-found', 'barNotFound'));
  });

  test.each([
    ['endAt', '2027-07-09T18:00:00Z'],
    ['endAt', '2027-07-09T17:00:00Z'],
    ['startAt', 'next Friday'],
    ['ticketUrl', 'javascript:alert(1)'],
    ['imageUrl', 'javascript:alert(1)'],
    ['category', 'quiz'],
  ])('rejects %s "%s"', async (field, value) => {
    const event = buildEvent({ revision: 0, startAt: START_AT });

    const call = editor.api.saveEvent(buildSaveEventRequest(event, { [field]: value }));

    await expect(call).rejects.toMatchObject(buildFieldError(field));
    expect(await listDocuments('events')).toEqual([]);
  });
});

describe('publishEvent', () => {
  test('publishes an event at a published bar', async () => {
    const event = await createDraftEvent({ barId: (await createBar()).id, venueText: null });

    await editor.api.publishEvent({ eventId: event.id });

    expect(await getEvent(event.id)).toMatchObject({ status: 'published' });
  });

  test('publishes an event that is in progress', async () => {
    const event = await createDraftEvent({ startAt: addHours(new Date(), -1) });

    await editor.api.publishEvent({ eventId: event.id });

    expect(await getEvent(event.id)).toMatchObject({ status: 'published' });
  });

  test('reinstates a cancelled event', async () => {
    const event = await createEvent({ status: 'cancelled' });

    await editor.api.publishEvent({ eventId: event.id });

    expect(await getEvent(event.id)).toMatchObject({ status: 'published' });
  });

  test('rejects an event without a venue', async () => {
    const { id: eventId } = await createDraftEvent({ venueText: null });

    await expect(editor.api.publishEvent({ eventId })).rejects.toMatchObject(VENUE_REQUIRED);
  });

  test('rejects an event at a draft bar', async () => {
    const { id: eventId } = await createDraftEvent({ barId: (await createDraftBar()).id });

    await expect(editor.api.publishEvent({ eventId })).rejects.toMatchObject(BAR_NOT_PUBLISHED);
  });

  test('rejects an event that has ended', async () => {
    const event = await createDraftEvent({ startAt: PAST_START_AT });

    const call = editor.api.publishEvent({ eventId: event.id });

    await expect(call).rejects.toMatchObject(buildError('failed-precondition', 'eventEnded'));
  });
});

describe('cancelEvent', () => {
  test('sets the status and keeps publishedAt, which lets followers read the event', async () => {
    const { id: eventId, publishedAt } = await createEvent();

    await editor.api.cancelEvent({ eventId });

    expect(await getEvent(eventId)).toMatchObject({ status: 'cancelled', publishedAt });
  });

  test('writes a tombstone', async () => {
    const event = await createEvent();

    await editor.api.cancelEvent({ eventId: event.id });

    expect(await listDocuments('tombstones')).toMatchObject([{ id: `events_${event.id}` }]);
  });

  test.each(['draft', 'archived'] as const)('rejects an event with status "%s"', async (status) => {
    const event = await createEvent({ status });

    const call = editor.api.cancelEvent({ eventId: event.id });

    await expect(call).rejects.toMatchObject(
      buildError('failed-precondition', 'eventNotPublished'),
    );
  });

  test('rejects an unknown eventId', async () => {
    const call = editor.api.cancelEvent({ eventId: 'unknown' });

    await expect(call).rejects.toMatchObject(buildError('not-found', 'eventNotFound'));
  });
});
