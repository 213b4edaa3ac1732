import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DistanceUnitSetting } from './DistanceUnitSetting';
import { NotificationSettings } from './NotificationSettings';
import { ProfileSummary, SUMMARY_AVATAR_SIZE_PT } from './ProfileSummary';
import { LoadFailureBanner } from '../../components/LoadFailure';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useMemberStatus, useProfile, useUpdatePreference } from '../../lib/hooks/useMember';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { radii, spacing } from '../../lib/theme';
import { UnlistedBarDrafts } from '../review/UnlistedBarDrafts';

/** The state of a member whose profile has not reached this phone yet. */
function UncachedState(): ReactNode {
  const status = useMemberStatus();
  const { isRefreshing, refresh } = useRefresh();
  if ((status === 'offline' || status === 'error') && !isRefreshing) {
    return <LoadFailureBanner cause={status} onRetry={refresh} />;
  }
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.skeletonSummary}>
        <SkeletonBlock
          width={SUMMARY_AVATAR_SIZE_PT}
          height={SUMMARY_AVATAR_SIZE_PT}
          radius={radii.full}
        />
        <SkeletonBlock width="45%" height={18} />
      </View>
      <SkeletonBlock height={66} radius={radii.card} />
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock height={230} radius={radii.card} />
    </Skeleton>
  );
}

export function MemberSettings(): ReactNode {
  const profile = useProfile();
  const updatePreference = useUpdatePreference();
  if (profile === null) {
    return <UncachedState />;
  }
  return (
    <>
      <ProfileSummary profile={profile} />
      <UnlistedBarDrafts />
      <DistanceUnitSetting onChange={(unit) => updatePreference('distanceUnit', unit)} />
      <NotificationSettings preferences={profile} />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  skeletonSummary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
