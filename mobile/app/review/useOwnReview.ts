import type { Review, ReviewFields } from '@bramble/core';

import { useIsPending, useProfile } from '../../lib/hooks/useMember';
import { useAppStore, useRuntime } from '../../lib/hooks/useRuntime';

/** The member's review of a bar, with queued changes applied. */
export function useOwnReview(barId: string): Review | undefined {
  const profile = useProfile();
  const review = useAppStore('member', ({ data }) =>
    data.ownReviews.find((ownReview) => ownReview.barId === barId),
  );
  if (review === undefined || profile === null) {
    return review;
  }
  // The server copies a changed name or avatar to the review only after the change reaches it.
  return { ...review, authorName: profile.displayName, authorAvatarUrl: profile.avatarUrl };
}

/** The member's rejected review of a bar, unless a queued change supersedes it. */
export function useReviewDraft(barId: string): ReviewFields | undefined {
  const isPending = useIsPending(`review:${barId}`);
  const draft = useAppStore('member', ({ reviewDrafts }) =>
    reviewDrafts.find((reviewDraft) => reviewDraft.barId === barId),
  );
  return isPending ? undefined : draft;
}

export function useDiscardReviewDraft(barId: string): () => Promise<void> {
  const { sessionManager } = useRuntime().account;
  return () => {
    const { getRecord, setField } = sessionManager.requireSession().repository;
    const otherDrafts = getRecord().reviewDrafts.filter((draft) => draft.barId !== barId);
    return setField('reviewDrafts', otherDrafts);
  };
}
