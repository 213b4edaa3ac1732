import { applyReviewChange, getAverageRating } from './ratings';

describe('getAverageRating', () => {
  test.each([
    [6, 2, 3],
    [87, 20, 4.4],
    [13, 3, 4.3],
    [23, 20, 1.2],
  ])('ratingSum %i and ratingCount %i give %d', (ratingSum, ratingCount, expected) => {
    expect(getAverageRating({ ratingSum, ratingCount })).toBe(expected);
  });

  test('returns null when ratingCount is 0', () => {
    expect(getAverageRating({ ratingSum: 0, ratingCount: 0 })).toBeNull();
  });
});

describe('applyReviewChange', () => {
  const visibleReview = { rating: 2, status: 'visible' };
  const hiddenReview = { rating: 2, status: 'hidden' };

  test.each([
    ['adding a 2', null, visibleReview, 14, 4],
    ['editing the 2 to a 4', visibleReview, { rating: 4, status: 'visible' }, 14, 3],
    ['reporting the 2', visibleReview, { rating: 2, status: 'reported' }, 12, 3],
    ['hiding the 2', visibleReview, hiddenReview, 10, 2],
    ['deleting the 2', visibleReview, null, 10, 2],
  ])('totals the ratings 5, 5, 2 after %s', (_, before, after, ratingSum, ratingCount) => {
    const totals = applyReviewChange({ ratingSum: 12, ratingCount: 3 }, before, after);

    expect(totals).toEqual({ ratingSum, ratingCount });
  });

  test.each([
    ['editing', hiddenReview, { rating: 1, status: 'hidden' }],
    ['deleting', hiddenReview, null],
    ['reposting', null, hiddenReview],
  ])('%s a hidden review leaves the totals unchanged', (_, before, after) => {
    const totals = applyReviewChange({ ratingSum: 10, ratingCount: 2 }, before, after);

    expect(totals).toEqual({ ratingSum: 10, ratingCount: 2 });
  });
});
