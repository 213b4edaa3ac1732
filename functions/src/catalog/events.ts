import {
  eventRequestSchema,
  eventSchema,
  getEventPhase,
  saveEventRequestSchema,
  shouldNotifyFollowers,
  type CatalogEvent,
  type EventFields,
} from '@bramble/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { buildDraftEvent } from './drafts';
import { requireBar, requireEvent, requirePublished } from './items';
import { publishItem, unpublishItem, updateItem } from './itemWrites';
import { saveItem } from './saveItem';
import { createPushJob } from '../push/createPushJob';
import { defineEditorCallable } from '../shared/callable';
import { createError } from '../shared/errors';
import { runTransaction } from '../shared/firestore';

function hasEnded(event: EventFields): boolean {
  return getEventPhase(event, new Date()) === 'ended';
}

/** Members cannot read an unpublished bar, so it cannot be the venue of a published event. */
async function requirePublicVenue(
  transaction: Transaction,
  { barId, venueText }: EventFields,
): Promise<void> {
  if (barId !== null) {
    requirePublished('bar', await requireBar(transaction, barId));
  } else if (venueText === null) {
    throw createError('venueRequired', 'barId and venueText are null; a published event needs one');
  }
}

async function prepareEventSave(
  transaction: Transaction,
  storedEvent: CatalogEvent | null,
  fields: EventFields,
): Promise<void> {
  if (storedEvent?.status !== 'published') {
    if (fields.barId !== null) {
      await requireBar(transaction, fields.barId);
    }
    return;
  }

  await requirePublicVenue(transaction, fields);
  if (shouldNotifyFollowers(storedEvent, fields, new Date())) {
    createPushJob(transaction, {
      type: 'eventChanged',
      itemId: storedEvent.id,
      itemName: fields.title,
    });
  }
}

export const saveEvent = defineEditorCallable(
  saveEventRequestSchema,
  ({ id, expectedRevision, ...fields }) =>
    saveItem({
      collection: 'events',
      schema: eventSchema,
      id,
      expectedRevision,
      fields,
      buildDraft: buildDraftEvent,
      prepareSave: prepareEventSave,
    }),
);

export const publishEvent = defineEditorCallable(eventRequestSchema, ({ eventId }) =>
  runTransaction(async (transaction) => {
    const event = await requireEvent(transaction, eventId);
    if (event.status === 'published') {
      return;
    }
    if (hasEnded(event)) {
      throw createError(
        'eventEnded',
        `eventId "${eventId}" has endAt ${event.endAt.toISOString()}; expected a future instant`,
      );
    }
    await requirePublicVenue(transaction, event);

    publishItem(transaction, 'events', event);
    if (event.pushedAt === null) {
      updateItem(transaction, 'events', eventId, { pushedAt: FieldValue.serverTimestamp() });
      createPushJob(transaction, { type: 'newEvent', itemId: eventId, itemName: event.title });
    } else {
      // The followers received a cancellation when the event was cancelled or archived.
      createPushJob(transaction, { type: 'eventChanged', itemId: eventId, itemName: event.title });
    }
  }),
);

function unpublishEvent(
  transaction: Transaction,
  event: CatalogEvent,
  status: 'archived' | 'cancelled',
): void {
  unpublishItem(transaction, 'events', event, status);
  if (event.status === 'published' && !hasEnded(event)) {
    createPushJob(transaction, { type: 'eventCancelled', itemId: event.id, itemName: event.title });
  }
}

export const cancelEvent = defineEditorCallable(eventRequestSchema, ({ eventId }) =>
  runTransaction(async (transaction) => {
    const event = await requireEvent(transaction, eventId);
    if (event.status === 'cancelled') {
      return;
    }
    requirePublished('event', event);
    unpublishEvent(transaction, event, 'cancelled');
  }),
);

export async function archiveEvent(transaction: Transaction, eventId: string): Promise<void> {
  unpublishEvent(transaction, await requireEvent(transaction, eventId), 'archived');
}
