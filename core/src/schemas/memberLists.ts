import { z } from 'zod';

import { idSchema, instantSchema } from './common';
import { displayNameSchema } from './profile';

export const savedBarSchema = z.object({
  userId: idSchema,
  barId: idSchema,
  savedAt: instantSchema,
});
export type SavedBar = z.infer<typeof savedBarSchema>;

export const followedEventSchema = z.object({
  userId: idSchema,
  eventId: idSchema,
  followedAt: instantSchema,
  /** Local notification ids, `{eventId}:1h` and `{eventId}:1d`. */
  reminderIds: z.array(z.string()).max(2),
});
export type FollowedEvent = z.infer<typeof followedEventSchema>;

export const blockedUserSchema = z.object({
  blockedUserId: idSchema,
  /** The author's name when blocked; profiles are private, so it cannot be read later. */
  displayName: displayNameSchema,
  blockedAt: instantSchema,
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;
