import {
  addDaysToDate,
  barSchema,
  eventSchema,
  getLondonInstant,
  getLondonTime,
  neighbourhoodSchema,
  parseTime,
  type Bar,
  type CatalogEvent,
  type EventStatus,
  type Neighbourhood,
  type Review,
} from '@bramble/core';
import { subDays } from 'date-fns/subDays';

import { SEED_EVENTS } from './data/events';
import { SEED_NEIGHBOURHOODS } from './data/neighbourhoods';
import type { PhotoName, RelativeTime } from './data/types';
import { WEEKDAY_RANGES } from './data/weekdayRanges';

/** Greater than the age of the oldest review. */
const PUBLICATION_AGE_DAYS = 365;

export interface SeedOptions {
  now: Date;
  /** The URL at which dev/public/photos is served, without a trailing slash. */
  photoBaseUrl: string;
}

type StatusFields = Pick<
  CatalogEvent,
  'status' | 'revision' | 'publishedAt' | 'pushedAt' | 'updatedAt'
>;

function buildStatusFields(now: Date, status: EventStatus = 'published'): StatusFields {
  const publishedAt = status === 'draft' ? null : subDays(now, PUBLICATION_AGE_DAYS);
  return { status, revision: 1, publishedAt, pushedAt: publishedAt, updatedAt: now };
}

function getPhotoUrl(photo: PhotoName, photoBaseUrl: string): string {
  return `${photoBaseUrl}/${photo}.jpg`;
}

function resolveRelativeTime({ dayOffset, time }: RelativeTime, now: Date): Date {
  return getLondonInstant(addDaysToDate(getLondonTime(now).date, dayOffset), parseTime(time));
}

export function buildBars(reviews: Review[], { now, photoBaseUrl }: SeedOptions): Bar[] {
  return SEED_NEIGHBOURHOODS.flatMap((neighbourhood) =>
    neighbourhood.bars.map((bar) => {
      const barReviews = reviews.filter(({ barId }) => barId === bar.id);
      return barSchema.parse({
        ...bar,
        ...buildStatusFields(now, bar.status),
        neighbourhoodId: neighbourhood.id,
        hours: bar.hours.flatMap(({ days, open, close }) =>
          WEEKDAY_RANGES[days].map((day) => ({ day, open, close })),
        ),
        photoUrls: bar.photos.map((photo) => getPhotoUrl(photo, photoBaseUrl)),
        ratingSum: barReviews.reduce((sum, { rating }) => sum + rating, 0),
        ratingCount: barReviews.length,
      });
    }),
  );
}

export function buildNeighbourhoods(bars: Bar[], now: Date): Neighbourhood[] {
  const publishedBars = bars.filter(({ status }) => status === 'published');
  return SEED_NEIGHBOURHOODS.map((neighbourhood) =>
    neighbourhoodSchema.parse({
      ...neighbourhood,
      ...buildStatusFields(now),
      barCount: publishedBars.filter((bar) => bar.neighbourhoodId === neighbourhood.id).length,
    }),
  );
}

export function buildEvents({ now, photoBaseUrl }: SeedOptions): CatalogEvent[] {
  return SEED_EVENTS.map((event) =>
    eventSchema.parse({
      ...event,
      ...buildStatusFields(now, event.status),
      startAt: resolveRelativeTime(event.start, now),
      endAt: resolveRelativeTime(event.end, now),
      imageUrl: getPhotoUrl(event.photo, photoBaseUrl),
    }),
  );
}
