import { createCatalogCache } from './catalog/catalogCache';
import { refreshEventCopies } from './member/followedEvents';
import { resolveProfile } from './member/memberData';
import { openMemberRepository } from './member/memberRepository';
import { getCurrentUserId } from '../api/auth';
import { setNetworkEnabled } from '../api/network';
import { createUserApi } from '../api/users';
import { awaitWithTimeout } from '../async/timeout';
import { refreshNotificationPermission } from '../notifications/permission';
import { reconcileReminders } from '../notifications/reminders';
import type { Services } from '../services';
import { createStores, type AppContext } from '../stores';

/** A Firestore write never settles offline, and the system penalises a task that overruns. */
const BACKGROUND_SYNC_TIMEOUT_MS = 25_000;

async function syncMember(context: AppContext, userId: string): Promise<void> {
  const { services, stores } = context;
  stores.catalog.setState(await createCatalogCache(services.storage).read(), true);
  const repository = await openMemberRepository(context, userId);

  // A suspended app in the same process leaves its streams stalled, or the network disabled.
  await setNetworkEnabled(services.firebase, true);
  await services.pushGateway.collectMessages();
  const userApi = createUserApi(services.firebase, userId);
  const [serverProfile, followedEvents] = await Promise.all([
    userApi.fetchProfile(),
    userApi.fetchList('followedEvents'),
  ]);
  const profile = resolveProfile(serverProfile, repository.getRecord().serverData);
  await repository.updateServerData({ profile, followedEvents });
  await refreshEventCopies(context, repository, { isCatalogLive: false });

  // The member may have opened the app and signed out during the requests above.
  if (getCurrentUserId(services.firebase) !== userId) {
    await repository.clearCache();
  }
}

async function syncPhone(context: AppContext): Promise<void> {
  const { services, stores } = context;
  await services.firebase.auth.authStateReady();
  const userId = getCurrentUserId(services.firebase);
  if (userId !== null) {
    await syncMember(context, userId);
  }
  // Runs for a guest too, whose account may have been deleted on another phone.
  await refreshNotificationPermission(context);
  stores.startup.setState({ isCacheRestored: true, isAuthRestored: true });
  await reconcileReminders(context);
}

/** Presents waiting pushes and corrects the reminders while the app is closed. Needs no React tree. */
export function runBackgroundSync(services: Services): Promise<void> {
  return awaitWithTimeout(
    syncPhone({ services, stores: createStores() }),
    BACKGROUND_SYNC_TIMEOUT_MS,
  );
}
