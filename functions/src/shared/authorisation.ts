import { profileSchema, type Profile } from '@bramble/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { createError } from './errors';
import { collections, parseSnapshot } from './firestore';

export function requireUserId(request: CallableRequest<unknown>): string {
  if (!request.auth) {
    throw createError('signInRequired', 'request has no ID token');
  }
  return request.auth.uid;
}

/** Checks the profile as well as the claim, because an ID token keeps a revoked claim for an hour. */
export async function requireEditor(request: CallableRequest<unknown>): Promise<void> {
  const userId = requireUserId(request);
  if (request.auth?.token.role !== 'editor') {
    throw createError('editorRequired', `ID token of userId "${userId}" lacks role "editor"`);
  }
  const profile = parseSnapshot(await collections.users.doc(userId).get(), profileSchema);
  if (profile?.role !== 'editor' || profile.deletionStartedAt !== null) {
    throw createError('editorRequired', `userId "${userId}" has no active editor profile`);
  }
}

export async function getProfile(
  transaction: Transaction,
  userId: string,
): Promise<Profile | null> {
  return parseSnapshot(await transaction.get(collections.users.doc(userId)), profileSchema);
}

/** Reads within transaction, so none of its writes can commit after deleteAccount has started. */
export async function requireProfile(transaction: Transaction, userId: string): Promise<Profile> {
  const profile = await getProfile(transaction, userId);
  if (profile === null || profile.deletionStartedAt !== null) {
    throw createError('profileRequired', `userId "${userId}" has no active profile`);
  }
  return profile;
}
