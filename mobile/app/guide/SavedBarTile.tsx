import type { Bar } from '@bramble/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { OpenStatusText } from '../../components/bar/OpenStatusText';
import { SaveButton } from '../../components/bar/SaveButton';
import { PendingMark } from '../../components/PendingMark';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import { useBarSummary } from '../../lib/hooks/useBarSummary';
import { joinDetails } from '../../lib/i18n';
import { radii, spacing } from '../../lib/theme';

interface SavedBarTileProps {
  bar: Bar;
  onPress: (barId: string) => void;
}

export const SavedBarTile = memo(function SavedBarTile({
  bar,
  onPress,
}: SavedBarTileProps): ReactNode {
  const summary = useBarSummary(bar);
  return (
    <View>
      <Touchable
        accessibilityLabel={summary.accessibilityLabel}
        onPress={() => onPress(bar.id)}
        style={styles.tile}
      >
        <View>
          <Photo url={bar.photoUrls[0]} style={styles.photo} />
          {summary.isPending && (
            <View style={styles.pendingMark}>
              <PendingMark />
            </View>
          )}
        </View>
        <AppText variant="subheading" numberOfLines={2} style={styles.name}>
          {bar.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([summary.neighbourhoodName, summary.distanceText])}
        </AppText>
        <OpenStatusText status={summary.openStatus} variant="caption" />
      </Touchable>
      <SaveButton bar={bar} variant="overlay" style={styles.saveButton} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { gap: spacing.xxs },
  photo: { width: '100%', aspectRatio: 9 / 8, borderRadius: radii.card },
  pendingMark: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  name: { marginTop: 6 },
  saveButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
