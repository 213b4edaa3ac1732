import { displayNameSchema } from '@bramble/core';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
/** The limit of Firebase Authentication. */
const MAX_PASSWORD_LENGTH = 4096;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().max(MAX_EMAIL_LENGTH).pipe(z.email());
const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);

/** Both modes have the same fields, so that one form keeps its text when the mode changes. */
export const AUTH_SCHEMAS = {
  signIn: z.object({
    displayName: z.string(),
    email: emailSchema,
    // Firebase's reset page accepts passwords shorter than MIN_PASSWORD_LENGTH.
    password: passwordSchema.min(1),
  }),
  register: z.object({
    displayName: displayNameSchema,
    email: emailSchema,
    password: passwordSchema.min(MIN_PASSWORD_LENGTH),
  }),
};

export type AuthMode = keyof typeof AUTH_SCHEMAS;
export type AuthValues = z.infer<(typeof AUTH_SCHEMAS)[AuthMode]>;

export const resetPasswordSchema = z.object({ email: emailSchema });
