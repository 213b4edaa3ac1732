import type { MemberRepository } from './memberRepository';
import { getCurrentUserId } from '../../api/auth';
import { translate } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { logError } from '../../logging';
import type { AppContext } from '../../stores';
import { showToast } from '../../toast';
import { createActionQueue, type ActionQueue } from '../queue/actionQueue';
import { getActionTarget, type Action } from '../queue/actions';
import { applyAction } from '../queue/applyAction';
import { sendAction } from '../queue/sendAction';

/** The value stays in memory and is still sent, so the member only has to keep the app open. */
function reportStorageFailure(error: unknown): void {
  logError('Unsent work could not be persisted', error);
  showToast(
    'error',
    translate('errors.storageFull.title'),
    translate('errors.storageFull.message'),
  );
}

/** Connects an action queue to one member's storage, the server and the toasts. */
export function createMemberQueue(
  { services: { firebase }, stores }: AppContext,
  repository: MemberRepository,
): ActionQueue {
  const { userId, getRecord, setField } = repository;

  function canSend(): boolean {
    const { profile } = getRecord().serverData;
    const hasActiveProfile = profile !== null && profile.deletionStartedAt === null;
    return (
      hasActiveProfile &&
      stores.connection.getState().isConnected &&
      getCurrentUserId(firebase) === userId
    );
  }

  /** A rejected review becomes the draft for its bar; any other outcome for that review removes it. */
  async function updateReviewDrafts(
    action: Action,
    { isRejected }: { isRejected: boolean },
  ): Promise<void> {
    if (action.type !== 'saveReview' && action.type !== 'deleteReview') {
      return;
    }
    const drafts = getRecord().reviewDrafts.filter(
      ({ barId }) => `review:${barId}` !== getActionTarget(action),
    );
    if (isRejected && action.type === 'saveReview') {
      drafts.push(action.review);
    }
    await setField('reviewDrafts', drafts).catch(reportStorageFailure);
  }

  return createActionQueue({
    getEntries: () => getRecord().queueEntries,
    setEntries: (entries) => setField('queueEntries', entries).catch(reportStorageFailure),
    canSend,
    sendEntry: (entry) => sendAction(firebase, userId, entry),
    async onSent(entry) {
      // The listener reports the write a moment later; until then the change must stay on screen.
      await repository.updateServerData(applyAction(getRecord().serverData, userId, entry));
      await updateReviewDrafts(entry.action, { isRejected: false });
    },
    async onRejected({ action }, error) {
      await updateReviewDrafts(action, { isRejected: true });
      showToast(
        'error',
        translate(`errors.rejectedActions.${action.type}`),
        getErrorMessage(error),
      );
    },
  });
}
