import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useRuntime } from '../../lib/hooks/useRuntime';
import { locateUser } from '../../lib/sync/location';

export function useLocateUser(): () => void {
  const runtime = useRuntime();
  return useAsyncAction(() => locateUser(runtime)).run;
}
