import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../lib/theme';

export const RATINGS = [1, 2, 3, 4, 5] as const;

interface StarsProps {
  /** A fractional rating, such as an average, fills part of a star. */
  rating: number;
  size: number;
}

/** A decorative row of five stars. The element around it carries the accessibility label. */
export function Stars({ rating, size }: StarsProps): ReactNode {
  const { colors } = useTheme();

  function renderStar(color: string): ReactNode {
    return <Star size={size} color={color} fill={color} />;
  }

  return (
    <View aria-hidden style={styles.row}>
      {RATINGS.map((starRating) => {
        const fillRatio = rating - starRating + 1;
        return (
          <View key={starRating}>
            {renderStar(fillRatio >= 1 ? colors.rating : colors.border)}
            {fillRatio > 0 && fillRatio < 1 && (
              <View style={[styles.partialFill, { width: size * fillRatio }]}>
                {renderStar(colors.rating)}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs },
  partialFill: { position: 'absolute', overflow: 'hidden' },
});
