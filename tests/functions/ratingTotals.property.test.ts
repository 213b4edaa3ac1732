import { getReviewId } from '@bramble/core';
import fc from 'fast-check';

import { buildReviewInput } from '../support/builders';
import { buildError, getRatingTotals } from '../support/callables';
import { createBar } from '../support/documents';
import { adminFirestore } from '../support/emulators';
import { createTestEditor, createTestUser } from '../support/testUsers';

const operationArbitrary = fc.record({
  // Saves are weighted, because the other operations need an existing review to have an effect.
  type: fc.oneof(
    { weight: 2, arbitrary: fc.constant('save') },
    { weight: 3, arbitrary: fc.constantFrom('delete', 'report', 'hide', 'keep') },
  ),
  authorIndex: fc.constantFrom(0, 1),
  rating: fc.integer({ min: 1, max: 5 }),
});

function expectReviewNotFound(error: unknown) {
  expect(error).toMatchObject(buildError('not-found', 'reviewNotFound'));
}

async function sumUnhiddenReviews(barId: string) {
  const reviews = await adminFirestore.collection('reviews').where('barId', '==', barId).get();
  const ratings = reviews.docs
    .filter((review) => review.get('status') !== 'hidden')
    .map((review) => review.get('rating'));
  return {
    ratingSum: ratings.reduce((sum, rating) => sum + rating, 0),
    ratingCount: ratings.length,
  };
}

test("a bar's totals equal its unhidden reviews after every operation of any sequence", async () => {
  const authors = await Promise.all([createTestUser(), createTestUser()]);
  const reporter = await createTestUser();
  const editor = await createTestEditor();

  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 10, maxLength: 20 }),
    async (operations) => {
      const { id: barId } = await createBar();
      for (const { type, authorIndex, rating } of operations) {
        const author = authors[authorIndex];
        const reviewId = getReviewId(barId, author.userId);
        const calls = {
          save: () => author.api.saveReview(buildReviewInput({ barId, rating })),
          delete: () => author.api.deleteReview({ barId }),
          report: () => reporter.api.reportReview({ reviewId }).catch(expectReviewNotFound),
          hide: () => editor.api.hideReview({ reviewId }).catch(expectReviewNotFound),
          keep: () => editor.api.keepReview({ reviewId }).catch(expectReviewNotFound),
        };

        await calls[type]();

        expect(await getRatingTotals(barId)).toEqual(await sumUnhiddenReviews(barId));
      }
    },
  );

  await fc.assert(property, { seed: 1806, numRuns: 15 });
}, 120_000);
