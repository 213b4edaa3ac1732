import { catalogCollectionSchema, DAY_MS } from '@bramble/core';

import { applyTombstones, createCatalog, mergeItems, type Catalog } from './catalog';
import { createCatalogCache } from './catalogCache';
import {
  fetchCatalogLists,
  fetchLatestTombstone,
  subscribeToCatalogChanges,
  subscribeToTombstones,
} from '../../api/catalog';
import { isNetworkError } from '../../api/errors';
import { createBackoffTimer } from '../../async/backoffTimer';
import { createSerialRunner } from '../../async/serialRunner';
import { combineSubscriptions } from '../../async/subscriptions';
import { logError, runDetached } from '../../logging';
import type { FirebaseHandles, Unsubscribe } from '../../services';
import type { AppContext } from '../../stores';

const FULL_FETCH_INTERVAL_MS = 7 * DAY_MS;

export interface CatalogSync {
  restoreCache: () => Promise<void>;
  /** Fetches everything when that is due, then replaces the listeners. A failure retries itself. */
  connect: () => Promise<void>;
  disconnect: () => void;
}

function isFullFetchDue({ fullFetchAt }: Catalog): boolean {
  return fullFetchAt === null || Date.now() - fullFetchAt.getTime() > FULL_FETCH_INTERVAL_MS;
}

async function fetchCatalog(firebase: FirebaseHandles): Promise<Catalog> {
  // Read first, so the tombstone of an item that is archived during the fetch is after the cursor.
  const latestTombstone = await fetchLatestTombstone(firebase);
  const now = new Date();
  return createCatalog(await fetchCatalogLists(firebase, now), latestTombstone, now);
}

/** Keeps the catalog store and its cache equal to the published bars, events and neighbourhoods. */
export function createCatalogSync({
  services: { firebase, storage },
  stores,
}: AppContext): CatalogSync {
  const cache = createCatalogCache(storage);
  const getCatalog = stores.catalog.getState;
  const retryTimer = createBackoffTimer(() => runDetached('Catalog sync', reconnect()));
  let isActive = false;
  let unsubscribe: Unsubscribe | undefined;

  function setCatalog(catalog: Catalog): void {
    if (catalog !== getCatalog()) {
      stores.catalog.setState(catalog, true);
      runDetached('Catalog cache write', cache.write(catalog));
    }
  }

  function handleError(error: unknown): void {
    if (!isActive) {
      return;
    }
    logError('Catalog sync failed', error);
    stores.connection.setState({ serverStatus: isNetworkError(error) ? 'unreachable' : 'failing' });
    retryTimer.scheduleRetry();
  }

  function subscribeToChanges(): Unsubscribe {
    const { cursors } = getCatalog();
    const itemSubscriptions = catalogCollectionSchema.options.map((name) =>
      subscribeToCatalogChanges(firebase, name, cursors[name], {
        onValue: (items) => setCatalog(mergeItems(getCatalog(), name, items)),
        onError: handleError,
      }),
    );
    // The listeners share one connection, so this one reports its state for all of them.
    const tombstoneSubscription = subscribeToTombstones(firebase, cursors.tombstones, {
      onValue: (tombstones) => {
        stores.connection.setState({ serverStatus: 'reachable' });
        setCatalog(applyTombstones(getCatalog(), tombstones));
      },
      onDisconnect: () => stores.connection.setState({ serverStatus: 'unreachable' }),
      onError: handleError,
    });
    return combineSubscriptions([...itemSubscriptions, tombstoneSubscription]);
  }

  const reconnect = createSerialRunner(async () => {
    unsubscribe?.();
    try {
      if (isActive && isFullFetchDue(getCatalog())) {
        setCatalog(await fetchCatalog(firebase));
      }
      unsubscribe = isActive ? subscribeToChanges() : undefined;
    } catch (error) {
      handleError(error);
    }
  });

  return {
    async restoreCache() {
      stores.catalog.setState(await cache.read(), true);
    },
    connect() {
      isActive = true;
      retryTimer.reset();
      return reconnect();
    },
    disconnect() {
      isActive = false;
      retryTimer.reset();
      unsubscribe?.();
    },
  };
}
