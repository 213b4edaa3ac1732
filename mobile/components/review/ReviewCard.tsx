import type { Review } from '@bramble/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stars } from './Stars';
import { useAppStore } from '../../lib/hooks/useRuntime';
import { joinLabels, translate } from '../../lib/i18n';
import { formatDate } from '../../lib/i18n/dates';
import { iconSizes, spacing } from '../../lib/theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';

export const REVIEW_AVATAR_SIZE = 40;

interface ReviewCardProps {
  review: Review;
  /** Shown in a row above the author. */
  badges?: ReactNode;
  /** Notes and actions, shown under the text. */
  children?: ReactNode;
}

export function ReviewCard({ review, badges, children }: ReviewCardProps): ReactNode {
  const { authorName, authorAvatarUrl, rating, text, visitDate } = review;
  const today = useAppStore('clock', ({ londonTime }) => londonTime.date);
  const visitText = translate('reviews.visited', { date: formatDate(visitDate, 'short', today) });
  const ratingText = translate('reviews.starCount', { count: rating });
  return (
    <Card style={styles.card}>
      {badges && <View style={styles.badges}>{badges}</View>}
      <View
        accessible
        aria-label={joinLabels([authorName, ratingText, visitText])}
        style={styles.header}
      >
        <Avatar displayName={authorName} avatarUrl={authorAvatarUrl} size={REVIEW_AVATAR_SIZE} />
        <View style={styles.headerText}>
          <AppText variant="bodyBold">{authorName}</AppText>
          <View style={styles.details}>
            <Stars rating={rating} size={iconSizes.xs} />
            <AppText variant="caption" color="textSecondary">
              {visitText}
            </AppText>
          </View>
        </View>
      </View>
      {text !== '' && <AppText>{text}</AppText>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
