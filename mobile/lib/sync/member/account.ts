import { displayNameSchema, profileSchema, type Profile } from '@bramble/core';

import type { MemberSession } from './memberSession';
import { createSessionManager, type SessionManager } from './sessionManager';
import {
  getCurrentUserId,
  registerWithEmail,
  sendPasswordReset,
  signInWithEmail,
  signInWithProviderCredential,
  signOutUser,
  type EmailCredentials,
} from '../../api/auth';
import { callFunction } from '../../api/callables';
import { getErrorDetails, SignInOfflineError } from '../../api/errors';
import { translate } from '../../i18n';
import { unregisterDevice } from '../../notifications/deviceToken';
import type { ProviderSignIn } from '../../services';
import { isOffline, type AppContext } from '../../stores';
import { getGuestDistanceUnit } from '../../stores/settingsStore';
import { showToast } from '../../toast';

/** Each method resolves once the member store shows its result. */
export interface Account {
  sessionManager: SessionManager;
  signIn: (credentials: EmailCredentials) => Promise<void>;
  register: (credentials: EmailCredentials, displayName: string) => Promise<void>;
  /** Resolves to false when the user cancels. */
  signInWithProvider: (provider: ProviderSignIn) => Promise<boolean>;
  resetPassword: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function createAccount(context: AppContext): Account {
  const { services, stores } = context;
  const { firebase } = services;
  const sessionManager = createSessionManager(context, {
    onProfileMissing: createProfile,
    onDeletionStarted: deleteAccount,
  });
  /** The name typed into Register, which createProfile needs a moment later. */
  let registeredName: string | null = null;
  let runningDeletion: Promise<void> | null = null;

  function requireConnection(): void {
    if (isOffline(stores.connection.getState())) {
      throw new SignInOfflineError();
    }
  }

  async function authenticate(
    signInUser: () => Promise<void>,
    displayName: string | null,
  ): Promise<void> {
    requireConnection();
    registeredName = displayName;
    await signInUser();
    await sessionManager.syncWithAuth();
  }

  async function endSession(): Promise<void> {
    await signOutUser(firebase);
    await sessionManager.syncWithAuth();
  }

  async function endDeletedSession({ repository }: MemberSession): Promise<void> {
    if (getCurrentUserId(firebase) === repository.userId) {
      await endSession();
    }
    await repository.clearQueueAndDrafts();
    showToast('info', translate('notifications.accountDeleted'));
  }

  async function createProfile(): Promise<Profile | null> {
    if (runningDeletion !== null) {
      return null;
    }
    const session = sessionManager.requireSession();
    const name = registeredName ?? firebase.auth.currentUser?.displayName;
    try {
      const response = await callFunction(firebase, 'createProfile', {
        displayName: displayNameSchema.safeParse(name).data ?? null,
        distanceUnit: getGuestDistanceUnit(stores.settings.getState()),
      });
      return profileSchema.parse(response);
    } catch (error) {
      if (getErrorDetails(error)?.reason !== 'accountDeleted') {
        throw error;
      }
      await endDeletedSession(session);
      return null;
    }
  }

  /** The profile listener also calls this, to finish an interrupted or a remote deletion. */
  function deleteAccount(): Promise<void> {
    const session = sessionManager.requireSession();
    runningDeletion ??= callFunction(firebase, 'deleteAccount', null)
      .then(() => endDeletedSession(session))
      .finally(() => {
        runningDeletion = null;
      });
    return runningDeletion;
  }

  return {
    sessionManager,
    signIn: (credentials) => authenticate(() => signInWithEmail(firebase, credentials), null),
    register: (credentials, displayName) =>
      authenticate(() => registerWithEmail(firebase, credentials), displayName),
    async signInWithProvider(provider) {
      requireConnection();
      const credential = await provider.requestCredential();
      if (credential !== null) {
        await authenticate(() => signInWithProviderCredential(firebase, credential), null);
      }
      return credential !== null;
    },
    async resetPassword(email) {
      requireConnection();
      await sendPasswordReset(firebase, email);
    },
    async signOut() {
      if (!isOffline(stores.connection.getState())) {
        await unregisterDevice(services);
      }
      await endSession();
    },
    deleteAccount,
  };
}
