import { buildProfileFields, isAllowed, TIMESTAMP } from './environment';
import { buildDelete, buildSet, getAccess, NO_ACCESS } from './operations';

const OWNER = ['owner'];

const VALID_FIELDS = {
  savedBars: { userId: 'owner', barId: 'item-1', savedAt: TIMESTAMP },
  followedEvents: {
    userId: 'owner',
    eventId: 'item-1',
    followedAt: TIMESTAMP,
    reminderIds: ['item-1:1d', 'item-1:1h'],
  },
  blockedUsers: { blockedUserId: 'item-1', displayName: 'Gaz', blockedAt: TIMESTAMP },
};

function canOwnerSet(collection, fields, id = 'item-1') {
  return isAllowed('owner', {}, buildSet(`users/owner/${collection}/${id}`, fields));
}

describe.each(Object.entries(VALID_FIELDS))('%s', (collection, fields) => {
  const path = `users/owner/${collection}/item-1`;

  test('only the owner can read and write', async () => {
    expect(await getAccess(path, fields)).toEqual({
      get: OWNER,
      list: OWNER,
      create: OWNER,
      update: OWNER,
      delete: OWNER,
    });
  });

  test.each([
    ['deleted', null],
    ['being deleted', buildProfileFields({ deletionStartedAt: TIMESTAMP })],
  ])('an owner who is %s cannot write', async (_description, profile) => {
    const access = await getAccess(path, fields, { 'users/owner': profile });

    expect(access).toEqual({ ...NO_ACCESS, get: OWNER, list: OWNER });
  });

  test('the owner can delete a document that does not exist', async () => {
    expect(await isAllowed('owner', {}, buildDelete(path))).toBe(true);
  });

  test('an extra field is rejected', async () => {
    expect(await canOwnerSet(collection, { ...fields, note: 'extra' })).toBe(false);
  });

  test.each(Object.keys(fields))('a document without %s is rejected', async (field) => {
    const { [field]: omittedValue, ...remainingFields } = fields;

    expect(await canOwnerSet(collection, remainingFields)).toBe(false);
  });
});

test.each([
  ['savedBars', { savedAt: new Date('2100-01-01T00:00:00Z') }],
  ['followedEvents', { reminderIds: [] }],
  ['followedEvents', { reminderIds: ['item-1:1h'] }],
])('%s accepts %j', async (collection, overrides) => {
  expect(await canOwnerSet(collection, { ...VALID_FIELDS[collection], ...overrides })).toBe(true);
});

test.each([
  ['savedBars', { userId: 'otherMember' }],
  ['savedBars', { barId: 'item-2' }],
  ['savedBars', { savedAt: '2026-01-01' }],
  ['followedEvents', { userId: 'otherMember' }],
  ['followedEvents', { eventId: 'item-2' }],
  ['followedEvents', { followedAt: 0 }],
  ['followedEvents', { reminderIds: 'item-1:1h' }],
  ['followedEvents', { reminderIds: [1] }],
  ['followedEvents', { reminderIds: ['item-2:1h'] }],
  ['followedEvents', { reminderIds: ['item-1:1d', 'item-1:1h', 'item-1:1h'] }],
  ['blockedUsers', { blockedUserId: 'item-2' }],
  ['blockedUsers', { displayName: 'a'.repeat(41) }],
  ['blockedUsers', { displayName: null }],
  ['blockedUsers', { blockedAt: null }],
])('%s rejects %j', async (collection, overrides) => {
  expect(await canOwnerSet(collection, { ...VALID_FIELDS[collection], ...overrides })).toBe(false);
});

test.each([
  ['savedBars', 'barId', {}],
  ['followedEvents', 'eventId', { reminderIds: [] }],
  ['blockedUsers', 'blockedUserId', {}],
])('%s rejects a %s of 301 characters', async (collection, idField, overrides) => {
  const id = 'a'.repeat(301);
  const fields = { ...VALID_FIELDS[collection], ...overrides, [idField]: id };

  expect(await canOwnerSet(collection, fields, id)).toBe(false);
});
