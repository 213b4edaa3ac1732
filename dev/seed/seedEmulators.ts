import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { buildDocuments, type SeedDocument } from './buildDocuments';
import { SEED_ACCOUNTS } from './data/accounts';
import type { SeedAccount } from './data/types';
import { EMULATOR_FIREBASE_OPTIONS } from '../emulators';

const { projectId } = EMULATOR_FIREBASE_OPTIONS;

/** Throws when variableName is unset, because firebase-admin would then address a real project. */
function getEmulatorProjectUrl(variableName: string): string {
  const host = process.env[variableName];
  if (!host) {
    throw new Error(`${variableName} is not set; the seed runs only against the emulators`);
  }
  return `http://${host}/emulator/v1/projects/${projectId}`;
}

async function deleteResource(url: string): Promise<void> {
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
  const firestoreUrl = getEmulatorProjectUrl('FIRESTORE_EMULATOR_HOST');
  const authUrl = getEmulatorProjectUrl('FIREBASE_AUTH_EMULATOR_HOST');
  // Built first, so that invalid seed data fails before anything is deleted.
  const documents = buildDocuments({ now: new Date(), photoBaseUrl });

  await deleteResource(`${authUrl}/accounts`);
  await deleteResource(`${firestoreUrl}/databases/(default)/documents`);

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
