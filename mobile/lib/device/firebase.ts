import { FUNCTIONS_REGION } from '@bramble/core';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseHandles } from '../services';

export function createFirebaseHandles(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseHandles {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
