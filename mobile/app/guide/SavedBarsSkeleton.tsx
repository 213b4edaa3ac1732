import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../lib/theme';

const TILE_COUNT = 6;

export function SavedBarsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, tileIndex) => (
        <View key={tileIndex} style={styles.tile}>
          <SkeletonBlock height={150} radius={radii.card} />
          <SkeletonBlock width="75%" height={14} />
          <SkeletonBlock width="50%" height={10} />
          <SkeletonBlock width="60%" height={10} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xl,
    paddingHorizontal: spacing.screen,
    overflow: 'hidden',
  },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 10 },
});
