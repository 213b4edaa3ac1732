import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock, SkeletonRows } from '../../../components/Skeleton';
import { THUMBNAIL_SIZE } from '../../../components/Thumbnail';
import { radii, sizes, spacing } from '../../../lib/theme';

export function ConsoleSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock height={sizes.searchField} radius={radii.full} />
      <SkeletonRows rowCount={8} thumbnailSize={THUMBNAIL_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.xl, paddingHorizontal: spacing.screen, overflow: 'hidden' },
});
