import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import firebaseConfig from '../firebase.json';
import type { FirebaseHandles } from '../mobile/lib/services';

/** A "demo-" project has no cloud resources, and the emulators accept any API key. */
export const EMULATOR_FIREBASE_OPTIONS = { projectId: 'demo-bramble', apiKey: 'demo-api-key' };

export function connectEmulators(firebase: FirebaseHandles, host: string): void {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  connectAuthEmulator(firebase.auth, `http://${host}:${auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, firestore.port);
  connectFunctionsEmulator(firebase.functions, host, functions.port);
}
