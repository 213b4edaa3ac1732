import { getAverageRating, type RatingTotals } from '@bramble/core';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails, joinLabels, translate } from '../../lib/i18n';
import { describeRating } from '../../lib/i18n/bars';
import { spacing } from '../../lib/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface RatingLineProps {
  totals: RatingTotals;
  /** Shown after the rating. */
  details: (string | null | undefined)[];
  variant: 'body' | 'caption';
  /** False inside a row whose own label includes the rating. */
  isFocusable: boolean;
}

/** One line such as "★ 4.7 (128) · 0.1 mi". */
export function RatingLine({ totals, details, variant, isFocusable }: RatingLineProps): ReactNode {
  const average = getAverageRating(totals);
  const countText = average === null ? translate('bar.noRatings') : `(${totals.ratingCount})`;
  return (
    <View
      accessible={isFocusable}
      aria-label={joinLabels([describeRating(totals), ...details])}
      style={styles.line}
    >
      {average !== null && (
        <View style={styles.average}>
          <Icon icon={Star} size={variant === 'body' ? 'sm' : 'xs'} color="rating" isFilled />
          <AppText variant={`${variant}Bold`}>{average.toFixed(1)}</AppText>
        </View>
      )}
      <AppText variant={variant} color="textSecondary" style={styles.details}>
        {joinDetails([countText, ...details])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  average: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  details: { flexShrink: 1 },
});
