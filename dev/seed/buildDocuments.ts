import {
  followedEventSchema,
  getReminderIds,
  profileSchema,
  savedBarSchema,
  type Bar,
  type CatalogCollection,
  type CatalogEvent,
  type Neighbourhood,
} from '@bramble/core';
import { subDays } from 'date-fns/subDays';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';

import { buildBars, buildEvents, buildNeighbourhoods, type SeedOptions } from './buildCatalog';
import { buildReviewReports, buildReviews } from './buildReviews';
import { SEED_ACCOUNTS } from './data/accounts';
import type { SeedAccount } from './data/types';

export interface SeedDocument {
  path: string;
  fields: DocumentData;
}

/** Returns the item's document and, if the item has left the published status, its tombstone. */
function buildItemDocuments(
  collection: CatalogCollection,
  { id, ...fields }: Bar | CatalogEvent | Neighbourhood,
): SeedDocument[] {
  // Sync cursors are server timestamps, so updatedAt must come from the same clock.
  const updatedAt = FieldValue.serverTimestamp();
  const itemDocument = { path: `${collection}/${id}`, fields: { ...fields, updatedAt } };
  if (fields.status === 'draft' || fields.status === 'published') {
    return [itemDocument];
  }
  return [
    itemDocument,
    { path: `tombstones/${collection}_${id}`, fields: { collection, itemId: id, updatedAt } },
  ];
}

function buildAccountDocuments(account: SeedAccount, now: Date): SeedDocument[] {
  const { id: userId, ...profile } = profileSchema.parse({
    id: account.userId,
    email: account.email,
    displayName: account.displayName,
    role: account.role,
    homeNeighbourhoodId: account.homeNeighbourhoodId,
    distanceUnit: 'mi',
    notifyNewBars: true,
    notifyNewEvents: true,
    notifyReminders: true,
    reminderLead: 'both',
    createdAt: now,
  });
  const savedBars = account.savedBarIds.map((barId, index) => ({
    path: `users/${userId}/savedBars/${barId}`,
    fields: savedBarSchema.parse({ userId, barId, savedAt: subDays(now, index) }),
  }));
  const followedEvents = account.followedEventIds.map((eventId) => ({
    path: `users/${userId}/followedEvents/${eventId}`,
    fields: followedEventSchema.parse({
      userId,
      eventId,
      followedAt: now,
      reminderIds: getReminderIds(eventId, profile.reminderLead),
    }),
  }));
  return [{ path: `users/${userId}`, fields: profile }, ...savedBars, ...followedEvents];
}

/** Returns every Firestore document of the seed. None is a push job, so no push is sent. */
export function buildDocuments(options: SeedOptions): SeedDocument[] {
  const { now } = options;
  const reviews = buildReviews(now);
  const bars = buildBars(reviews, options);
  return [
    ...buildNeighbourhoods(bars, now).flatMap((item) => buildItemDocuments('neighbourhoods', item)),
    ...bars.flatMap((item) => buildItemDocuments('bars', item)),
    ...buildEvents(options).flatMap((item) => buildItemDocuments('events', item)),
    ...reviews.map(({ id, ...fields }) => ({ path: `reviews/${id}`, fields })),
    ...buildReviewReports(now).map((report) => ({
      path: `reviewReports/${report.reviewId}_${report.userId}`,
      fields: report,
    })),
    ...SEED_ACCOUNTS.flatMap((account) => buildAccountDocuments(account, now)),
  ];
}
