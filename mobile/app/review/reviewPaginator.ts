import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReviewCursor, ReviewPage } from '../../lib/api/reviews';
import { logError } from '../../lib/logging';

export interface PaginationState {
  pages: ReviewPage[];
  requestStatus: 'idle' | 'loading' | 'error';
}

interface ReviewPaginator {
  store: StoreApi<PaginationState>;
  /** Refetches every requested page, so that the list keeps its length and scroll position. */
  reloadPages: () => Promise<void>;
  /** Does nothing during a request, after a failed one, or on the last page. */
  loadNextPage: () => Promise<void>;
  /** Ignores the outcome of the request in flight. */
  cancelRequest: () => void;
}

export function hasNextPage(pages: ReviewPage[]): boolean {
  return pages.at(-1)?.nextCursor !== null;
}

export function createReviewPaginator(
  fetchPage: (cursor: ReviewCursor | null) => Promise<ReviewPage>,
): ReviewPaginator {
  const store = createStore<PaginationState>(() => ({ pages: [], requestStatus: 'loading' }));
  let requestedPageCount = 1;
  let currentRequestId = 0;

  function cancelRequest(): void {
    currentRequestId += 1;
  }

  async function appendMissingPages(retainedPages: ReviewPage[]): Promise<ReviewPage[]> {
    const pages = [...retainedPages];
    while (pages.length < requestedPageCount && hasNextPage(pages)) {
      pages.push(await fetchPage(pages.at(-1)?.nextCursor ?? null));
    }
    return pages;
  }

  async function loadPages(retainedPages: ReviewPage[]): Promise<void> {
    cancelRequest();
    const requestId = currentRequestId;
    store.setState({ requestStatus: 'loading' });
    try {
      const pages = await appendMissingPages(retainedPages);
      if (requestId === currentRequestId) {
        store.setState({ pages, requestStatus: 'idle' });
      }
    } catch (error) {
      if (requestId === currentRequestId) {
        logError('A review page request failed', error);
        store.setState({ requestStatus: 'error' });
      }
    }
  }

  async function loadNextPage(): Promise<void> {
    const { pages, requestStatus } = store.getState();
    if (requestStatus === 'idle' && hasNextPage(pages)) {
      requestedPageCount = pages.length + 1;
      await loadPages(pages);
    }
  }

  return { store, reloadPages: () => loadPages([]), loadNextPage, cancelRequest };
}
