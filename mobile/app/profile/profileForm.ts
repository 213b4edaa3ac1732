import { preferencesSchema } from '@bramble/core';
import type { z } from 'zod';

export const profileFormSchema = preferencesSchema.pick({
  displayName: true,
  avatarUrl: true,
  homeNeighbourhoodId: true,
});
export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export const PROFILE_FORM_FIELDS = profileFormSchema.keyof().options;
