import type { PlanStop } from '@bramble/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useServices } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

interface LegRowProps {
  destination: PlanStop;
  isFirst: boolean;
}

/** The way to one stop, with Directions. */
export function LegRow({ destination, isFirst }: LegRowProps): ReactNode {
  const { system } = useServices();
  const { bar, walkingMinutes, isTransportSuggested } = destination;
  const directions = useAsyncAction(() =>
    system.openDirections(bar, isTransportSuggested ? 'transit' : 'walking'),
  );
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {isFirst
            ? translate('plan.leg.start')
            : translate('plan.leg.walk', { minutes: walkingMinutes })}
        </AppText>
        {isTransportSuggested && (
          <AppText variant="captionBold" color="warning">
            {translate('plan.leg.transport')}
          </AppText>
        )}
      </View>
      <TextButton
        label={translate('bar.directions')}
        accessibilityLabel={translate('plan.leg.directions', { name: bar.name })}
        variant="captionBold"
        onPress={directions.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.xs },
});
