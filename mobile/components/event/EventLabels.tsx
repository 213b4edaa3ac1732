import type { EventCategory, EventState } from '@bramble/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../lib/i18n';
import { formatCategory } from '../../lib/i18n/events';
import { spacing, type ColorName } from '../../lib/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { PendingMark } from '../PendingMark';

const STATE_COLORS: Record<Exclude<EventState, 'upcoming'>, ColorName> = {
  inProgress: 'success',
  ended: 'textSecondary',
  cancelled: 'error',
};

interface EventLabelsProps {
  category: EventCategory;
  state: EventState;
  isPending: boolean;
}

/** The line above an event's title: its category, its state and the pending mark. */
export function EventLabels({ category, state, isPending }: EventLabelsProps): ReactNode {
  return (
    <View style={styles.labels}>
      <AppText variant="overline" color={category}>
        {formatCategory(category)}
      </AppText>
      {state !== 'upcoming' && (
        <Badge label={translate(`events.states.${state}`)} color={STATE_COLORS[state]} />
      )}
      {isPending && <PendingMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
