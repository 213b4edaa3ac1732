import type { Bar, Review } from '@bramble/core';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { createReviewPaginator, hasNextPage, type PaginationState } from './reviewPaginator';
import { fetchReviewPage, type ReviewPage } from '../../lib/api/reviews';
import { useIsOffline } from '../../lib/hooks/useDevice';
import { useUserId } from '../../lib/hooks/useMember';
import { useAppStore, useServices } from '../../lib/hooks/useRuntime';

/** "idle" means that another page exists and has not been requested. */
export type ReviewListStatus = PaginationState['requestStatus'] | 'offline' | 'complete';

interface BarReviews {
  /** Newest first, without the member's own review and those of blocked authors. */
  reviews: Review[];
  status: ReviewListStatus;
  reloadPages: () => Promise<void>;
  loadNextPage: () => void;
}

function getListStatus(
  { pages, requestStatus }: PaginationState,
  isOffline: boolean,
): ReviewListStatus {
  if (!hasNextPage(pages) && requestStatus !== 'error') {
    return 'complete';
  }
  return isOffline ? 'offline' : requestStatus;
}

function useListedReviews(pages: ReviewPage[]): Review[] {
  const userId = useUserId();
  const blockedUsers = useAppStore('member', ({ data }) => data.blockedUsers);
  return useMemo(() => {
    const excludedIds = new Set([userId, ...blockedUsers.map((user) => user.blockedUserId)]);
    return pages
      .flatMap((page) => page.reviews)
      .filter((review) => !excludedIds.has(review.userId));
  }, [pages, userId, blockedUsers]);
}

export function useBarReviews({ id: barId, ratingCount }: Bar): BarReviews {
  const { firebase } = useServices();
  const isOffline = useIsOffline();
  const paginator = useMemo(
    () => createReviewPaginator((cursor) => fetchReviewPage(firebase, barId, cursor)),
    [firebase, barId],
  );
  const state = useStore(paginator.store);
  const reviews = useListedReviews(state.pages);

  // ratingCount is live, so a change means that a review was added, deleted or hidden.
  useEffect(() => {
    if (!isOffline) {
      void paginator.reloadPages();
    }
    return paginator.cancelRequest;
  }, [paginator, isOffline, ratingCount]);

  return {
    reviews,
    status: ratingCount === 0 ? 'complete' : getListStatus(state, isOffline),
    reloadPages: () => (isOffline ? Promise.resolve() : paginator.reloadPages()),
    loadNextPage: () => void paginator.loadNextPage(),
  };
}
