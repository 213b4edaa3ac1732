import type { ReviewFields } from '@bramble/core';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getRatingWord } from './getRatingWord';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { RATINGS } from '../../components/review/Stars';
import { Touchable } from '../../components/Touchable';
import { playLightHaptic } from '../../lib/device/haptics';
import { joinLabels, translate } from '../../lib/i18n';
import { spacing, typography, useTheme } from '../../lib/theme';

/** The value of the field before a star is selected. The schema rejects it. */
export const UNSET_RATING = 0;

const STAR_SIZE = 42;
const OUTLINE_WIDTH = 1.25;

interface RatingCaptionProps {
  rating: number;
  isInvalid: boolean;
}

function RatingCaption({ rating, isInvalid }: RatingCaptionProps): ReactNode {
  if (rating !== UNSET_RATING) {
    return <AppText variant="heading">{getRatingWord(rating)}</AppText>;
  }
  if (isInvalid) {
    return (
      <ErrorText
        message={translate('reviews.form.ratingRequired')}
        variant="body"
        align="center"
        style={styles.prompt}
      />
    );
  }
  return (
    <AppText color="textSecondary" align="center" style={styles.prompt}>
      {translate('reviews.form.ratingPrompt')}
    </AppText>
  );
}

interface RatingFieldProps {
  control: Control<ReviewFields>;
}

export function RatingField({ control }: RatingFieldProps): ReactNode {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'rating' });

  function selectRating(rating: number): void {
    playLightHaptic();
    field.onChange(rating);
  }

  function renderStar(rating: number): ReactNode {
    if (field.value === UNSET_RATING) {
      return <Star size={STAR_SIZE} color={colors.rating} strokeWidth={OUTLINE_WIDTH} />;
    }
    const color = rating <= field.value ? colors.rating : colors.border;
    return <Star size={STAR_SIZE} color={color} fill={color} />;
  }

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={translate('reviews.form.rating')} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === field.value}
            accessibilityLabel={joinLabels([
              translate('reviews.starCount', { count: rating }),
              getRatingWord(rating),
            ])}
            onPress={() => selectRating(rating)}
            style={styles.star}
          >
            {renderStar(rating)}
          </Touchable>
        ))}
      </View>
      <RatingCaption rating={field.value} isInvalid={fieldState.invalid} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: 14 },
  stars: { flexDirection: 'row' },
  star: { padding: 5 },
  // As tall as the word that replaces it, so that the form does not shift.
  prompt: { lineHeight: typography.heading.lineHeight },
});
