import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../lib/theme';

export function CalendarSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={sizes.chip} radius={radii.full} />
      <SkeletonBlock height={240} radius={radii.card} />
      <SkeletonBlock width="55%" height={22} />
      <SkeletonBlock height={98} radius={radii.card} />
      <SkeletonBlock height={98} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.lg, overflow: 'hidden', paddingHorizontal: spacing.screen },
});
