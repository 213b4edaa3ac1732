import { serverTimestamp, where } from 'firebase/firestore';

import { buildProfileFields, getAllowedCallers, isAllowed, TIMESTAMP } from './environment';
import { buildQuery, buildUpdate, getAccess, NO_ACCESS } from './operations';

const PATH = 'users/owner/pushMessages/job-1_token-1';
const MESSAGE = { type: 'newBar', itemId: 'bar-1', token: 'token-1', receivedAt: null };

const markReceived = buildUpdate(PATH, { receivedAt: serverTimestamp() });

test('the owner can read a message but not create, replace or delete it', async () => {
  expect(await getAccess(PATH, MESSAGE)).toEqual({ ...NO_ACCESS, get: ['owner'], list: ['owner'] });
});

test('only the owner can query the unreceived messages of a token', async () => {
  const operation = buildQuery('users/owner/pushMessages', [
    where('token', '==', 'token-1'),
    where('receivedAt', '==', null),
  ]);

  expect(await getAllowedCallers({ [PATH]: MESSAGE }, operation)).toEqual(['owner']);
});

test.each([null, TIMESTAMP])(
  'only the owner can change receivedAt from %j to the server time',
  async (receivedAt) => {
    const documents = { [PATH]: { ...MESSAGE, receivedAt } };

    expect(await getAllowedCallers(documents, markReceived)).toEqual(['owner']);
  },
);

test.each([
  ['a client timestamp', { receivedAt: TIMESTAMP }],
  ['a string', { receivedAt: 'now' }],
  ['a change to another field', { receivedAt: serverTimestamp(), itemId: 'bar-2' }],
  ['an extra field', { receivedAt: serverTimestamp(), note: 'extra' }],
])('an update of receivedAt with %s is rejected', async (_description, fields) => {
  expect(await isAllowed('owner', { [PATH]: MESSAGE }, buildUpdate(PATH, fields))).toBe(false);
});

test.each([
  ['deleted', null],
  ['being deleted', buildProfileFields({ deletionStartedAt: TIMESTAMP })],
])('an owner who is %s cannot set receivedAt', async (_description, profile) => {
  const documents = { [PATH]: MESSAGE, 'users/owner': profile };

  expect(await isAllowed('owner', documents, markReceived)).toBe(false);
});
