import type { Profile } from '@bramble/core';

import { listDocuments } from './documents';
import { createTestUser } from './testUsers';
import { waitUntil } from './waitUntil';

/** Creates a member with one registered device. */
export async function createSubscriber(profileOverrides: Partial<Profile> = {}) {
  const member = await createTestUser(profileOverrides);
  const token = `token-${member.userId}`;
  await member.api.registerDeviceToken({ token, platform: 'ios' });
  return { ...member, token };
}

/** The trigger deletes each job after sending its last message. */
export function waitForPushJobs() {
  return waitUntil(async () => {
    expect(await listDocuments('pushJobs')).toEqual([]);
  });
}

/** Returns the member's push messages once every job has finished. */
export async function getDeliveredMessages({ userId }: { userId: string }) {
  await waitForPushJobs();
  return listDocuments(`users/${userId}/pushMessages`);
}
