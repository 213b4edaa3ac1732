import { useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';
import { refreshLocation } from '../sync/location';

/** Pull to refresh and Retry: resyncs with the server and updates the position. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const runtime = useRuntime();
  const { isRunning, run } = useAsyncAction(() =>
    Promise.all([runtime.refreshConnection(), refreshLocation(runtime)]),
  );
  return { isRefreshing: isRunning, refresh: run };
}
