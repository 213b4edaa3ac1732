import type { Profile } from '@bramble/core';

import { createMemberQueue } from './memberQueue';
import { openMemberRepository, type MemberRepository } from './memberRepository';
import { createMemberSync } from './memberSync';
import { runDetached } from '../../logging';
import { registerDevice } from '../../notifications/deviceToken';
import type { AppContext } from '../../stores';
import type { Action } from '../queue/actions';

/** What to do when the server reports a profile that the member cannot use. */
export interface ProfileHandlers {
  /** Resolves to the created profile, or to null when the account is being deleted or is gone. */
  onProfileMissing: () => Promise<Profile | null>;
  onDeletionStarted: () => Promise<void>;
}

/** The cache, queue and listeners of one signed-in member. */
export interface MemberSession {
  repository: MemberRepository;
  enqueueAction: (action: Action) => Promise<void>;
  /** Replaces the listeners and flushes the queue. */
  connect: () => void;
  disconnect: () => void;
  close: () => void;
}

/** Restores the member from storage. Nothing uses the network until connect is called. */
export async function openMemberSession(
  context: AppContext,
  userId: string,
  handlers: ProfileHandlers,
): Promise<MemberSession> {
  const repository = await openMemberRepository(context, userId);
  const queue = createMemberQueue(context, repository);
  const sync = createMemberSync(context, repository, handleProfile);
  let isDeviceRegistered = false;

  async function createMissingProfile(): Promise<void> {
    const profile = await handlers.onProfileMissing();
    // The listener usually reports the new profile first, but it can miss that change.
    if (profile !== null && repository.getRecord().serverData.profile === null) {
      await repository.updateServerData({ profile });
      await handleProfile(profile);
    }
  }

  async function handleProfile(profile: Profile | null): Promise<void> {
    if (profile === null) {
      return createMissingProfile();
    }
    if (profile.deletionStartedAt !== null) {
      return handlers.onDeletionStarted();
    }
    runDetached('Queue flush', queue.flush());
    if (!isDeviceRegistered) {
      await registerDevice(context.services);
      isDeviceRegistered = true;
    }
  }

  return {
    repository,
    enqueueAction: queue.enqueue,
    connect() {
      sync.connect();
      runDetached('Queue flush', queue.flush());
    },
    disconnect: sync.disconnect,
    close() {
      sync.disconnect();
      queue.close();
    },
  };
}
