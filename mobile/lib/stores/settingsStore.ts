import {
  distanceUnitSchema,
  getDefaultDistanceUnit,
  idSchema,
  type DistanceUnit,
} from '@bramble/core';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

export const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  /** Null until a guest chooses a unit. */
  guestDistanceUnit: distanceUnitSchema.nullable(),
  /** Lets a launch show the member's cache without waiting for Firebase Auth, which uses the network. */
  lastUserId: idSchema.nullable(),
});

/** The settings of this phone, as opposed to those of a member. */
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  guestDistanceUnit: null,
  lastUserId: null,
};

const regionalDistanceUnit = getDefaultDistanceUnit(getLocales()[0].regionCode);

export function getGuestDistanceUnit({ guestDistanceUnit }: Settings): DistanceUnit {
  return guestDistanceUnit ?? regionalDistanceUnit;
}
