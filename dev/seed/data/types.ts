import type {
  BarFields,
  CatalogStatus,
  EventCategory,
  EventStatus,
  NeighbourhoodFields,
  Profile,
} from '@bramble/core';

import type { WEEKDAY_RANGES } from './weekdayRanges';
import type { TestLogin } from '../../testLogins';

/** The name of a file in dev/public/photos, without its extension. */
export type PhotoName =
  | 'aviation'
  | 'bar-tools'
  | 'bottle-shelf'
  | 'boulevardier'
  | 'clover-club'
  | 'coupe-tower'
  | 'dry-martini'
  | 'espresso-martini'
  | 'french-75'
  | 'gimlet'
  | 'highball'
  | 'lamplit-counter'
  | 'last-word'
  | 'manhattan'
  | 'margarita'
  | 'mirror-ball-party'
  | 'mojito'
  | 'negroni'
  | 'old-fashioned'
  | 'paloma'
  | 'rooftop-dusk'
  | 'spritz'
  | 'three-drinks'
  | 'whisky-sour';

type Tag =
  | 'Agave'
  | 'Alcohol-free list'
  | 'Aperitivo'
  | 'Champagne'
  | 'Classics'
  | 'Experimental'
  | 'Gin'
  | 'Hotel bar'
  | 'Late night'
  | 'Live music'
  | 'Rooftop'
  | 'Rum'
  | 'Speakeasy'
  | 'Terrace'
  | 'Walk-ins'
  | 'Whisky';

export interface SeedBar extends Omit<BarFields, 'neighbourhoodId' | 'hours' | 'photoUrls'> {
  id: string;
  /** Defaults to "published". */
  status?: CatalogStatus;
  /** Lists show the first tag. */
  tags: Tag[];
  /** The first photo shows signatureDrink. */
  photos: PhotoName[];
  hours: { days: keyof typeof WEEKDAY_RANGES; open: string; close: string }[];
  /** The number of reviews to generate for each rating. */
  reviewCountByRating: Partial<Record<Rating, number>>;
}

export type Rating = 1 | 2 | 3 | 4 | 5;

export interface SeedNeighbourhood extends NeighbourhoodFields {
  id: string;
  bars: SeedBar[];
}

/** A London time, "HH:mm", dayOffset days after the London date on which the seed runs. */
export interface RelativeTime {
  dayOffset: number;
  time: string;
}

export interface SeedEvent {
  id: string;
  /** Defaults to "published". */
  status?: EventStatus;
  title: string;
  category: EventCategory;
  description: string;
  start: RelativeTime;
  end: RelativeTime;
  barId?: string;
  venueText?: string;
  priceText?: string;
  photo: PhotoName;
  ticketUrl?: string;
}

export interface SeedReview {
  barId: string;
  userId: string;
  authorName: string;
  rating: Rating;
  text: string;
  ageDays: number;
  /** The members who reported the review. */
  reporterIds: string[];
}

export interface SeedAccount
  extends TestLogin, Pick<Profile, 'displayName' | 'role' | 'homeNeighbourhoodId'> {
  savedBarIds: string[];
  followedEventIds: string[];
}
