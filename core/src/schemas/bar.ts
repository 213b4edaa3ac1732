import { z } from 'zod';

import { catalogItemShape, saveRequestShape } from './catalog';
import { httpUrlSchema, idSchema, instantSchema, londonLatLngSchema } from './common';
import { tagIssue } from './issues';

const MAX_BAR_TAGS = 12;
export const MAX_BAR_PHOTOS = 8;
const MAX_HOURS_ENTRIES = 28;

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const POSTCODE_PATTERN = /^[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$/;

const timeSchema = z.string().refine((time) => TIME_PATTERN.test(time), tagIssue('invalidTime'));

/** One opening period. Day 0 is Sunday; a close at or before open falls on the next day. */
export const openingHoursSchema = z.object({
  day: z.int().min(0).max(6),
  open: timeSchema,
  close: z
    .string()
    .overwrite((time) => (time === '24:00' ? '00:00' : time))
    .pipe(timeSchema),
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

/** Returns the postcode in upper case with one space before its last three characters. */
function normalisePostcode(postcode: string): string {
  const compactPostcode = postcode.replace(/\s/g, '').toUpperCase();
  return `${compactPostcode.slice(0, -3)} ${compactPostcode.slice(-3)}`;
}

const postcodeSchema = z
  .string()
  .overwrite(normalisePostcode)
  .refine((postcode) => POSTCODE_PATTERN.test(postcode), tagIssue('invalidPostcode'));

const signatureDrinkSchema = z.object({
  name: z.string().trim().min(1).max(60),
  tastingNote: z.string().trim().min(1).max(140),
});

/** The fields of a bar that an editor sets. */
export const barFieldsSchema = z.object({
  name: z.string().trim().min(1).max(80),
  description: z.string().trim().max(2000),
  addressText: z.string().trim().min(1).max(160),
  postcode: postcodeSchema,
  ...londonLatLngSchema.shape,
  neighbourhoodId: idSchema,
  hours: z.array(openingHoursSchema).max(MAX_HOURS_ENTRIES),
  priceLevel: z.int().min(1).max(4),
  tags: z.array(z.string().trim().min(1).max(30)).max(MAX_BAR_TAGS),
  photoUrls: z.array(httpUrlSchema).max(MAX_BAR_PHOTOS),
  signatureDrink: signatureDrinkSchema.nullable().default(null),
});
export type BarFields = z.infer<typeof barFieldsSchema>;

export const barSchema = barFieldsSchema.extend({
  ...catalogItemShape,
  ratingSum: z.int().min(0),
  ratingCount: z.int().min(0),
  pushedAt: instantSchema.nullable().default(null),
});
export type Bar = z.infer<typeof barSchema>;

export const saveBarRequestSchema = barFieldsSchema.extend(saveRequestShape);
export type SaveBarRequest = z.infer<typeof saveBarRequestSchema>;

export const barRequestSchema = z.object({ barId: idSchema });
export type BarRequest = z.infer<typeof barRequestSchema>;
