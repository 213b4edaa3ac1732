import { randomUUID } from 'node:crypto';

import {
  getReviewId,
  type Bar,
  type CatalogEvent,
  type Neighbourhood,
  type OpeningHours,
  type Profile,
  type Review,
  type ReviewFields,
} from '@bramble/core';
import { addHours } from 'date-fns/addHours';

const PUBLISHED_AT = new Date('2026-01-01T12:00:00Z');

export const SOHO_POSITION = { lat: 51.5131, lng: -0.1353 };

function buildPublishedItem() {
  return {
    id: randomUUID(),
    status: 'published' as const,
    revision: 1,
    publishedAt: PUBLISHED_AT,
    updatedAt: PUBLISHED_AT,
  };
}

export function buildDailyHours(open: string, close: string): OpeningHours[] {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
}

export function buildNeighbourhood(overrides: Partial<Neighbourhood> = {}): Neighbourhood {
  return {
    ...buildPublishedItem(),
    name: 'Soho',
    boundsNE: { lat: 51.5162, lng: -0.129 },
    boundsSW: { lat: 51.51, lng: -0.1415 },
    barCount: 0,
    ...overrides,
  };
}

export function buildBar(overrides: Partial<Bar> = {}): Bar {
  return {
    ...buildPublishedItem(),
    name: 'The Copper Heron',
    description: 'A fictional bar.',
    addressText: '12 Lexington Street',
    postcode: 'W1F 0LD',
    ...SOHO_POSITION,
    neighbourhoodId: 'soho',
    hours: buildDailyHours('17:00', '01:00'),
    priceLevel: 2,
    tags: [],
    photoUrls: [],
    signatureDrink: null,
    ratingSum: 0,
    ratingCount: 0,
    pushedAt: PUBLISHED_AT,
    ...overrides,
  };
}

/** The event starts in 72 hours and lasts 2 hours, unless overrides set startAt or endAt. */
export function buildEvent(overrides: Partial<CatalogEvent> = {}): CatalogEvent {
  const startAt = overrides.startAt ?? addHours(new Date(), 72);
  return {
    ...buildPublishedItem(),
    title: 'Stirred Classics',
    category: 'masterclass',
    startAt,
    endAt: addHours(startAt, 2),
    barId: null,
    venueText: 'The Old Print Hall',
    description: 'A fictional event.',
    priceText: null,
    imageUrl: null,
    ticketUrl: null,
    pushedAt: PUBLISHED_AT,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    email: `${id}@example.com`,
    displayName: 'Test Member',
    avatarUrl: null,
    role: 'member',
    homeNeighbourhoodId: null,
    distanceUnit: 'mi',
    notifyNewBars: true,
    notifyNewEvents: true,
    notifyReminders: true,
    reminderLead: 'both',
    createdAt: PUBLISHED_AT,
    deletionStartedAt: null,
    ...overrides,
  };
}

export function buildReviewInput(overrides: Partial<ReviewFields> = {}): ReviewFields {
  return { barId: 'bar-1', rating: 4, text: '', visitDate: '2026-01-01', ...overrides };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  const { barId = 'bar-1', userId = randomUUID() } = overrides;
  return {
    ...buildReviewInput({ barId }),
    id: getReviewId(barId, userId),
    userId,
    authorName: 'Test Author',
    authorAvatarUrl: null,
    status: 'visible',
    createdAt: PUBLISHED_AT,
    updatedAt: PUBLISHED_AT,
    ...overrides,
  };
}
