import { buildReviewInput } from '../support/builders';
import { buildError, buildFieldError, getRatingTotals } from '../support/callables';
import { createBar, createReview, getDocument, listDocuments } from '../support/documents';
import { createTestEditor, createTestUser, type TestUser } from '../support/testUsers';

const BAR_ID = 'bar-1';
const REVIEW_INPUT = buildReviewInput({ barId: BAR_ID, rating: 2 });

let author: TestUser;
let reporter: TestUser;
let editor: TestUser;
let reviewId: string;

// The bar has the ratings 5, 5 and 2; reviewId identifies the author's 2.
beforeEach(async () => {
  [author, reporter, editor] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestEditor(),
  ]);
  await createBar({ id: BAR_ID });
  await createReview({ barId: BAR_ID, rating: 5 });
  await createReview({ barId: BAR_ID, rating: 5 });
  reviewId = (await createReview({ ...REVIEW_INPUT, userId: author.userId })).id;
});

async function getReviewStatus() {
  return (await getDocument(`reviews/${reviewId}`))?.status;
}

describe('reportReview', () => {
  test('marks the review as reported and keeps it in the totals', async () => {
    await reporter.api.reportReview({ reviewId });

    expect(await getReviewStatus()).toBe('reported');
    expect(await getRatingTotals(BAR_ID)).toEqual({ ratingSum: 12, ratingCount: 3 });
  });

  test('stores one report per member', async () => {
    await reporter.api.reportReview({ reviewId });
    await reporter.api.reportReview({ reviewId });

    expect(await listDocuments('reviewReports')).toMatchObject([
      {
        id: `${reviewId}_${reporter.userId}`,
        reviewId,
        userId: reporter.userId,
        authorId: author.userId,
      },
    ]);
  });

  test("rejects the caller's own review", async () => {
    const call = author.api.reportReview({ reviewId });

    await expect(call).rejects.toMatchObject(buildError('failed-precondition', 'ownReview'));
  });
});

describe('a reported review', () => {
  beforeEach(() => reporter.api.reportReview({ reviewId }));

  test('becomes visible after keepReview', async () => {
    await editor.api.keepReview({ reviewId });

    expect(await getReviewStatus()).toBe('visible');
  });

  test('stays visible when the same member reports it after keepReview', async () => {
    await editor.api.keepReview({ reviewId });

    await reporter.api.reportReview({ reviewId });

    expect(await getReviewStatus()).toBe('visible');
  });

  test('can be reported by another member after keepReview', async () => {
    const otherReporter = await createTestUser();
    await editor.api.keepReview({ reviewId });

    await otherReporter.api.reportReview({ reviewId });

    expect(await getReviewStatus()).toBe('reported');
  });

  test('loses its reports when its author edits it', async () => {
    await author.api.saveReview({ ...REVIEW_INPUT, text: 'Reworded.' });

    expect(await getReviewStatus()).toBe('visible');
    expect(await listDocuments('reviewReports')).toEqual([]);
  });

  test('keeps its reports when its author saves it unchanged', async () => {
    await author.api.saveReview(REVIEW_INPUT);

    expect(await getReviewStatus()).toBe('reported');
    expect(await listDocuments('reviewReports')).toHaveLength(1);
  });

  test('loses its reports when its author deletes it', async () => {
    await author.api.deleteReview({ barId: BAR_ID });

    expect(await listDocuments('reviewReports')).toEqual([]);
  });
});

describe('a hidden review', () => {
  beforeEach(() => editor.api.hideReview({ reviewId }));

  test('leaves the totals', async () => {
    expect(await getRatingTotals(BAR_ID)).toEqual({ ratingSum: 10, ratingCount: 2 });
  });

  test.each([
    ['a repeated hideReview', () => editor.api.hideReview({ reviewId })],
    ['keepReview', () => editor.api.keepReview({ reviewId })],
    ['reportReview', () => reporter.api.reportReview({ reviewId })],
    ['an edit', () => author.api.saveReview({ ...REVIEW_INPUT, rating: 1 })],
  ])('stays hidden after %s', async (_description, callFunction) => {
    await callFunction();

    expect(await getReviewStatus()).toBe('hidden');
    expect(await getRatingTotals(BAR_ID)).toEqual({ ratingSum: 10, ratingCount: 2 });
  });

  test('is not subtracted again when its author deletes it', async () => {
    await author.api.deleteReview({ barId: BAR_ID });

    expect(await getRatingTotals(BAR_ID)).toEqual({ ratingSum: 10, ratingCount: 2 });
  });

  test('stays hidden when its author deletes it and posts again', async () => {
    await author.api.deleteReview({ barId: BAR_ID });

    await author.api.saveReview(REVIEW_INPUT);

    expect(await getReviewStatus()).toBe('hidden');
    expect(await getRatingTotals(BAR_ID)).toEqual({ ratingSum: 10, ratingCount: 2 });
  });
});

describe.each(['reportReview', 'hideReview', 'keepReview'] as const)('%s', (name) => {
  test('rejects an unknown reviewId', async () => {
    const call = editor.api[name]({ reviewId: 'unknown' });

    await expect(call).rejects.toMatchObject(buildError('not-found', 'reviewNotFound'));
  });

  test('rejects a reviewId containing a slash', async () => {
    const call = editor.api[name]({ reviewId: 'a/b' });

    await expect(call).rejects.toMatchObject(buildFieldError('reviewId'));
  });
});
