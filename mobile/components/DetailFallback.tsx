import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailHeader, DetailScreen } from './DetailScreen';
import { LoadFailure } from './LoadFailure';
import { Screen } from './Screen';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { StackHeader } from './StackHeader';
import type { FailedLookup } from '../lib/hooks/useItemLookup';
import { translate } from '../lib/i18n';
import { radii, sizes, spacing, useTheme } from '../lib/theme';

interface DetailFallbackProps {
  lookup: FailedLookup;
  /** The "No longer listed" state of this kind of item. */
  missingState: ReactNode;
}

function DetailSkeleton(): ReactNode {
  const { colors } = useTheme();
  return (
    <DetailHeader
      hero={<View style={[StyleSheet.absoluteFill, { backgroundColor: colors.border }]} />}
    >
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="70%" height={28} />
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock height={sizes.button} radius={radii.full} />
        <SkeletonBlock height={170} radius={radii.card} />
      </Skeleton>
    </DetailHeader>
  );
}

/** Replaces a DetailScreen whose item is loading, unreachable or missing. */
export function DetailFallback({
  lookup: { status, retry },
  missingState,
}: DetailFallbackProps): ReactNode {
  if (status === 'loading') {
    return (
      <DetailScreen title={translate('common.loading')} renderContent={() => <DetailSkeleton />} />
    );
  }
  return (
    <Screen header={<StackHeader />} layout="fill">
      {status === 'missing' ? missingState : <LoadFailure cause={status} onRetry={retry} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
