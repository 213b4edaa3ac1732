import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type AuthCredential,
} from 'firebase/auth';

import { getErrorCode } from './errors';
import type { FirebaseHandles, Unsubscribe } from '../services';

export interface EmailCredentials {
  email: string;
  password: string;
}

export function getCurrentUserId({ auth }: FirebaseHandles): string | null {
  return auth.currentUser?.uid ?? null;
}

/** Calls listener once the persisted user is restored, then on each sign-in and sign-out. */
export function subscribeToAuth({ auth }: FirebaseHandles, listener: () => void): Unsubscribe {
  return onAuthStateChanged(auth, listener);
}

export async function signInWithEmail(
  { auth }: FirebaseHandles,
  { email, password }: EmailCredentials,
): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

export async function registerWithEmail(
  { auth }: FirebaseHandles,
  { email, password }: EmailCredentials,
): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password);
}

export async function signInWithProviderCredential(
  { auth }: FirebaseHandles,
  credential: AuthCredential,
): Promise<void> {
  await signInWithCredential(auth, credential);
}

/** Succeeds for an unknown email too, so the result does not reveal who has an account. */
export async function sendPasswordReset({ auth }: FirebaseHandles, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (getErrorCode(error) !== 'user-not-found') {
      throw error;
    }
  }
}

export function signOutUser({ auth }: FirebaseHandles): Promise<void> {
  return signOut(auth);
}
