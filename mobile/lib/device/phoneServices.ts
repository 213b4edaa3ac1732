import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createFirestorePushGateway } from '../notifications/firestorePushGateway';
import type { Services } from '../services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import type { AppConfig } from './config';
import { createPhoneConnectivity } from './connectivity';
import { createFirebaseHandles } from './firebase';
import { createGoogleSignIn } from './googleSignIn';
import { IosDateTimePicker } from './IosDateTimePicker';
import { phoneLocation } from './location';
import { runDetached } from '../logging';
import { initializeMapbox, MapboxMapView } from './map/MapboxMapView';
import { createPhoneNotifications } from './notifications';
import { phoneSystem } from './system';

export function createPhoneServices(config: AppConfig): Services {
  const { firebaseOptions, contactEmail, mapboxToken, googleClientId } = config;
  const firebase = createFirebaseHandles(firebaseOptions, getReactNativePersistence(AsyncStorage));
  const notifications = createPhoneNotifications();
  if (mapboxToken) {
    runDetached('initializeMapbox', initializeMapbox(mapboxToken));
  }

  return {
    firebase,
    storage: AsyncStorage,
    connectivity: createPhoneConnectivity(),
    location: phoneLocation,
    notifications,
    pushGateway: createFirestorePushGateway({ firebase, storage: AsyncStorage, notifications }),
    system: phoneSystem,
    providerSignIn: googleClientId ? createGoogleSignIn(googleClientId) : null,
    MapView: mapboxToken ? MapboxMapView : null,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    contactEmail,
  };
}
