import { z } from 'zod';

import { idSchema, instantSchema } from './common';
import { tagIssue } from './issues';

export const DEFAULT_DISPLAY_NAME = 'Member';
export const MAX_AVATAR_URL_LENGTH = 16 * 1024;

const AVATAR_URL_PATTERN = /^data:image\/jpeg;base64,[A-Za-z0-9+/]+={0,2}$/;

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export const reminderLeadSchema = z.enum(['1h', '1d', 'both']);
export type ReminderLead = z.infer<typeof reminderLeadSchema>;

export const displayNameSchema = z.string().trim().min(2).max(40);

export const avatarUrlSchema = z
  .string()
  .max(MAX_AVATAR_URL_LENGTH)
  .refine((url) => AVATAR_URL_PATTERN.test(url), tagIssue('invalidAvatar'));

/** The fields of a profile that its owner can change. firestore.rules checks the same limits. */
export const preferencesSchema = z.object({
  displayName: displayNameSchema,
  avatarUrl: avatarUrlSchema.nullable(),
  homeNeighbourhoodId: idSchema.nullable(),
  distanceUnit: distanceUnitSchema,
  notifyNewBars: z.boolean(),
  notifyNewEvents: z.boolean(),
  notifyReminders: z.boolean(),
  reminderLead: reminderLeadSchema,
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const profileSchema = preferencesSchema.extend({
  id: idSchema,
  email: z.string(),
  role: z.enum(['member', 'editor']),
  avatarUrl: preferencesSchema.shape.avatarUrl.default(null),
  homeNeighbourhoodId: preferencesSchema.shape.homeNeighbourhoodId.default(null),
  createdAt: instantSchema,
  /** Set by the first step of deleteAccount; the member can write nothing afterwards. */
  deletionStartedAt: instantSchema.nullable().default(null),
});
export type Profile = z.infer<typeof profileSchema>;

export const createProfileRequestSchema = z.object({
  /** Null when the sign-in supplied no name; the server then uses DEFAULT_DISPLAY_NAME. */
  displayName: displayNameSchema.nullable().default(null),
  distanceUnit: distanceUnitSchema,
});
export type CreateProfileRequest = z.infer<typeof createProfileRequestSchema>;
