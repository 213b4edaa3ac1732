import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Auth, AuthCredential } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type {
  ConnectivityService,
  DateTimePickerProps,
  LocationService,
  SystemService,
} from './device';
import type { MapViewProps } from './map';
import type { NotificationService, PushGateway } from './notifications';

export type * from './device';
export type * from './map';
export type * from './notifications';

export interface FirebaseHandles {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>;

export interface ProviderSignIn {
  /** Shows Google's sign-in page. Resolves to null when the user cancels. */
  requestCredential: () => Promise<AuthCredential | null>;
}

/** Everything that App needs from outside. An entry point creates it once. */
export interface Services {
  firebase: FirebaseHandles;
  storage: KeyValueStorage;
  connectivity: ConnectivityService;
  location: LocationService;
  notifications: NotificationService;
  pushGateway: PushGateway;
  system: SystemService;
  /** Null when the build has no Google client id. */
  providerSignIn: ProviderSignIn | null;
  /** Null when the build has no Mapbox token. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The address shown in About. */
  contactEmail: string;
}
