import { deviceTokenSchema, type DeviceToken } from '@bramble/core';

import { createFirestorePushSender } from '../../functions/src/push/firestorePushSender';
import { listDocuments } from '../support/documents';
import { adminFirestore } from '../support/emulators';
import { createSubscriber } from '../support/pushJobs';
import { createTestUser, type TestUser } from '../support/testUsers';

const MESSAGE = {
  jobId: 'job-1',
  payload: { type: 'newBar', itemId: 'bar-1', itemName: 'Juniper' },
} as const;

const pushSender = createFirestorePushSender(adminFirestore);

let member: TestUser;
let deviceToken: DeviceToken;

// The trigger reads a token before it sends, so the stored token can change in between.
beforeEach(async () => {
  member = await createSubscriber();
  const [storedToken] = await listDocuments('deviceTokens');
  deviceToken = deviceTokenSchema.parse(storedToken);
});

test('sendMessage writes a message for an unchanged token', async () => {
  await pushSender.sendMessage([deviceToken], MESSAGE);

  expect(await listDocuments(`users/${member.userId}/pushMessages`)).toHaveLength(1);
});

test("sendMessage writes nothing after the token's owner has deleted their account", async () => {
  await member.api.deleteAccount();

  await pushSender.sendMessage([deviceToken], MESSAGE);

  expect(await listDocuments(`users/${member.userId}/pushMessages`)).toEqual([]);
});

test('sendMessage writes nothing after another member has registered the token', async () => {
  const newOwner = await createTestUser();
  await newOwner.api.registerDeviceToken({ token: deviceToken.token, platform: 'ios' });

  await pushSender.sendMessage([deviceToken], MESSAGE);

  expect(await listDocuments(`users/${member.userId}/pushMessages`)).toEqual([]);
});
