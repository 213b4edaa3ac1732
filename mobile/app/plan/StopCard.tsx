import type { PlanStop } from '@bramble/core';
import Martini from 'lucide-react-native/icons/martini';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTimeRange } from './planText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import { joinLabels, translate } from '../../lib/i18n';
import { useOpenBar } from '../../lib/navigation/useOpenBar';
import { createThemedStyles, radii, spacing } from '../../lib/theme';

interface StopCardProps {
  stop: PlanStop;
  stopNumber: number;
}

export function StopCard({ stop, stopNumber }: StopCardProps): ReactNode {
  const styles = useStyles();
  const openBar = useOpenBar();
  const { id, name, addressText, photoUrls, signatureDrink } = stop.bar;
  const timeRange = formatTimeRange(stop.arriveAt, stop.leaveAt);
  const hoursWarning = stop.hasUnlistedHours ? translate('bar.status.unlisted') : null;
  const drinkText =
    signatureDrink && translate('bar.signatureDrink', { name: signatureDrink.name });
  const stopLabel = translate('plan.stop.number', { stopNumber });

  return (
    <Touchable
      accessibilityLabel={joinLabels([stopLabel, name, timeRange, hoursWarning, drinkText])}
      onPress={() => openBar(id)}
    >
      <Card>
        <View style={styles.summary}>
          <Photo url={photoUrls[0]} style={styles.photo} />
          <View style={styles.text}>
            <AppText variant="captionBold" color="accent">
              {timeRange}
            </AppText>
            <AppText variant="subheading">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {addressText}
            </AppText>
            {hoursWarning !== null && (
              <AppText variant="captionBold" color="warning">
                {hoursWarning}
              </AppText>
            )}
          </View>
        </View>
        {signatureDrink && (
          <View style={styles.drink}>
            <Icon icon={Martini} color="accent" />
            <View style={styles.text}>
              <AppText variant="captionBold">{drinkText}</AppText>
              <AppText variant="caption" color="textSecondary">
                {signatureDrink.tastingNote}
              </AppText>
            </View>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  photo: { width: '31%', aspectRatio: 1, borderRadius: radii.input },
  text: { flex: 1, gap: spacing.xxs },
  drink: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
