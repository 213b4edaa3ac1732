import {
  blockedUserSchema,
  eventSchema,
  followedEventSchema,
  profileSchema,
  reviewSchema,
  savedBarSchema,
  type Profile,
} from '@bramble/core';
import { z } from 'zod';

export const memberDataSchema = z.object({
  /** Null until the server has created it. */
  profile: profileSchema.nullable(),
  savedBars: z.array(savedBarSchema),
  followedEvents: z.array(followedEventSchema),
  /** Copies of the followed events, which the catalog drops once they end or are withdrawn. */
  eventCopies: z.array(eventSchema),
  blockedUsers: z.array(blockedUserSchema),
  ownReviews: z.array(reviewSchema),
});

/** Everything that the server holds for one member. */
export type MemberData = z.infer<typeof memberDataSchema>;

export const EMPTY_MEMBER_DATA: MemberData = {
  profile: null,
  savedBars: [],
  followedEvents: [],
  eventCopies: [],
  blockedUsers: [],
  ownReviews: [],
};

/**
 * deleteAccount removes the profile before the Auth record. Retaining a profile that is marked for
 * deletion makes the phone finish an interrupted run, where it would otherwise create a new profile.
 */
export function resolveProfile(
  serverProfile: Profile | null,
  { profile }: MemberData,
): Profile | null {
  return serverProfile ?? (profile?.deletionStartedAt ? profile : null);
}
