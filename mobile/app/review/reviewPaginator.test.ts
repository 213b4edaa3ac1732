import { createReviewPaginator } from './reviewPaginator';
import { buildReview } from '../../../tests/support/builders';
import { captureWarnings } from '../../../tests/support/warnings';
import type { ReviewCursor, ReviewPage } from '../../lib/api/reviews';

const CURSOR = { id: 'cursor' } as ReviewCursor;

function buildPage(text: string, nextCursor: ReviewCursor | null): ReviewPage {
  return { reviews: [buildReview({ text })], nextCursor };
}

async function createLoadedPaginator(nextCursor: ReviewCursor | null) {
  const fetchPage = jest.fn().mockResolvedValueOnce(buildPage('first', nextCursor));
  const paginator = createReviewPaginator(fetchPage);
  await paginator.reloadPages();
  fetchPage.mockClear();
  const getTexts = () => paginator.store.getState().pages.map(({ reviews }) => reviews[0]?.text);
  return { paginator, fetchPage, getTexts };
}

test('loadNextPage appends the page after the cursor', async () => {
  const { paginator, fetchPage, getTexts } = await createLoadedPaginator(CURSOR);
  fetchPage.mockResolvedValueOnce(buildPage('second', null));

  await paginator.loadNextPage();

  expect(fetchPage).toHaveBeenCalledWith(CURSOR);
  expect(getTexts()).toEqual(['first', 'second']);
});

test('loadNextPage fetches nothing after the last page', async () => {
  const { paginator, fetchPage } = await createLoadedPaginator(null);

  await paginator.loadNextPage();

  expect(fetchPage).not.toHaveBeenCalled();
});

test('concurrent loadNextPage calls fetch one page', async () => {
  const { paginator, fetchPage } = await createLoadedPaginator(CURSOR);
  fetchPage.mockResolvedValue(buildPage('second', CURSOR));

  await Promise.all([paginator.loadNextPage(), paginator.loadNextPage()]);

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

test('reloadPages supersedes a request that resolves later', async () => {
  const { paginator, fetchPage, getTexts } = await createLoadedPaginator(CURSOR);
  let resolveStalePage = (_page: ReviewPage) => {};
  fetchPage.mockReturnValueOnce(new Promise((resolve) => (resolveStalePage = resolve)));
  const staleRequest = paginator.loadNextPage();
  fetchPage.mockResolvedValueOnce(buildPage('reloaded', null));

  await paginator.reloadPages();
  resolveStalePage(buildPage('stale', null));
  await staleRequest;

  expect(getTexts()).toEqual(['reloaded']);
});

describe('after a failed loadNextPage', () => {
  async function createFailedPaginator() {
    captureWarnings();
    const context = await createLoadedPaginator(CURSOR);
    context.fetchPage.mockRejectedValueOnce(new Error('unavailable'));
    await context.paginator.loadNextPage();
    return context;
  }

  test('the loaded pages remain, with requestStatus "error"', async () => {
    const { paginator, getTexts } = await createFailedPaginator();

    expect(getTexts()).toEqual(['first']);
    expect(paginator.store.getState().requestStatus).toBe('error');
  });

  test('reloadPages fetches the loaded pages and the failed one', async () => {
    const { paginator, fetchPage, getTexts } = await createFailedPaginator();
    fetchPage.mockResolvedValueOnce(buildPage('reloaded', CURSOR));
    fetchPage.mockResolvedValueOnce(buildPage('second', CURSOR));

    await paginator.reloadPages();

    expect(getTexts()).toEqual(['reloaded', 'second']);
  });
});
