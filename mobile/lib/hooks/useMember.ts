import type { DistanceUnit, Preferences, Profile } from '@bramble/core';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useLoadStatus, type LoadStatus } from './useLoadStatus';
import { useAppStore, useRuntime } from './useRuntime';
import { getGuestDistanceUnit } from '../stores/settingsStore';
import type { Action, ActionTarget } from '../sync/queue/actions';
import { showErrorToast } from '../toast';

/** Null for a guest. */
export function useUserId(): string | null {
  return useAppStore('member', ({ userId }) => userId);
}

/** Null for a guest, and for a member whose data has not reached this phone yet. */
export function useProfile(): Profile | null {
  return useAppStore('member', ({ data }) => data.profile);
}

/** Whether the signed-in member's data has reached this phone. */
export function useMemberStatus(): LoadStatus {
  const isLoaded = useProfile() !== null;
  const hasFailed = useAppStore('connection', ({ hasMemberSyncFailed }) => hasMemberSyncFailed);
  return useLoadStatus({ isLoaded, hasFailed });
}

/** Follows the profile, so a granted or revoked role shows without signing in again. */
export function useIsEditor(): boolean {
  return useAppStore('member', ({ data }) => data.profile?.role === 'editor');
}

export function useDistanceUnit(): DistanceUnit {
  const memberUnit = useAppStore('member', ({ data }) => data.profile?.distanceUnit);
  const guestUnit = useAppStore('settings', getGuestDistanceUnit);
  return memberUnit ?? guestUnit;
}

/** The same Set until its content changes, so a queue update does not redraw the map's pins. */
export function useSavedBarIds(): ReadonlySet<string> {
  return useAppStore(
    'member',
    useShallow(({ data }) => new Set(data.savedBars.map(({ barId }) => barId))),
  );
}

/** True while a change to target is waiting in the queue. */
export function useIsPending(target: ActionTarget): boolean {
  return useAppStore('member', ({ pendingTargets }) => pendingTargets.has(target));
}

/** Returns the function through which a member makes every change. It throws for a guest. */
export function useEnqueueAction(): (action: Action) => void {
  const { sessionManager } = useRuntime().account;
  return useCallback(
    (action) => {
      sessionManager.requireSession().enqueueAction(action).catch(showErrorToast);
    },
    [sessionManager],
  );
}

export function useUpdatePreference(): <Field extends keyof Preferences>(
  field: Field,
  value: Preferences[Field],
) => void {
  const enqueueAction = useEnqueueAction();
  return (field, value) => enqueueAction({ type: 'updatePreference', change: { [field]: value } });
}
