import { deviceTokenSchema, type DeviceToken, type PushPayload } from '@bramble/core';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { collections, firestore, readPages } from '../shared/firestore';

const MEMBERS_PER_PAGE = 300;
/** Firestore's limit for an `in` filter. */
const MAX_IN_FILTER_VALUES = 30;

/** The query returns one document per recipient: a profile or a followedEvents document. */
function getRecipientsQuery({ type, itemId }: PushPayload): Query {
  switch (type) {
    case 'newBar':
      return collections.users.where('notifyNewBars', '==', true);
    case 'newEvent':
      return collections.users.where('notifyNewEvents', '==', true);
    case 'eventChanged':
    case 'eventCancelled':
      return firestore.collectionGroup('followedEvents').where('eventId', '==', itemId);
  }
}

/** Returns the userId of a profile, or of the profile whose subcollection holds the document. */
function getOwnerId({ ref }: QueryDocumentSnapshot): string {
  return ref.parent.parent?.id ?? ref.id;
}

async function getDeviceTokens(userIds: string[]): Promise<DeviceToken[]> {
  const queries: Query[] = [];
  for (let index = 0; index < userIds.length; index += MAX_IN_FILTER_VALUES) {
    const filterValues = userIds.slice(index, index + MAX_IN_FILTER_VALUES);
    queries.push(collections.deviceTokens.where('userId', 'in', filterValues));
  }
  const results = await Promise.all(queries.map((query) => query.get()));
  return results
    .flatMap(({ docs }) => docs)
    .map((document) => deviceTokenSchema.parse(document.data()));
}

/** Yields the device tokens that must receive payload, one page of members at a time. */
export async function* readRecipientTokens(payload: PushPayload): AsyncGenerator<DeviceToken[]> {
  for await (const page of readPages(getRecipientsQuery(payload).select(), MEMBERS_PER_PAGE)) {
    yield await getDeviceTokens(page.map(getOwnerId));
  }
}
