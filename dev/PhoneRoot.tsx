import type { ReactElement } from 'react';

import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from './emulators';
import { App } from '../mobile/App';
import { DEV_CONTACT_EMAIL, EMULATOR_HOST } from './standIns/devSettings';
import { registerBackgroundTask } from '../mobile/lib/device/backgroundTask';
import { parseConfig, readEnvironment } from '../mobile/lib/device/config';
import { createPhoneServices } from '../mobile/lib/device/phoneServices';
import { runBackgroundSync } from '../mobile/lib/sync/backgroundSync';

const services = createPhoneServices(
  parseConfig({
    ...readEnvironment(),
    EXPO_PUBLIC_FIREBASE_API_KEY: EMULATOR_FIREBASE_OPTIONS.apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: EMULATOR_FIREBASE_OPTIONS.projectId,
    EXPO_PUBLIC_CONTACT_EMAIL: DEV_CONTACT_EMAIL,
  }),
);
connectEmulators(services.firebase, EMULATOR_HOST);
registerBackgroundTask(() => runBackgroundSync(services));

export default function PhoneRoot(): ReactElement {
  return <App services={services} />;
}
