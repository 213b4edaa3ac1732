import { randomUUID } from 'node:crypto';

import type { Profile } from '@bramble/core';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { MemoryStorage } from '../../../dev/standIns/memoryStorage';
import type { EmailCredentials } from '../../../mobile/lib/api/auth';
import type { Services } from '../../../mobile/lib/services';
import { fillField, launchApp, launchAsMember, openTab, pressButton } from '../../support/app';
import { getDocument } from '../../support/documents';

export const PROFILE_URL = 'bramble://profile';

/** Auth records outlive a test, so each new account needs its own address. */
export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export function launchOnProfile(profile?: Partial<Profile>) {
  return launchAsMember({ profile, url: PROFILE_URL });
}

export async function launchOnSignIn(phone: Services) {
  await launchApp(phone, { url: PROFILE_URL });
  await pressButton('Sign in');
}

export async function selectOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillCredentials({ email, password }: EmailCredentials) {
  await fillField('Email', email);
  await fillField('Password', password);
}

export async function submitSignIn(credentials: EmailCredentials) {
  await fillCredentials(credentials);
  await pressButton('Sign in');
}

export async function fillRegistration({
  displayName = 'Maya Okafor',
  email = createUniqueEmail(),
  password = 'test-password',
} = {}) {
  await openTab('Register');
  await fillField('Display name', displayName);
  await fillCredentials({ email, password });
}

/** Waits until the server's profile of the member signed in on phone has these fields. */
export function expectServerProfile(phone: Services, expectedFields: Partial<Profile>) {
  return waitFor(async () => {
    const userId = phone.firebase.auth.currentUser?.uid;
    expect(await getDocument(`users/${userId}`)).toMatchObject(expectedFields);
  });
}

/** Returns the storage keys that hold a member's cache, queue, drafts or plan. */
export function getMemberStorageKeys(storage: MemoryStorage) {
  return Object.keys(storage.getEntries()).filter((key) => key.startsWith('members/'));
}
