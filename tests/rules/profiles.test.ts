import { MAX_AVATAR_URL_LENGTH } from '@bramble/core';
import { deleteField } from 'firebase/firestore';

import { buildProfileFields, getAllowedCallers, isAllowed, TIMESTAMP } from './environment';
import { buildGet, buildUpdate, getAccess, NO_ACCESS } from './operations';

const PATH = 'users/owner';

function buildAvatarUrl(length) {
  return 'data:image/jpeg;base64,'.padEnd(length, 'A');
}

function canOwnerUpdate(fields, storedProfile = buildProfileFields()) {
  return isAllowed('owner', { [PATH]: storedProfile }, buildUpdate(PATH, fields));
}

test('a profile allows only get and update, by its owner', async () => {
  const access = await getAccess(PATH, buildProfileFields());

  expect(access).toEqual({ ...NO_ACCESS, get: ['owner'], update: ['owner'] });
});

test('the owner can get the profile before it exists', async () => {
  expect(await getAllowedCallers({ [PATH]: null }, buildGet(PATH))).toEqual(['owner']);
});

test.each([
  ['displayName', '2 characters', 'Al'],
  ['displayName', '40 characters', 'a'.repeat(40)],
  ['displayName', '40 emoji', '🍸'.repeat(40)],
  ['avatarUrl', 'a JPEG data URI of the maximum length', buildAvatarUrl(MAX_AVATAR_URL_LENGTH)],
  ['avatarUrl', 'null', null],
  ['homeNeighbourhoodId', 'an id', 'covent-garden'],
  ['homeNeighbourhoodId', 'null', null],
  ['distanceUnit', 'km', 'km'],
  ['notifyNewBars', 'false', false],
  ['notifyNewEvents', 'false', false],
  ['notifyReminders', 'false', false],
  ['reminderLead', '1h', '1h'],
  ['reminderLead', '1d', '1d'],
])('the owner can set %s to %s', async (field, _description, value) => {
  expect(await canOwnerUpdate({ [field]: value })).toBe(true);
});

test.each([
  ['role', 'editor', 'editor'],
  ['email', 'another address', 'other@example.com'],
  ['createdAt', 'another timestamp', new Date(0)],
  ['deletionStartedAt', 'a timestamp', TIMESTAMP],
  ['unknownField', 'true', true],
  ['displayName', '1 character', 'A'],
  ['displayName', '1 emoji', '🍸'],
  ['displayName', '41 characters', 'a'.repeat(41)],
  ['displayName', 'spaces', '   '],
  ['displayName', 'no-break spaces', '\u00a0\u00a0'],
  ['displayName', 'a number', 42],
  ['displayName', 'deleteField()', deleteField()],
  ['avatarUrl', 'an over-long data URI', buildAvatarUrl(MAX_AVATAR_URL_LENGTH + 1)],
  ['avatarUrl', 'an https URL', 'https://example.com/avatar.jpg'],
  ['avatarUrl', 'a PNG data URI', 'data:image/png;base64,AAAA'],
  ['avatarUrl', 'invalid base64', 'data:image/jpeg;base64,AA A'],
  ['homeNeighbourhoodId', 'a path', 'soho/bars'],
  ['homeNeighbourhoodId', 'a reserved id', '__name__'],
  ['homeNeighbourhoodId', '301 characters', 'a'.repeat(301)],
  ['homeNeighbourhoodId', 'a number', 1],
  ['distanceUnit', 'an unknown unit', 'yd'],
  ['notifyNewBars', 'a string', 'true'],
  ['notifyNewEvents', 'a number', 1],
  ['notifyReminders', 'null', null],
  ['reminderLead', 'an unknown lead', '2h'],
])('the owner cannot set %s to %s', async (field, _description, value) => {
  expect(await canOwnerUpdate({ [field]: value })).toBe(false);
});

test('the owner can update a profile that lacks the optional fields', async () => {
  const { avatarUrl, homeNeighbourhoodId, deletionStartedAt, ...profile } = buildProfileFields();

  expect(await canOwnerUpdate({ distanceUnit: 'km' }, profile)).toBe(true);
});

test.each([{ distanceUnit: 'km' }, { deletionStartedAt: null }])(
  'an owner who is being deleted cannot write %j',
  async (fields) => {
    const profile = buildProfileFields({ deletionStartedAt: TIMESTAMP });

    expect(await canOwnerUpdate(fields, profile)).toBe(false);
  },
);
