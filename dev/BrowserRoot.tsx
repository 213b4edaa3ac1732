import './standIns/browser/switch.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import type { ReactElement } from 'react';

import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from './emulators';
import { App } from '../mobile/App';
import { browserConnectivity } from './standIns/browser/browserConnectivity';
import { BrowserDateTimePicker } from './standIns/browser/BrowserDateTimePicker';
import {
  createBrowserLocation,
  createBrowserNotifications,
} from './standIns/browser/browserPermissions';
import { createBrowserSystem } from './standIns/browser/browserSystem';
import { LeafletMapView } from './standIns/browser/map/LeafletMapView';
import { NotificationBanner } from './standIns/browser/NotificationBanner';
import { createScriptedPushGateway } from './standIns/browser/scriptedPushGateway';
import { DEV_CONTACT_EMAIL, EMULATOR_HOST } from './standIns/devSettings';
import { createFakeProviderSignIn } from './standIns/fakeProviderSignIn';
import { createFirebaseHandles } from '../mobile/lib/device/firebase';
import { createFirestorePushGateway } from '../mobile/lib/notifications/firestorePushGateway';
import type { Services } from '../mobile/lib/services';

// docs/running-on-a-phone.md lists the query parameters.
const query = new URLSearchParams(window.location.search);
const location = createBrowserLocation(query.get('location'));
const notifications = createBrowserNotifications(query.get('notifications'));
const firebase = createFirebaseHandles(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence);
connectEmulators(firebase, EMULATOR_HOST);

const services: Services = {
  firebase,
  storage: AsyncStorage,
  connectivity: browserConnectivity,
  location,
  notifications,
  pushGateway:
    query.get('push') === 'scripted'
      ? createScriptedPushGateway(notifications)
      : createFirestorePushGateway({ firebase, storage: AsyncStorage, notifications }),
  system: createBrowserSystem([location, notifications]),
  providerSignIn: createFakeProviderSignIn(),
  MapView: query.get('map') === 'none' ? null : LeafletMapView,
  DateTimePicker: BrowserDateTimePicker,
  contactEmail: DEV_CONTACT_EMAIL,
};

export default function BrowserRoot(): ReactElement {
  return (
    <>
      <App services={services} />
      <NotificationBanner notifications={notifications} />
    </>
  );
}
