import { isNearLondon, type LatLng } from '@bramble/core';

import { useAppStore } from './useRuntime';
import type { PermissionStatus } from '../services';
import { isOffline, type ClockState } from '../stores';

/** The current time, which changes once a minute. */
export function useClock(): ClockState {
  return useAppStore('clock', (clock) => clock);
}

export function useIsOffline(): boolean {
  return useAppStore('connection', isOffline);
}

/** The phone's position, or null when it is unknown or far from London. */
export function useUserPosition(): LatLng | null {
  return useAppStore('location', ({ position }) =>
    position !== null && isNearLondon(position) ? position : null,
  );
}

/** Null until the permission has been read from the system. */
export function useNotificationPermission(): PermissionStatus | null {
  return useAppStore('notifications', ({ permission }) => permission);
}
