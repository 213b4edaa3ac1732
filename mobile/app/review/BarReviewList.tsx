import type { Bar } from '@bramble/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModerationSheet, type ModerationRequest } from './ModerationSheet';
import { OwnReview } from './OwnReview';
import { RatingSummary } from './RatingSummary';
import { RejectedDraft } from './RejectedDraft';
import { ReviewListFooter } from './ReviewListFooter';
import { ReviewListItem, reviewListStyles } from './ReviewListItem';
import { useBarReviews } from './useBarReviews';
import { useReviewDraft } from './useOwnReview';
import type { DetailScrollProps } from '../../components/DetailScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useRuntime } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

interface BarReviewListProps {
  bar: Bar;
  /** Everything that Bar Detail shows above the reviews. */
  header: ReactElement;
  scrollProps: DetailScrollProps;
}

function ReviewListHeader({ bar }: Pick<BarReviewListProps, 'bar'>): ReactNode {
  const draft = useReviewDraft(bar.id);
  return (
    <View style={styles.header}>
      <SectionHeader
        title={translate('reviews.title')}
        detail={bar.ratingCount > 1 ? translate('reviews.sortOrder') : undefined}
      />
      <RatingSummary bar={bar} />
      {draft && <RejectedDraft draft={draft} />}
      <OwnReview barId={bar.id} />
    </View>
  );
}

/** The scroll container of Bar Detail: header, then the bar's reviews. */
export function BarReviewList({ bar, header, scrollProps }: BarReviewListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { refreshConnection } = useRuntime();
  const { reviews, status, reloadPages, loadNextPage } = useBarReviews(bar);
  const refresh = useAsyncAction(() => Promise.all([refreshConnection(), reloadPages()]));
  // Held here, because the list recycles an item's state for other reviews.
  const [moderationRequest, setModerationRequest] = useState<ModerationRequest | null>(null);

  return (
    <>
      <FlashList
        {...scrollProps}
        data={reviews}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ReviewListItem review={item} onModerate={setModerationRequest} />
        )}
        ListHeaderComponent={
          <>
            {header}
            <ReviewListHeader bar={bar} />
          </>
        }
        ListFooterComponent={
          <ReviewListFooter
            status={status}
            onLoadMore={loadNextPage}
            onRetry={() => void reloadPages()}
          />
        }
        ListFooterComponentStyle={reviewListStyles.item}
        // Anchoring on a review would scroll the header whenever its height changes.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={status === 'idle' ? loadNextPage : undefined}
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        progressViewOffset={insets.top}
      />
      {moderationRequest && (
        <ModerationSheet request={moderationRequest} onClose={() => setModerationRequest(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.screen },
});
