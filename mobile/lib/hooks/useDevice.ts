import { isNearLondon, type LatLng } from '@bramble/core';

import { useAppStore } from './useRuntime';
import type { PermissionStatus } from '../services';
import type { ClockState } from '../stores';

/** The current time, which changes once a minute. */
export function useClock(): ClockState {
  return useAppStore('clock', (clock) => clock);
}

/** True when the phone has no connection, or has one that does not reach the server. */
export function useIsOffline(): boolean {
  return useAppStore(
    'connection',
    ({ isConnected, serverStatus }) => !isConnected || serverStatus === 'unreachable',
  );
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
