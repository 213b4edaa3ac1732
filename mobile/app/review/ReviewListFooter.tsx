import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReviewListStatus } from './useBarReviews';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { REVIEW_AVATAR_SIZE } from '../../components/review/ReviewCard';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { translate } from '../../lib/i18n';
import { radii, spacing } from '../../lib/theme';

interface ReviewListFooterProps {
  status: ReviewListStatus;
  onLoadMore: () => void;
  onRetry: () => void;
}

function ReviewSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton style={styles.skeleton}>
        <View style={styles.author}>
          <SkeletonBlock
            width={REVIEW_AVATAR_SIZE}
            height={REVIEW_AVATAR_SIZE}
            radius={radii.full}
          />
          <View style={styles.authorLines}>
            <SkeletonBlock width="40%" height={14} />
            <SkeletonBlock width="70%" height={10} />
          </View>
        </View>
        <SkeletonBlock height={12} />
        <SkeletonBlock width="60%" height={12} />
      </Skeleton>
    </Card>
  );
}

export function ReviewListFooter({
  status,
  onLoadMore,
  onRetry,
}: ReviewListFooterProps): ReactNode {
  switch (status) {
    case 'complete':
      return null;
    case 'loading':
      return <ReviewSkeleton />;
    case 'idle':
      // Scrolling loads the next page, but a page of blocked authors adds nothing to scroll through.
      return (
        <Button label={translate('reviews.loadMore')} variant="secondary" onPress={onLoadMore} />
      );
    case 'offline':
      return (
        <Banner
          icon={WifiOff}
          iconColor="warning"
          title={translate('reviews.offline.title')}
          message={translate('reviews.offline.message')}
        />
      );
    case 'error':
      return (
        <Banner
          icon={TriangleAlert}
          iconColor="error"
          title={translate('reviews.error.title')}
          message={translate('reviews.error.message')}
          action={{ label: translate('common.retry'), onPress: onRetry }}
        />
      );
  }
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.lg },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  authorLines: { flex: 1, gap: spacing.sm },
});
