import { openMemberSession, type MemberSession, type ProfileHandlers } from './memberSession';
import { getCurrentUserId, subscribeToAuth } from '../../api/auth';
import { createSerialRunner } from '../../async/serialRunner';
import { translate } from '../../i18n';
import { runDetached } from '../../logging';
import type { Unsubscribe } from '../../services';
import type { AppContext } from '../../stores';
import { showToast } from '../../toast';

export interface SessionManager {
  /** Opens the session of the member who was signed in last, from storage alone. */
  restoreSession: () => Promise<void>;
  /** Keeps the session equal to Firebase Auth's user until it is unsubscribed. */
  startAuthSync: () => Unsubscribe;
  /** Resolves once the session belongs to Firebase Auth's current user. */
  syncWithAuth: () => Promise<void>;
  /** Connects or disconnects the session to match the connection store. */
  updateConnection: () => void;
  /** Throws for a guest. */
  requireSession: () => MemberSession;
}

export function createSessionManager(
  context: AppContext,
  handlers: ProfileHandlers,
): SessionManager {
  const { services, stores } = context;
  let session: MemberSession | null = null;
  let isAuthSyncActive = false;

  function updateConnection(): void {
    // Before Auth is restored, the listeners would be refused as a guest's.
    if (
      isAuthSyncActive &&
      stores.startup.getState().isAuthRestored &&
      stores.connection.getState().isConnected
    ) {
      session?.connect();
    } else {
      session?.disconnect();
    }
  }

  async function openSession(userId: string | null): Promise<void> {
    session = userId === null ? null : await openMemberSession(context, userId, handlers);
  }

  const syncWithAuth = createSerialRunner(async () => {
    const userId = getCurrentUserId(services.firebase);
    const hasUserChanged = userId !== (session?.repository.userId ?? null);
    const { isAuthRestored } = stores.startup.getState();
    // At launch, Auth drops a user who was deleted or whose password changed, without saying which.
    if (hasUserChanged && userId === null && !isAuthRestored) {
      showToast('info', translate('notifications.signedOut'));
    }
    if (hasUserChanged) {
      session?.close();
      await session?.repository.clearCache();
      stores.settings.setState({ lastUserId: userId });
      await openSession(userId);
    }
    if (hasUserChanged || !isAuthRestored) {
      stores.startup.setState({ isAuthRestored: true });
      updateConnection();
    }
  });

  return {
    restoreSession: () => openSession(stores.settings.getState().lastUserId),
    startAuthSync() {
      isAuthSyncActive = true;
      const unsubscribe = subscribeToAuth(services.firebase, () =>
        runDetached('Session change', syncWithAuth()),
      );
      return () => {
        isAuthSyncActive = false;
        unsubscribe();
        session?.close();
        stores.startup.setState({ isAuthRestored: false });
      };
    },
    syncWithAuth,
    updateConnection,
    requireSession() {
      if (session === null) {
        throw new Error('requireSession was called for a guest');
      }
      return session;
    },
  };
}
