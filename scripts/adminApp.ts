import { initializeApp, type App } from 'firebase-admin/app';

/**
 * Initialises firebase-admin for an operator command. It uses Application Default Credentials, or
 * the emulators when FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST are set.
 */
export function createAdminApp(): App {
  // The project is never inferred from credentials, so a command cannot change an unintended one.
  const projectId = process.env.GOOGLE_CLOUD_PROJECT || process.env.GCLOUD_PROJECT;
  if (!projectId) {
    throw new Error('GOOGLE_CLOUD_PROJECT is not set; expected the id of a Firebase project');
  }
  return initializeApp({ projectId });
}
