import { limit, orderBy, where } from 'firebase/firestore';

import {
  ALL_CALLERS,
  buildProfileFields,
  getAllowedCallers,
  isAllowed,
  TIMESTAMP,
} from './environment';
import { buildGet, buildQuery, getAccess, NO_ACCESS } from './operations';

const IS_PUBLISHED = where('status', '==', 'published');
const IS_AFTER_CURSOR = where('updatedAt', '>', TIMESTAMP);

describe.each(['bars', 'events', 'neighbourhoods'])('%s', (collection) => {
  test.each([
    ['published', ALL_CALLERS],
    ['draft', ['editor']],
    ['archived', ['editor']],
  ])('an item with status %s is read-only, for %j', async (status, expectedReaders) => {
    const access = await getAccess(`${collection}/item-1`, { status });

    expect(access).toEqual({ ...NO_ACCESS, get: expectedReaders, list: ['editor'] });
  });
});

test('a tombstone is read-only, for every caller', async () => {
  const access = await getAccess('tombstones/bars_bar-1', { collection: 'bars', itemId: 'bar-1' });

  expect(access).toEqual({ ...NO_ACCESS, get: ALL_CALLERS, list: ALL_CALLERS });
});

test.each([
  ['bars', 'by status', [IS_PUBLISHED]],
  ['bars', 'after a cursor', [IS_PUBLISHED, IS_AFTER_CURSOR]],
  ['neighbourhoods', 'after a cursor', [IS_PUBLISHED, IS_AFTER_CURSOR]],
  ['events', 'after a cursor', [IS_PUBLISHED, IS_AFTER_CURSOR]],
  ['events', 'by endAt', [IS_PUBLISHED, where('endAt', '>=', TIMESTAMP)]],
  ['tombstones', 'after a cursor', [IS_AFTER_CURSOR]],
  ['tombstones', 'for the newest', [orderBy('updatedAt', 'desc'), limit(1)]],
])('every caller can query %s %s', async (collection, _description, constraints) => {
  expect(await getAllowedCallers({}, buildQuery(collection, constraints))).toEqual(ALL_CALLERS);
});

describe('an event that the owner follows', () => {
  const follow = { 'users/owner/followedEvents/event-1': { eventId: 'event-1' } };

  test.each([
    [{ status: 'cancelled', publishedAt: TIMESTAMP }, ['owner', 'editor']],
    [{ status: 'archived', publishedAt: TIMESTAMP }, ['owner', 'editor']],
    [{ status: 'archived', publishedAt: null }, ['editor']],
    [{ status: 'draft', publishedAt: null }, ['editor']],
    [{ status: 'draft' }, ['editor']],
  ])('with fields %j is readable by %j', async (event, expectedReaders) => {
    const documents = { ...follow, 'events/event-1': event };

    expect(await getAllowedCallers(documents, buildGet('events/event-1'))).toEqual(expectedReaders);
  });

  test('does not let the owner query cancelled events', async () => {
    const operation = buildQuery('events', [where('status', '==', 'cancelled')]);

    expect(await isAllowed('owner', follow, operation)).toBe(false);
  });
});

describe('the editor role', () => {
  test.each([
    ['a revoked editor who still has the claim', 'editor', buildProfileFields({ role: 'member' })],
    ['a deleted editor', 'editor', null],
    [
      'an editor who is being deleted',
      'editor',
      buildProfileFields({ role: 'editor', deletionStartedAt: TIMESTAMP }),
    ],
    ['an editor profile without the claim', 'owner', buildProfileFields({ role: 'editor' })],
  ])('is denied to %s', async (_description, caller, profile) => {
    const documents = { 'bars/bar-1': { status: 'draft' }, [`users/${caller}`]: profile };

    expect(await isAllowed(caller, documents, buildGet('bars/bar-1'))).toBe(false);
  });

  test('is granted when the profile has no deletionStartedAt field', async () => {
    const documents = { 'users/editor': { role: 'editor' } };

    expect(await isAllowed('editor', documents, buildQuery('bars'))).toBe(true);
  });
});
