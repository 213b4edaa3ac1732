import { useIsOffline } from './useDevice';

/** "offline" and "error" occur only while nothing is cached. */
export type LoadStatus = 'ready' | 'loading' | 'offline' | 'error';

export function useLoadStatus({
  isLoaded,
  hasFailed,
}: {
  isLoaded: boolean;
  hasFailed: boolean;
}): LoadStatus {
  const isOffline = useIsOffline();
  if (isLoaded) {
    return 'ready';
  }
  if (isOffline) {
    return 'offline';
  }
  return hasFailed ? 'error' : 'loading';
}
