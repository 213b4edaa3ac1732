import type { QueueEntry } from './actions';
import { callFunction } from '../../api/callables';
import { createUserApi } from '../../api/users';
import type { FirebaseHandles } from '../../services';

export function sendAction(
  firebase: FirebaseHandles,
  userId: string,
  { action, createdAt }: QueueEntry,
): Promise<unknown> {
  const userApi = createUserApi(firebase, userId);
  switch (action.type) {
    case 'saveBar': {
      const { barId } = action;
      return userApi.setListEntry('savedBars', barId, { userId, barId, savedAt: createdAt });
    }
    case 'unsaveBar':
      return userApi.deleteListEntry('savedBars', action.barId);
    case 'followEvent': {
      const { eventId, reminderIds } = action;
      return userApi.setListEntry('followedEvents', eventId, {
        userId,
        eventId,
        reminderIds,
        followedAt: createdAt,
      });
    }
    case 'unfollowEvent':
      return userApi.deleteListEntry('followedEvents', action.eventId);
    case 'saveReview':
      return callFunction(firebase, 'saveReview', action.review);
    case 'deleteReview':
      return callFunction(firebase, 'deleteReview', { barId: action.barId });
    case 'blockUser': {
      const { blockedUserId, displayName } = action;
      return userApi.setListEntry('blockedUsers', blockedUserId, {
        blockedUserId,
        displayName,
        blockedAt: createdAt,
      });
    }
    case 'unblockUser':
      return userApi.deleteListEntry('blockedUsers', action.blockedUserId);
    case 'updatePreference':
      return userApi.updatePreferences(action.change);
  }
}
