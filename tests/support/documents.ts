import {
  barSchema,
  eventSchema,
  neighbourhoodSchema,
  type Bar,
  type CatalogEvent,
  type Neighbourhood,
  type Profile,
  type Review,
} from '@bramble/core';
import { FieldValue } from 'firebase-admin/firestore';

import { buildBar, buildEvent, buildNeighbourhood, buildProfile, buildReview } from './builders';
import { adminAuth, adminFirestore } from './emulators';

const DRAFT_FIELDS = { status: 'draft', publishedAt: null, pushedAt: null } as const;

async function writeCatalogItem(collection: string, { id, ...fields }: { id: string }) {
  const document = adminFirestore.collection(collection).doc(id);
  await document.set({ ...fields, updatedAt: FieldValue.serverTimestamp() });
}

export async function createNeighbourhood(overrides: Partial<Neighbourhood> = {}) {
  const neighbourhood = buildNeighbourhood(overrides);
  await writeCatalogItem('neighbourhoods', neighbourhood);
  return neighbourhood;
}

/** Creates a bar and, unless overrides name one, its neighbourhood. Keeps barCount exact. */
export async function createBar(overrides: Partial<Bar> = {}) {
  const neighbourhoodId = overrides.neighbourhoodId ?? (await createNeighbourhood()).id;
  const bar = buildBar({ ...overrides, neighbourhoodId });
  await writeCatalogItem('bars', bar);
  if (bar.status === 'published') {
    await adminFirestore
      .doc(`neighbourhoods/${neighbourhoodId}`)
      .update({ barCount: FieldValue.increment(1), updatedAt: FieldValue.serverTimestamp() });
  }
  return bar;
}

export function createDraftBar(overrides: Partial<Bar> = {}) {
  return createBar({ ...DRAFT_FIELDS, ...overrides });
}

export async function createEvent(overrides: Partial<CatalogEvent> = {}) {
  const event = buildEvent(overrides);
  await writeCatalogItem('events', event);
  return event;
}

export function createDraftEvent(overrides: Partial<CatalogEvent> = {}) {
  return createEvent({ ...DRAFT_FIELDS, ...overrides });
}

/** Creates an event that userId follows. */
export async function createFollowedEvent(userId: string, overrides: Partial<CatalogEvent> = {}) {
  const event = await createEvent(overrides);
  await adminFirestore
    .doc(`users/${userId}/followedEvents/${event.id}`)
    .set({ userId, eventId: event.id, followedAt: new Date(), reminderIds: [] });
  return event;
}

export async function createSavedBar(userId: string, barId: string, savedAt = new Date()) {
  await adminFirestore.doc(`users/${userId}/savedBars/${barId}`).set({ userId, barId, savedAt });
}

/** Writes a review without calling saveReview, and keeps the bar's totals exact. */
export async function createReview(overrides: Partial<Review> & { barId: string }) {
  const review = buildReview(overrides);
  const { id, ...fields } = review;
  await adminFirestore.doc(`reviews/${id}`).set(fields);
  if (review.status !== 'hidden') {
    await adminFirestore.doc(`bars/${review.barId}`).update({
      ratingSum: FieldValue.increment(review.rating),
      ratingCount: FieldValue.increment(1),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  return review;
}

export interface TestAccount {
  userId: string;
  email: string;
  password: string;
}

/** Creates an Auth record and its profile. The role "editor" also sets the custom claim. */
export async function createAccount(overrides: Partial<Profile> = {}): Promise<TestAccount> {
  const { id: userId, ...fields } = buildProfile(overrides);
  const credentials = { email: fields.email, password: 'test-password' };
  await adminAuth.createUser({ uid: userId, ...credentials });
  if (fields.role === 'editor') {
    await adminAuth.setCustomUserClaims(userId, { role: 'editor' });
  }
  await adminFirestore.doc(`users/${userId}`).set(fields);
  return { userId, ...credentials };
}

/** Returns the raw fields of the document at path, or undefined when it does not exist. */
export async function getDocument(path: string) {
  return (await adminFirestore.doc(path).get()).data();
}

/** Returns the id and raw fields of each document in the collection at path. */
export async function listDocuments(path: string) {
  const snapshot = await adminFirestore.collection(path).get();
  return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }));
}

export async function getBar(id: string) {
  return barSchema.parse({ id, ...(await getDocument(`bars/${id}`)) });
}

export async function getEvent(id: string) {
  return eventSchema.parse({ id, ...(await getDocument(`events/${id}`)) });
}

export async function getNeighbourhood(id: string) {
  return neighbourhoodSchema.parse({ id, ...(await getDocument(`neighbourhoods/${id}`)) });
}
