import { parseArgs } from 'node:util';

import type { Profile } from '@bramble/core';
import { FirebaseAuthError, getAuth, type Auth, type UserRecord } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAdminApp } from './adminApp';

const USAGE = 'usage: npm run grant-editor -- <email> [--revoke]';

async function requireAuthRecord(auth: Auth, email: string): Promise<UserRecord> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
      throw new Error(`no account has email "${email}"; register in the app first`);
    }
    throw error;
  }
}

async function setRole(email: string, role: Profile['role']): Promise<void> {
  const app = createAdminApp();
  const auth = getAuth(app);
  const { uid, customClaims } = await requireAuthRecord(auth, email);
  const profile = await getFirestore(app).collection('users').doc(uid).get();
  if (!profile.exists) {
    throw new Error(`email "${email}" has no profile; sign in to the app first`);
  }

  // The claim is set first, because the app refreshes its ID token when the profile's role changes.
  await auth.setCustomUserClaims(uid, { ...customClaims, role });
  await profile.ref.update({ role });
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean' } },
  });
  const [email] = positionals;
  if (email === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }

  const role = values.revoke ? 'member' : 'editor';
  await setRole(email, role);
  console.log(`${email} now has role "${role}"`);
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
