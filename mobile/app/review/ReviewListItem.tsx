import type { Review } from '@bramble/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ModerationRequest } from './ModerationSheet';
import { ReviewActions } from './ReviewActions';
import { ReviewCard } from '../../components/review/ReviewCard';
import { TextButton } from '../../components/TextButton';
import { useIsOffline } from '../../lib/hooks/useDevice';
import { useUserId } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';
import { showToast } from '../../lib/toast';

const MODERATION_TYPES: ModerationRequest['type'][] = ['report', 'block'];

interface ReviewListItemProps {
  review: Review;
  onModerate: (request: ModerationRequest) => void;
}

/** Another member's review, with Report and Block. */
export const ReviewListItem = memo(function ReviewListItem({
  review,
  onModerate,
}: ReviewListItemProps): ReactNode {
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const isOffline = useIsOffline();

  function requestModeration(type: ModerationRequest['type']): void {
    if (isGuest) {
      return navigation.navigate('SignIn');
    }
    if (type === 'report' && isOffline) {
      return showToast('error', translate('reviews.report.offline'));
    }
    onModerate({ type, review });
  }

  return (
    <View style={reviewListStyles.item}>
      <ReviewCard review={review}>
        <ReviewActions>
          {MODERATION_TYPES.map((type) => (
            <TextButton
              key={type}
              label={translate(`reviews.${type}.action`)}
              accessibilityLabel={translate(`reviews.${type}.actionLabel`, {
                name: review.authorName,
              })}
              variant="caption"
              color="textSecondary"
              onPress={() => requestModeration(type)}
            />
          ))}
        </ReviewActions>
      </ReviewCard>
    </View>
  );
});

export const reviewListStyles = StyleSheet.create({
  item: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
