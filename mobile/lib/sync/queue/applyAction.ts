import { DEFAULT_DISPLAY_NAME, getReviewId, type Review, type ReviewFields } from '@bramble/core';

import type { QueueEntry } from './actions';
import type { MemberData } from '../member/memberData';

function removeItem<Item>(items: Item[], key: keyof Item, id: string): Item[] {
  return items.filter((item) => item[key] !== id);
}

function upsertItem<Item>(items: Item[], key: keyof Item, newItem: Item): Item[] {
  return [...items.filter((item) => item[key] !== newItem[key]), newItem];
}

function buildOwnReview(
  { profile, ownReviews }: MemberData,
  userId: string,
  fields: ReviewFields,
  savedAt: Date,
): Review {
  const previousReview = ownReviews.find(({ barId }) => barId === fields.barId);
  return {
    ...fields,
    id: getReviewId(fields.barId, userId),
    userId,
    authorName: profile?.displayName ?? DEFAULT_DISPLAY_NAME,
    authorAvatarUrl: profile?.avatarUrl ?? null,
    status: previousReview?.status === 'hidden' ? 'hidden' : 'visible',
    createdAt: previousReview?.createdAt ?? savedAt,
    updatedAt: savedAt,
  };
}

/** Returns data as it will be once the server has accepted the entry's action. */
export function applyAction(
  data: MemberData,
  userId: string,
  { action, createdAt }: QueueEntry,
): MemberData {
  switch (action.type) {
    case 'saveBar': {
      const savedBar = { userId, barId: action.barId, savedAt: createdAt };
      return { ...data, savedBars: upsertItem(data.savedBars, 'barId', savedBar) };
    }
    case 'unsaveBar':
      return { ...data, savedBars: removeItem(data.savedBars, 'barId', action.barId) };
    case 'followEvent': {
      const { eventId, reminderIds } = action;
      const followedEvent = { userId, eventId, reminderIds, followedAt: createdAt };
      return { ...data, followedEvents: upsertItem(data.followedEvents, 'eventId', followedEvent) };
    }
    case 'unfollowEvent':
      return {
        ...data,
        followedEvents: removeItem(data.followedEvents, 'eventId', action.eventId),
      };
    case 'saveReview': {
      const review = buildOwnReview(data, userId, action.review, createdAt);
      return { ...data, ownReviews: upsertItem(data.ownReviews, 'barId', review) };
    }
    case 'deleteReview':
      return { ...data, ownReviews: removeItem(data.ownReviews, 'barId', action.barId) };
    case 'blockUser': {
      const { blockedUserId, displayName } = action;
      const blockedUser = { blockedUserId, displayName, blockedAt: createdAt };
      return { ...data, blockedUsers: upsertItem(data.blockedUsers, 'blockedUserId', blockedUser) };
    }
    case 'unblockUser':
      return {
        ...data,
        blockedUsers: removeItem(data.blockedUsers, 'blockedUserId', action.blockedUserId),
      };
    case 'updatePreference':
      return { ...data, profile: data.profile && { ...data.profile, ...action.change } };
  }
}
