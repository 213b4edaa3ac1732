import type { Profile } from '@bramble/core';

import { refreshEventCopies } from './followedEvents';
import { resolveProfile, type MemberData } from './memberData';
import type { MemberRepository } from './memberRepository';
import { subscribeToOwnReviews } from '../../api/reviews';
import type { Observer } from '../../api/snapshots';
import { createUserApi } from '../../api/users';
import { createBackoffTimer } from '../../async/backoffTimer';
import { createSerialRunner } from '../../async/serialRunner';
import { combineSubscriptions } from '../../async/subscriptions';
import { logError } from '../../logging';
import type { Unsubscribe } from '../../services';
import type { AppContext } from '../../stores';

export interface MemberSync {
  /** Replaces the listeners. A failure retries itself. */
  connect: () => void;
  disconnect: () => void;
}

/**
 * Keeps the member's server data current. handleProfile runs for each profile that the server
 * reports, and runs again after a backoff when it rejects.
 */
export function createMemberSync(
  context: AppContext,
  repository: MemberRepository,
  handleProfile: (profile: Profile | null) => Promise<void>,
): MemberSync {
  const { services, stores } = context;
  const userApi = createUserApi(services.firebase, repository.userId);
  const retryTimer = createBackoffTimer(resubscribe);
  let unsubscribe: Unsubscribe | null = null;

  function handleError(error: unknown): void {
    if (unsubscribe !== null) {
      logError('Member sync failed', error);
      stores.connection.setState({ hasMemberSyncFailed: true });
      retryTimer.scheduleRetry();
    }
  }

  function observeField<Field extends keyof MemberData>(field: Field): Observer<MemberData[Field]> {
    return {
      onValue: (value) => void repository.updateServerData({ [field]: value }),
      onError: handleError,
    };
  }

  function receiveProfile(serverProfile: Profile | null): void {
    const profile = resolveProfile(serverProfile, repository.getRecord().serverData);
    void repository.updateServerData({ profile });
    handleProfile(profile).catch(handleError);
  }

  const refreshCopiesSerially = createSerialRunner(async () => {
    if (unsubscribe !== null && stores.catalog.getState().fullFetchAt !== null) {
      await refreshEventCopies(context, repository, { isCatalogLive: true });
    }
  });

  function refreshCopies(): void {
    refreshCopiesSerially().catch(handleError);
  }

  function resubscribe(): void {
    unsubscribe?.();
    unsubscribe = combineSubscriptions([
      userApi.subscribeToList('savedBars', observeField('savedBars')),
      userApi.subscribeToList('followedEvents', observeField('followedEvents')),
      userApi.subscribeToList('blockedUsers', observeField('blockedUsers')),
      subscribeToOwnReviews(services.firebase, repository.userId, observeField('ownReviews')),
      // Subscribed after the lists, because screens take a profile to mean that they have loaded.
      userApi.subscribeToProfile({ onValue: receiveProfile, onError: handleError }),
      services.pushGateway.onReceive(refreshCopies),
      stores.catalog.subscribe(({ events }, previous) => {
        if (events !== previous.events) {
          refreshCopies();
        }
      }),
      stores.member.subscribe(({ data }, previous) => {
        if (data.followedEvents !== previous.data.followedEvents) {
          refreshCopies();
        }
      }),
    ]);
  }

  return {
    connect() {
      stores.connection.setState({ hasMemberSyncFailed: false });
      retryTimer.reset();
      resubscribe();
    },
    disconnect() {
      retryTimer.reset();
      unsubscribe?.();
      unsubscribe = null;
    },
  };
}
