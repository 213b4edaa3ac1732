import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LoadFailure } from './LoadFailure';
import { Screen } from './Screen';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { StackHeader } from './StackHeader';
import type { FailedLookup } from '../lib/hooks/useItemLookup';
import { radii, sizes, spacing } from '../lib/theme';

interface DetailFallbackProps {
  lookup: FailedLookup;
  /** The "No longer listed" state of this kind of item. */
  missingState: ReactNode;
}

/** Stands in for a DetailScreen whose item is loading, unreachable or missing. */
export function DetailFallback({
  lookup: { status, retry },
  missingState,
}: DetailFallbackProps): ReactNode {
  return (
    <Screen header={<StackHeader />} layout="fill">
      {status === 'loading' && (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={200} radius={radii.sheet} />
          <SkeletonBlock width="70%" height={28} />
          <SkeletonBlock width="50%" height={14} />
          <SkeletonBlock height={sizes.button} radius={radii.full} />
          <SkeletonBlock height={170} radius={radii.card} />
        </Skeleton>
      )}
      {status === 'missing' && missingState}
      {(status === 'offline' || status === 'error') && (
        <LoadFailure cause={status} onRetry={retry} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
