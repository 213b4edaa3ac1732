import type { FirebaseOptions } from 'firebase/app';
import { Platform } from 'react-native';
import { z } from 'zod';

export interface AppConfig {
  firebaseOptions: FirebaseOptions;
  contactEmail: string;
  mapboxToken: string | null;
  /** The OAuth client id for the current platform. */
  googleClientId: string | null;
}

const requiredSchema = z.string('is not set').trim().min(1, 'is not set');
const optionalSchema = z
  .string()
  .trim()
  .optional()
  .transform((value) => value || null);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
  EXPO_PUBLIC_CONTACT_EMAIL: requiredSchema.pipe(z.email('is not an email address')),
  EXPO_PUBLIC_MAPBOX_TOKEN: optionalSchema.pipe(
    z.string().startsWith('pk.', 'is not a public token; expected the prefix "pk."').nullable(),
  ),
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: optionalSchema,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: optionalSchema,
});

type Environment = Record<keyof z.input<typeof environmentSchema>, unknown>;

/** Expo inlines only literal `process.env.NAME` expressions, so each variable is written out. */
export function readEnvironment(): Environment {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
    EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  };
}

/** Throws one error that names every missing or invalid variable of environment. */
export function parseConfig(environment: Environment): AppConfig {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const lines = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(['Invalid configuration; see mobile/.env.example:', ...lines].join('\n'));
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    contactEmail: data.EXPO_PUBLIC_CONTACT_EMAIL,
    mapboxToken: data.EXPO_PUBLIC_MAPBOX_TOKEN,
    googleClientId:
      Platform.OS === 'ios'
        ? data.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
        : data.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  };
}
