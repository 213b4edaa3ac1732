import { collectionGroup, getDocsFromServer } from 'firebase/firestore';

import { getAllowedCallers } from './environment';
import { getAccess, NO_ACCESS } from './operations';

test.each([
  'deviceTokens/token-1',
  'pushJobs/job-1',
  'hiddenReviews/bar-1_owner',
  'unknown/document-1',
  'users/owner/unknown/document-1',
])('no caller can read or write %s', async (path) => {
  expect(await getAccess(path, { userId: 'owner' })).toEqual(NO_ACCESS);
});

test.each(['savedBars', 'followedEvents', 'blockedUsers', 'pushMessages'])(
  'no caller can query the %s collection group',
  async (collectionId) => {
    const operation = (firestore) => getDocsFromServer(collectionGroup(firestore, collectionId));

    expect(await getAllowedCallers({}, operation)).toEqual([]);
  },
);
