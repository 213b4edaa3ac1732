import type { Action } from './actions';
import { applyAction } from './applyAction';
import { buildProfile, buildReview, buildReviewInput } from '../../../../tests/support/builders';
import { EMPTY_MEMBER_DATA, type MemberData } from '../member/memberData';

function applyActions(data: Partial<MemberData>, ...actions: Action[]) {
  return actions.reduce(
    (result, action) =>
      applyAction(result, 'member-1', {
        id: 'entry-1',
        action,
        createdAt: new Date(),
        isAttempted: false,
      }),
    { ...EMPTY_MEMBER_DATA, ...data },
  );
}

test('saving a bar twice lists it once', () => {
  const action: Action = { type: 'saveBar', barId: 'bar-1' };

  expect(applyActions({}, action, action).savedBars).toMatchObject([{ barId: 'bar-1' }]);
});

test('a second review of a bar replaces the first', () => {
  const data = applyActions(
    { ownReviews: [buildReview({ rating: 2 })] },
    { type: 'saveReview', review: buildReviewInput({ rating: 5 }) },
  );

  expect(data.ownReviews).toMatchObject([{ rating: 5 }]);
});

test('editing a hidden review keeps it hidden', () => {
  const data = applyActions(
    { ownReviews: [buildReview({ status: 'hidden' })] },
    { type: 'saveReview', review: buildReviewInput() },
  );

  expect(data.ownReviews).toMatchObject([{ status: 'hidden' }]);
});

test('a preference change leaves the other profile fields unchanged', () => {
  const profile = buildProfile({ distanceUnit: 'mi' });

  const data = applyActions(
    { profile },
    { type: 'updatePreference', change: { distanceUnit: 'km' } },
  );

  expect(data.profile).toEqual({ ...profile, distanceUnit: 'km' });
});
