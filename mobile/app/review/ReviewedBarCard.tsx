import type { Bar } from '@bramble/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Thumbnail } from '../../components/Thumbnail';
import { useNeighbourhood } from '../../lib/hooks/useCatalog';
import { spacing } from '../../lib/theme';

interface ReviewedBarCardProps {
  bar: Bar;
}

export function ReviewedBarCard({ bar }: ReviewedBarCardProps): ReactNode {
  const neighbourhood = useNeighbourhood(bar.neighbourhoodId);
  return (
    <Card style={styles.card}>
      <Thumbnail url={bar.photoUrls[0]} />
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {bar.name}
        </AppText>
        {neighbourhood && (
          <AppText variant="caption" color="textSecondary">
            {neighbourhood.name}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  text: { flex: 1 },
});
