import { z } from 'zod';

import { catalogItemShape, saveRequestShape } from './catalog';
import { httpUrlSchema, idSchema, instantSchema } from './common';
import { tagIssue } from './issues';
import { DAY_MS } from '../time/units';

/** The calendar does work for each day of an event, so a mistyped year would slow every phone. */
const MAX_EVENT_DURATION_MS = 366 * DAY_MS;

export const EVENT_CATEGORIES = ['party', 'takeover', 'masterclass', 'festival', 'other'] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

export const eventStatusSchema = z.enum(['draft', 'published', 'cancelled', 'archived']);
export type EventStatus = z.infer<typeof eventStatusSchema>;

/** The fields of an event that an editor sets. */
export const eventFieldsSchema = z
  .object({
    title: z.string().trim().min(1).max(80),
    category: z.enum(EVENT_CATEGORIES),
    startAt: instantSchema,
    endAt: instantSchema,
    barId: idSchema.nullable().default(null),
    venueText: z.string().trim().min(1).max(160).nullable().default(null),
    description: z.string().trim().max(2000),
    priceText: z.string().trim().min(1).max(60).nullable().default(null),
    imageUrl: httpUrlSchema.nullable().default(null),
    ticketUrl: httpUrlSchema.nullable().default(null),
  })
  .refine(({ startAt, endAt }) => endAt > startAt, tagIssue('endNotAfterStart', ['endAt']))
  .refine(
    ({ startAt, endAt }) => Number(endAt) - Number(startAt) <= MAX_EVENT_DURATION_MS,
    tagIssue('eventTooLong', ['endAt']),
  );
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventSchema = eventFieldsSchema.safeExtend({
  ...catalogItemShape,
  status: eventStatusSchema,
  pushedAt: instantSchema.nullable().default(null),
});
/** Named to avoid the global Event type. */
export type CatalogEvent = z.infer<typeof eventSchema>;

export const saveEventRequestSchema = eventFieldsSchema.safeExtend(saveRequestShape);
export type SaveEventRequest = z.infer<typeof saveEventRequestSchema>;

export const eventRequestSchema = z.object({ eventId: idSchema });
export type EventRequest = z.infer<typeof eventRequestSchema>;
