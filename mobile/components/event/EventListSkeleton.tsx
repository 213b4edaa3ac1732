import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EVENT_THUMBNAIL_SIZE } from './EventCard';
import { spacing } from '../../lib/theme';
import { SkeletonRows } from '../Skeleton';

export function EventListSkeleton(): ReactNode {
  return <SkeletonRows rowCount={5} thumbnailSize={EVENT_THUMBNAIL_SIZE} style={styles.skeleton} />;
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, paddingHorizontal: spacing.screen },
});
