import type { Bar } from '@bramble/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpenStatusText } from './OpenStatusText';
import { RatingLine } from './RatingLine';
import { SaveButton } from './SaveButton';
import { useBarSummary } from '../../lib/hooks/useBarSummary';
import { joinDetails } from '../../lib/i18n';
import { formatPriceLevel } from '../../lib/i18n/bars';
import { radii, spacing } from '../../lib/theme';
import { AppText } from '../AppText';
import { PendingMark } from '../PendingMark';
import { Photo } from '../Photo';
import { Touchable } from '../Touchable';

export const BAR_THUMBNAIL_SIZE = 92;

interface BarRowProps {
  bar: Bar;
  onPress: (barId: string) => void;
}

export const BarRow = memo(function BarRow({ bar, onPress }: BarRowProps): ReactNode {
  const { neighbourhoodName, distanceText, openStatus, isPending, accessibilityLabel } =
    useBarSummary(bar);
  return (
    <View>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress(bar.id)}
        style={styles.row}
      >
        <View>
          <Photo url={bar.photoUrls[0]} style={styles.thumbnail} />
          {isPending && (
            <View style={styles.pendingMark}>
              <PendingMark />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={1} style={styles.name}>
            {bar.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails([neighbourhoodName, formatPriceLevel(bar.priceLevel), bar.tags[0]])}
          </AppText>
          <RatingLine totals={bar} details={[distanceText]} variant="caption" isFocusable={false} />
          <OpenStatusText status={openStatus} variant="caption" />
        </View>
      </Touchable>
      {/* A sibling of the row, because screen readers cannot reach a button inside another. */}
      <SaveButton bar={bar} style={styles.saveButton} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  thumbnail: {
    width: BAR_THUMBNAIL_SIZE,
    height: BAR_THUMBNAIL_SIZE,
    borderRadius: radii.thumbnail,
  },
  pendingMark: { position: 'absolute', bottom: 6, alignSelf: 'center' },
  text: { flex: 1, gap: 3 },
  name: { marginRight: spacing.xl },
  saveButton: { position: 'absolute', top: -spacing.sm, right: -spacing.md },
});
