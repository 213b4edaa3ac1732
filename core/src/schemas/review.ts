import { z } from 'zod';

import { idSchema, instantSchema } from './common';
import { tagIssue } from './issues';
import { avatarUrlSchema, displayNameSchema } from './profile';
import { getLondonTime } from '../time/londonTime';

const MAX_RATING = 5;
export const MAX_REVIEW_LENGTH = 1000;

/** The fields of a review that its author sets. */
export const reviewFieldsSchema = z.object({
  barId: idSchema,
  rating: z.int().min(1).max(MAX_RATING),
  text: z.string().trim().max(MAX_REVIEW_LENGTH),
  /** A London date, yyyy-MM-dd. */
  visitDate: z.iso.date(),
});
export type ReviewFields = z.infer<typeof reviewFieldsSchema>;

export const saveReviewRequestSchema = reviewFieldsSchema.refine(
  ({ visitDate }) => visitDate <= getLondonTime(new Date()).date,
  tagIssue('futureDate', ['visitDate']),
);

export const reviewSchema = reviewFieldsSchema.extend({
  id: idSchema,
  userId: idSchema,
  authorName: displayNameSchema,
  authorAvatarUrl: avatarUrlSchema.nullable().default(null),
  status: z.enum(['visible', 'reported', 'hidden']),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewReportSchema = z.object({
  reviewId: idSchema,
  /** The member who reported the review. */
  userId: idSchema,
  authorId: idSchema,
  createdAt: instantSchema,
});
export type ReviewReport = z.infer<typeof reviewReportSchema>;

export const reviewRequestSchema = z.object({ reviewId: idSchema });
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

/** A member has one review per bar, because its id is derived from both. */
export function getReviewId(barId: string, userId: string): string {
  return `${barId}_${userId}`;
}
