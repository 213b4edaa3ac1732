import { documentId, orderBy, where } from 'firebase/firestore';

import { ALL_CALLERS, getAllowedCallers } from './environment';
import { buildQuery, getAccess, NO_ACCESS } from './operations';

test.each([
  ['visible', ALL_CALLERS],
  ['reported', ALL_CALLERS],
  ['hidden', ['owner', 'editor']],
])('a %s review is read-only, for %j', async (status, expectedReaders) => {
  const access = await getAccess('reviews/bar-1_owner', { userId: 'owner', status });

  expect(access).toEqual({ ...NO_ACCESS, get: expectedReaders, list: ['editor'] });
});

test.each([
  [
    'barId and public status',
    ALL_CALLERS,
    [
      where('barId', '==', 'bar-1'),
      where('status', 'in', ['visible', 'reported']),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
    ],
  ],
  ['barId alone', ['editor'], [where('barId', '==', 'bar-1')]],
  ['userId', ['owner', 'editor'], [where('userId', '==', 'owner')]],
  ['reported status', ALL_CALLERS, [where('status', '==', 'reported')]],
  ['hidden status', ['editor'], [where('status', '==', 'hidden')]],
])('a query of reviews by %s is allowed for %j', async (_filter, expectedCallers, constraints) => {
  expect(await getAllowedCallers({}, buildQuery('reviews', constraints))).toEqual(expectedCallers);
});

test('a report is read-only, for editors', async () => {
  const report = { reviewId: 'bar-1_otherMember', userId: 'owner', authorId: 'otherMember' };

  const access = await getAccess('reviewReports/bar-1_otherMember_owner', report);

  expect(access).toEqual({ ...NO_ACCESS, get: ['editor'], list: ['editor'] });
});
