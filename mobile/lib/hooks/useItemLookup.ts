import type { CatalogCollection } from '@bramble/core';
import { useEffect, useState } from 'react';

import { useIsOffline } from './useDevice';
import { useServices } from './useRuntime';
import { fetchCatalogItem, type CatalogItems } from '../api/catalog';
import { isNetworkError } from '../api/errors';

export interface FailedLookup {
  status: 'loading' | 'missing' | 'offline' | 'error';
  retry: () => void;
}

type FetchResult<Item> = { status: 'found'; item: Item } | { status: FailedLookup['status'] };

/**
 * Returns cachedItem or, without one, asks the server: a link or a notification can name an item
 * that has not been synced yet, or that is no longer listed.
 */
export function useItemLookup<Name extends CatalogCollection>(
  name: Name,
  id: string,
  cachedItem: CatalogItems[Name] | undefined,
): { status: 'found'; item: CatalogItems[Name] } | FailedLookup {
  const { firebase } = useServices();
  const isOffline = useIsOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<FetchResult<CatalogItems[Name]>>({ status: 'loading' });
  const shouldFetch = cachedItem === undefined && !isOffline;

  useEffect(() => {
    if (!shouldFetch) {
      return;
    }
    let isCurrent = true;
    fetchCatalogItem(firebase, name, id).then(
      (item) =>
        isCurrent &&
        setResult(item?.status === 'published' ? { status: 'found', item } : { status: 'missing' }),
      (error: unknown) =>
        isCurrent && setResult({ status: isNetworkError(error) ? 'offline' : 'error' }),
    );
    return () => {
      isCurrent = false;
      setResult({ status: 'loading' });
    };
  }, [firebase, name, id, shouldFetch, attemptCount]);

  if (cachedItem !== undefined) {
    return { status: 'found', item: cachedItem };
  }
  if (result.status === 'found') {
    return result;
  }
  return {
    status: isOffline ? 'offline' : result.status,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
