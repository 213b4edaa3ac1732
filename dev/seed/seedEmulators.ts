import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { buildDocuments, type SeedDocument } from './buildDocuments';
import { EMULATOR_FIREBASE_OPTIONS } from '../emulators';
import { SEED_ACCOUNTS } from './data/accounts';
import type { SeedAccount } from './data/types';

const { projectId } = EMULATOR_FIREBASE_OPTIONS;

async function clearEmulator(host: string, resourcePath: string): Promise<void> {
  const url = `http://${host}/emulator/v1/projects/${projectId}/${resourcePath}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) {
    throw new Error(`DELETE ${url} returned status ${response.status}`);
  }
}

async function createAuthUser(auth: Auth, account: SeedAccount): Promise<void> {
  const { userId, email, password, displayName, role } = account;
  await auth.createUser({ uid: userId, email, password, displayName });
  if (role === 'editor') {
    await auth.setCustomUserClaims(userId, { role });
  }
}

async function writeDocuments(firestore: Firestore, documents: SeedDocument[]): Promise<void> {
  const batch = firestore.batch();
  for (const { path, fields } of documents) {
    batch.set(firestore.doc(path), fields);
  }
  await batch.commit();
}

/** Replaces every account and document in the emulators, and returns the document count. */
export async function seedEmulators(photoBaseUrl: string): Promise<number> {
  const authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const firestoreHost = process.env.FIRESTORE_EMULATOR_HOST;
  // Without these variables, firebase-admin would address a real project.
  if (!authHost || !firestoreHost) {
    throw new Error(
      'FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST must be set; the seed runs only against the emulators',
    );
  }
  // Built first, so that invalid seed data fails before anything is deleted.
  const documents = buildDocuments({ now: new Date(), photoBaseUrl });

  await clearEmulator(authHost, 'accounts');
  await clearEmulator(firestoreHost, 'databases/(default)/documents');

  // Stops firebase-admin from probing for a Google Cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, 'seed');
  try {
    await Promise.all(SEED_ACCOUNTS.map((account) => createAuthUser(getAuth(app), account)));
    await writeDocuments(getFirestore(app), documents);
  } finally {
    await deleteApp(app);
  }
  return documents.length;
}
