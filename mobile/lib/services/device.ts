import type { LatLng } from '@bramble/core';

export type Unsubscribe = () => void;

/** After "denied" the app can ask again; "blocked" can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export interface LocationService extends PermissionService {
  /** Resolves at once with a recent fix, or null when there is none. */
  getLastKnownPosition: () => Promise<LatLng | null>;
  /** Can stay pending indefinitely, so callers apply a timeout. */
  getCurrentPosition: () => Promise<LatLng>;
}

export interface ConnectivityService {
  /** Calls listener with the current state, then on every change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export type TravelMode = 'walking' | 'transit';

export interface SystemService {
  /** Opens the share sheet. */
  shareText: (text: string) => Promise<void>;
  /** Opens directions to destination in the phone's maps app. travelMode defaults to walking. */
  openDirections: (
    destination: LatLng & { name: string },
    travelMode?: TravelMode,
  ) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

/** The picker is open while it is mounted. It shows and reads London time. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
