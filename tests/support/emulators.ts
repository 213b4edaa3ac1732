import { randomUUID } from 'node:crypto';

import { FUNCTIONS_REGION } from '@bramble/core';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore, terminate } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import * as admin from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';

import { waitUntil } from './waitUntil';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulators';
import type { FirebaseHandles } from '../../mobile/lib/services';

const FIRESTORE_EMULATOR_HOST = process.env.FIRESTORE_EMULATOR_HOST;
if (!FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set; run these tests with "npm test"');
}

const { projectId } = EMULATOR_FIREBASE_OPTIONS;
const adminApp = admin.initializeApp({ projectId });
export const adminAuth = getAdminAuth(adminApp);
export const adminFirestore = getAdminFirestore(adminApp);

const openClients: FirebaseHandles[] = [];

/** Returns a signed-out client of the emulators, which is closed after the test. */
export function createFirebaseClient(): FirebaseHandles {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  const client = {
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectEmulators(client, '127.0.0.1');
  openClients.push(client);
  return client;
}

async function closeClient({ firestore }: FirebaseHandles) {
  await terminate(firestore);
  await deleteApp(firestore.app);
}

async function clearFirestore() {
  const url = `http://${FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) {
    throw new Error(`DELETE ${url} returned status ${response.status}`);
  }
}

// Importing this module gives each test of the importing file an empty database. The request is
// retried, because the emulator answers 500 while the previous test's listeners are still closing.
beforeEach(() => waitUntil(clearFirestore));
afterEach(() => Promise.all(openClients.splice(0).map(closeClient)));
afterAll(async () => {
  await adminFirestore.terminate();
  await admin.deleteApp(adminApp);
});
