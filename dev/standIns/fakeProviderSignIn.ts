import { GoogleAuthProvider } from 'firebase/auth';

import type { ProviderSignIn } from '../../mobile/lib/services';

interface GoogleAccount {
  email: string;
  name?: string;
}

const DEFAULT_ACCOUNT: GoogleAccount = { email: 'google-member@example.com', name: 'Sam Rivers' };

/** The Auth emulator accepts unsigned JSON claims as a Google ID token. */
export function createFakeProviderSignIn({
  email,
  name,
}: GoogleAccount = DEFAULT_ACCOUNT): ProviderSignIn {
  const idToken = JSON.stringify({ sub: email, email, email_verified: true, name });
  return { requestCredential: () => Promise.resolve(GoogleAuthProvider.credential(idToken)) };
}
