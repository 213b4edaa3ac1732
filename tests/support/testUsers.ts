import type { Profile } from '@bramble/core';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable, type Functions } from 'firebase/functions';

import { createAccount } from './documents';
import { createFirebaseClient } from './emulators';

export const MEMBER_CALLABLES = [
  'createProfile',
  'deleteAccount',
  'registerDeviceToken',
  'unregisterDeviceToken',
  'saveReview',
  'deleteReview',
  'reportReview',
] as const;

export const EDITOR_CALLABLES = [
  'saveBar',
  'saveEvent',
  'saveNeighbourhood',
  'publishBar',
  'publishEvent',
  'publishNeighbourhood',
  'cancelEvent',
  'archive',
  'hideReview',
  'keepReview',
] as const;

const CALLABLES = [...MEMBER_CALLABLES, ...EDITOR_CALLABLES];

type TestApi = Record<(typeof CALLABLES)[number], (payload?: unknown) => Promise<unknown>>;

/** Each method resolves to the response data. The SDK sends a Date as an ISO string. */
function createApi(functions: Functions) {
  const entries = CALLABLES.map((name) => [
    name,
    async (payload?: unknown) => (await httpsCallable(functions, name)(payload)).data,
  ]);
  return Object.fromEntries(entries) as TestApi;
}

/** Returns a signed-out client and its callables. */
export function createGuest() {
  const client = createFirebaseClient();
  return { client, api: createApi(client.functions) };
}

/** Creates an account with a profile, and signs it in on its own client. */
export async function createTestUser(profileOverrides: Partial<Profile> = {}) {
  const account = await createAccount(profileOverrides);
  const { client, api } = createGuest();
  await signInWithEmailAndPassword(client.auth, account.email, account.password);
  return { ...account, client, api };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function createTestEditor() {
  return createTestUser({ role: 'editor', displayName: 'Test Editor' });
}

export async function archiveBar({ id }: { id: string }) {
  const editor = await createTestEditor();
  await editor.api.archive({ collection: 'bars', id });
}
