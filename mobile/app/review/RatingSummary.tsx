import { getAverageRating, type Bar } from '@bramble/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRatingWord } from './getRatingWord';
import { useOwnReview } from './useOwnReview';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { Stars } from '../../components/review/Stars';
import { usePerformIntent } from '../../lib/hooks/usePerformIntent';
import { translate } from '../../lib/i18n';
import { describeRating } from '../../lib/i18n/bars';
import { iconSizes, radii, spacing } from '../../lib/theme';

const AVERAGE_TILE_SIZE = 76;

interface RatingSummaryProps {
  bar: Bar;
}

function EmptyRatingSummary({ bar }: RatingSummaryProps): ReactNode {
  const performIntent = usePerformIntent();
  // A pending or hidden review is not in the totals.
  const hasOwnReview = useOwnReview(bar.id) !== undefined;
  return (
    <Card style={styles.emptyCard}>
      <Stars rating={0} size={iconSizes.xl} />
      <AppText variant="subheading">{translate('bar.noRatings')}</AppText>
      {!hasOwnReview && (
        <>
          <AppText color="textSecondary" align="center">
            {translate('reviews.empty.message')}
          </AppText>
          <Button
            label={translate('reviews.empty.action')}
            variant="secondary"
            onPress={() => performIntent({ type: 'writeReview', barId: bar.id })}
            style={styles.emptyAction}
          />
        </>
      )}
    </Card>
  );
}

export function RatingSummary({ bar }: RatingSummaryProps): ReactNode {
  const average = getAverageRating(bar);
  if (average === null) {
    return <EmptyRatingSummary bar={bar} />;
  }
  return (
    <Card accessible aria-label={describeRating(bar)} style={styles.card}>
      <Gradient variant="tile" style={styles.averageTile}>
        <AppText variant="title" color="onPrimary">
          {average.toFixed(1)}
        </AppText>
      </Gradient>
      <View style={styles.details}>
        <AppText variant="subheading">{getRatingWord(average)}</AppText>
        <Stars rating={average} size={iconSizes.md} />
        <AppText variant="caption" color="textSecondary">
          {translate('reviews.ratingCount', { count: bar.ratingCount })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  averageTile: {
    width: AVERAGE_TILE_SIZE,
    height: AVERAGE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  details: { flex: 1, gap: spacing.xs },
  emptyCard: { alignItems: 'center', gap: spacing.sm, padding: spacing.screen },
  emptyAction: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
