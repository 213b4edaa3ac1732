import type { Preferences } from '@bramble/core';

import { useAppStore } from '../../lib/hooks/useRuntime';

/** True while a change to any of fields is waiting in the queue. */
export function useHasPendingPreference(fields: (keyof Preferences)[]): boolean {
  return useAppStore('member', ({ pendingTargets }) =>
    fields.some((field) => pendingTargets.has(`preference:${field}`)),
  );
}
