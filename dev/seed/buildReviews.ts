import { createHash } from 'node:crypto';

import {
  getLondonTime,
  getReviewId,
  reviewReportSchema,
  reviewSchema,
  type Review,
  type ReviewReport,
} from '@bramble/core';
import { subDays } from 'date-fns/subDays';

import { SEED_NEIGHBOURHOODS } from './data/neighbourhoods';
import { AUTHOR_NAMES, FIXED_REVIEWS, REVIEW_TEMPLATES } from './data/reviews';
import type { SeedBar, SeedReview } from './data/types';

const REVIEW_INTERVAL_DAYS = 6;

/** Replaces a random number, so that every run generates the same reviews. */
function hashText(text: string): number {
  return createHash('sha256').update(text).digest().readUInt32BE();
}

function getCyclicItem(items: string[], index: number): string {
  return items[index % items.length] ?? '';
}

function generateRatedTexts(bar: SeedBar): Pick<SeedReview, 'rating' | 'text'>[] {
  const offset = hashText(bar.id);
  const drinkName = bar.signatureDrink?.name ?? 'house cocktail';
  return REVIEW_TEMPLATES.flatMap(({ rating, openings, closings }) =>
    Array.from({ length: bar.reviewCountByRating[rating] ?? 0 }, (_, index) => {
      const opening = getCyclicItem(openings, offset + index).replace('{drink}', drinkName);
      const closing = getCyclicItem(closings, offset + index);
      return { rating, text: `${opening} ${closing}`.trim() };
    }),
  );
}

function generateReviews(bar: SeedBar): SeedReview[] {
  const shuffledTexts = generateRatedTexts(bar).sort(
    (first, second) => hashText(bar.id + first.text) - hashText(bar.id + second.text),
  );
  return shuffledTexts.map(({ rating, text }, index) => {
    const authorIndex = (hashText(bar.id) + index) % AUTHOR_NAMES.length;
    return {
      barId: bar.id,
      userId: `author-${authorIndex}`,
      authorName: getCyclicItem(AUTHOR_NAMES, authorIndex),
      rating,
      text,
      ageDays: 1 + index * REVIEW_INTERVAL_DAYS + (hashText(text) % REVIEW_INTERVAL_DAYS),
      reporterIds: [],
    };
  });
}

function buildReview({ ageDays, reporterIds, ...fields }: SeedReview, now: Date): Review {
  const createdAt = subDays(now, ageDays);
  return reviewSchema.parse({
    ...fields,
    id: getReviewId(fields.barId, fields.userId),
    visitDate: getLondonTime(subDays(createdAt, 1)).date,
    status: reporterIds.length > 0 ? 'reported' : 'visible',
    createdAt,
    updatedAt: createdAt,
  });
}

export function buildReviews(now: Date): Review[] {
  const generatedReviews = SEED_NEIGHBOURHOODS.flatMap(({ bars }) => bars.flatMap(generateReviews));
  return [...FIXED_REVIEWS, ...generatedReviews].map((review) => buildReview(review, now));
}

export function buildReviewReports(now: Date): ReviewReport[] {
  return FIXED_REVIEWS.flatMap(({ barId, userId: authorId, reporterIds }) => {
    const reviewId = getReviewId(barId, authorId);
    return reporterIds.map((userId) =>
      reviewReportSchema.parse({ reviewId, userId, authorId, createdAt: now }),
    );
  });
}
