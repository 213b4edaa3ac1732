import { setNetworkEnabled } from './api/network';
import { combineSubscriptions } from './async/subscriptions';
import { subscribeToForeground } from './device/appState';
import { runDetached } from './logging';
import { refreshNotificationPermission } from './notifications/permission';
import { watchReminders } from './notifications/reminders';
import type { Services, Unsubscribe } from './services';
import { createStores, type AppContext } from './stores';
import { createCatalogSync } from './sync/catalog/catalogSync';
import { startClock } from './sync/clock';
import { refreshLocation } from './sync/location';
import { createAccount, type Account } from './sync/member/account';
import { persistSettingsChanges, restoreSettings } from './sync/settings';

/** The stores of one App instance, and the processes that keep them current. */
export interface Runtime extends AppContext {
  account: Account;
  /** Restores the caches, then starts syncing. Returns the function that stops everything. */
  start: () => Unsubscribe;
  /** Replaces every listener and flushes the queue. Offline, it disconnects instead. */
  refreshConnection: () => Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const stores = createStores();
  const context = { services, stores };
  const catalogSync = createCatalogSync(context);
  const account = createAccount(context);
  const { sessionManager } = account;

  async function restoreCaches(): Promise<void> {
    await Promise.all([
      restoreSettings(context).then(sessionManager.restoreSession),
      catalogSync.restoreCache(),
    ]);
  }

  async function refreshConnection(): Promise<void> {
    sessionManager.updateConnection();
    if (stores.connection.getState().isConnected) {
      await catalogSync.connect();
    } else {
      catalogSync.disconnect();
    }
  }

  function refreshPermissions(): void {
    runDetached('refreshLocation', refreshLocation(context));
    runDetached('refreshNotificationPermission', refreshNotificationPermission(context));
  }

  function subscribeToConnectivity(): Unsubscribe {
    let wasConnected: boolean | undefined;
    return services.connectivity.subscribe((isConnected) => {
      // The phone also reports changes of signal strength, which need no new listeners.
      if (isConnected === wasConnected) {
        return;
      }
      wasConnected = isConnected;
      stores.connection.setState({ isConnected });
      runDetached('setNetworkEnabled', setNetworkEnabled(services.firebase, isConnected));
      runDetached('refreshConnection', refreshConnection());
    });
  }

  /** Listeners can stall in the background, and permissions can change in the system settings. */
  function handleForeground(): void {
    refreshPermissions();
    runDetached('refreshConnection', refreshConnection());
  }

  function startSyncing(): Unsubscribe {
    refreshPermissions();
    return combineSubscriptions([
      persistSettingsChanges(context),
      startClock(stores),
      watchReminders(context),
      sessionManager.startAuthSync(),
      subscribeToConnectivity(),
      subscribeToForeground(handleForeground),
      catalogSync.disconnect,
    ]);
  }

  function start(): Unsubscribe {
    let isStopped = false;
    let stopSyncing: Unsubscribe | undefined;

    async function launchApp(): Promise<void> {
      await restoreCaches();
      if (!isStopped) {
        stopSyncing = startSyncing();
        stores.startup.setState({ isCacheRestored: true });
      }
    }

    runDetached('Launch', launchApp());
    return () => {
      isStopped = true;
      stopSyncing?.();
    };
  }

  return { services, stores, account, start, refreshConnection };
}
