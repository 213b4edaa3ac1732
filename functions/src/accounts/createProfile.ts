import {
  createProfileRequestSchema,
  DEFAULT_DISPLAY_NAME,
  DEFAULT_REMINDER_PREFERENCES,
  type CreateProfileRequest,
  type Profile,
} from '@bramble/core';
import { FieldValue, type WithFieldValue } from 'firebase-admin/firestore';

import { findAuthRecord } from './authRecords';
import { getProfile, requireProfile } from '../shared/authorisation';
import { defineMemberCallable } from '../shared/callable';
import { createError } from '../shared/errors';
import { collections, runTransaction } from '../shared/firestore';

function createMissingProfile(
  { displayName, distanceUnit }: CreateProfileRequest,
  userId: string,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const storedProfile = await getProfile(transaction, userId);
    if (storedProfile?.deletionStartedAt) {
      throw createError('profileRequired', `userId "${userId}" is being deleted`);
    }
    if (storedProfile !== null) {
      return;
    }

    // An ID token stays valid for up to an hour after its user is deleted.
    const authRecord = await findAuthRecord(userId);
    if (authRecord === null) {
      throw createError('accountDeleted', `userId "${userId}" has no Auth record`);
    }

    const profile: WithFieldValue<Omit<Profile, 'id'>> = {
      email: authRecord.email ?? '',
      displayName: displayName ?? DEFAULT_DISPLAY_NAME,
      avatarUrl: null,
      role: 'member',
      homeNeighbourhoodId: null,
      distanceUnit,
      notifyNewBars: true,
      notifyNewEvents: true,
      ...DEFAULT_REMINDER_PREFERENCES,
      createdAt: FieldValue.serverTimestamp(),
      deletionStartedAt: null,
    };
    transaction.create(collections.users.doc(userId), profile);
  });
}

/** Responds with the stored profile, whether or not this call created it. */
export const createProfile = defineMemberCallable(
  createProfileRequestSchema,
  async (request, userId) => {
    await createMissingProfile(request, userId);
    const profile = await runTransaction((transaction) => requireProfile(transaction, userId));
    return { ...profile, createdAt: profile.createdAt.toISOString() };
  },
);
