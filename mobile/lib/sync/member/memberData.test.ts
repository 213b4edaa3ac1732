import { EMPTY_MEMBER_DATA, resolveProfile } from './memberData';
import { buildProfile } from '../../../../tests/support/builders';

test('resolveProfile retains a cached profile that is marked for deletion', () => {
  const profile = buildProfile({ deletionStartedAt: new Date() });

  expect(resolveProfile(null, { ...EMPTY_MEMBER_DATA, profile })).toBe(profile);
});

test('resolveProfile drops an unmarked profile that the server lacks', () => {
  expect(resolveProfile(null, { ...EMPTY_MEMBER_DATA, profile: buildProfile() })).toBeNull();
});
