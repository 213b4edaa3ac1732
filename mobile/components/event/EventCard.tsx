import { isActiveState, type CatalogEvent } from '@bramble/core';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventLabels } from './EventLabels';
import { useEventState, useIsFollowed } from '../../lib/hooks/useEvents';
import { useIsPending } from '../../lib/hooks/useMember';
import { useAppStore } from '../../lib/hooks/useRuntime';
import { joinDetails, joinLabels, translate } from '../../lib/i18n';
import { formatCategory, formatEventSpan, formatEventStart } from '../../lib/i18n/events';
import { getVenueName } from '../../lib/sync/catalog/catalog';
import { radii, spacing } from '../../lib/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Photo } from '../Photo';
import { Touchable } from '../Touchable';

export const EVENT_CARD_GAP = 10;
export const EVENT_THUMBNAIL_SIZE = 76;

interface EventCardProps {
  event: CatalogEvent;
  /** What the list's heading already names, which the card therefore omits. */
  groupedBy: 'date' | 'venue';
}

/** Opens Event Detail when pressed. */
export const EventCard = memo(function EventCard({ event, groupedBy }: EventCardProps): ReactNode {
  const navigation = useNavigation();
  const state = useEventState(event);
  const isPending = useIsPending(`event:${event.id}`);
  const hasFollowMark = useIsFollowed(event.id) && isActiveState(state);
  const venueName = useAppStore('catalog', (catalog) => getVenueName(catalog, event));
  const details =
    groupedBy === 'date' ? [formatEventSpan(event), venueName] : [formatEventStart(event)];

  return (
    <Touchable
      accessibilityLabel={joinLabels([
        event.title,
        formatCategory(event.category),
        ...details,
        state === 'upcoming' ? null : translate(`events.states.${state}`),
        hasFollowMark ? translate('events.follow.following') : null,
        isPending ? translate('common.pending') : null,
      ])}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Card style={styles.card}>
        <Photo url={event.imageUrl} style={styles.thumbnail} />
        <View style={styles.text}>
          <View style={styles.topLine}>
            <EventLabels category={event.category} state={state} isPending={isPending} />
            {hasFollowMark && <Icon icon={BellRing} size="sm" color="accent" />}
          </View>
          <AppText variant="subheading" numberOfLines={2}>
            {event.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(details)}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  thumbnail: {
    width: EVENT_THUMBNAIL_SIZE,
    height: EVENT_THUMBNAIL_SIZE,
    borderRadius: radii.thumbnail,
  },
  text: { flex: 1, gap: spacing.xxs },
  topLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
