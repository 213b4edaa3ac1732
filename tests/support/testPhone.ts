import type { Profile } from '@bramble/core';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { SOHO_POSITION } from './builders';
import { createAccount, type TestAccount } from './documents';
import { createFirebaseClient } from './emulators';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import { createFakeConnectivity } from '../../dev/standIns/fakeConnectivity';
import { createFakeLocation } from '../../dev/standIns/fakeLocation';
import { createFakeNotifications } from '../../dev/standIns/fakeNotifications';
import { createFakePushGateway } from '../../dev/standIns/fakePushGateway';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import type { Services } from '../../mobile/lib/services';

/** Returns the services of a connected phone in Soho with both permissions granted. */
export function createTestPhone<Overrides extends Partial<Services>>(overrides = {} as Overrides) {
  return {
    firebase: createFirebaseClient(),
    storage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    location: createFakeLocation({ permission: 'granted', position: SOHO_POSITION }),
    notifications: createFakeNotifications({ permission: 'granted' }),
    pushGateway: createFakePushGateway(),
    system: {
      shareText: jest.fn().mockResolvedValue(undefined),
      openDirections: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    providerSignIn: null,
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    contactEmail: 'contact@example.com',
    ...overrides,
  };
}

/** Signs in to Firebase Auth directly, as a persisted session does. */
export async function signInPhone(phone: Services, { email, password }: TestAccount) {
  await signInWithEmailAndPassword(phone.firebase.auth, email, password);
}

/** Creates an account, and a phone on which it is signed in. */
export async function createMemberPhone(profileOverrides: Partial<Profile> = {}) {
  const account = await createAccount(profileOverrides);
  const phone = createTestPhone();
  await signInPhone(phone, account);
  return { phone, account };
}
