import { deviceTokenSchema, type DeviceToken, type PushPayload } from '@bramble/core';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { collections, firestore, readPages } from '../shared/firestore';

const TOKENS_PER_PAGE = 500;
/** Firestore's limit on the values of an `in` filter. */
const FOLLOWERS_PER_PAGE = 30;

function parseDeviceToken(document: QueryDocumentSnapshot): DeviceToken {
  return deviceTokenSchema.parse(document.data());
}

/** Pages through tokens rather than profiles, so members without a device cost no read. */
async function* readSubscriberTokens(
  toggle: 'notifyNewBars' | 'notifyNewEvents',
): AsyncGenerator<DeviceToken[]> {
  for await (const page of readPages(collections.deviceTokens, TOKENS_PER_PAGE)) {
    const deviceTokens = page.map(parseDeviceToken);
    const profileRefs = deviceTokens.map(({ userId }) => collections.users.doc(userId));
    const profiles = await firestore.getAll(...profileRefs, { fieldMask: [toggle] });
    yield deviceTokens.filter((_deviceToken, index) => profiles[index]?.get(toggle) === true);
  }
}

async function* readFollowerTokens(eventId: string): AsyncGenerator<DeviceToken[]> {
  const follows = firestore.collectionGroup('followedEvents').where('eventId', '==', eventId);
  for await (const page of readPages(follows.select(), FOLLOWERS_PER_PAGE)) {
    const userIds = page.map(({ ref }) => ref.parent.parent?.id);
    const deviceTokens = await collections.deviceTokens.where('userId', 'in', userIds).get();
    yield deviceTokens.docs.map(parseDeviceToken);
  }
}

/** Yields the device tokens that must receive payload, one page at a time. */
export function readRecipientTokens({ type, itemId }: PushPayload): AsyncGenerator<DeviceToken[]> {
  switch (type) {
    case 'newBar':
      return readSubscriberTokens('notifyNewBars');
    case 'newEvent':
      return readSubscriberTokens('notifyNewEvents');
    case 'eventChanged':
    case 'eventCancelled':
      return readFollowerTokens(itemId);
  }
}
