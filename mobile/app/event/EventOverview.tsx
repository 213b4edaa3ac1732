import { isActiveState, type CatalogEvent } from '@bramble/core';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReminderRow } from './ReminderRow';
import { VenueRow } from './VenueRow';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EventLabels } from '../../components/event/EventLabels';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useClock } from '../../lib/hooks/useDevice';
import { useEventState, useIsFollowed, useReminderStatus } from '../../lib/hooks/useEvents';
import { useIsPending } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';
import { describeSchedule, formatReminderTimes } from '../../lib/i18n/events';
import { spacing } from '../../lib/theme';

interface EventProps {
  event: CatalogEvent;
}

function EventFacts({ event }: EventProps): ReactNode {
  const { dateText, timeText } = describeSchedule(event, useClock().londonTime.date);
  const isActive = isActiveState(useEventState(event));
  const isFollowed = useIsFollowed(event.id);
  const reminderStatus = useReminderStatus(event);
  const reminders = reminderStatus?.reminders ?? [];
  return (
    <ListGroup>
      <ListRow icon={CalendarDays} title={dateText} subtitle={timeText} />
      <VenueRow event={event} />
      {isActive && event.priceText !== null && <ListRow icon={Ticket} title={event.priceText} />}
      {isActive && isFollowed && reminderStatus && <ReminderRow status={reminderStatus} />}
      {!isFollowed && reminders.length > 0 && (
        <ListRow
          icon={Bell}
          title={translate('events.reminders.offer')}
          subtitle={formatReminderTimes(reminders)}
        />
      )}
    </ListGroup>
  );
}

export function EventOverview({ event }: EventProps): ReactNode {
  const state = useEventState(event);
  const isPending = useIsPending(`event:${event.id}`);
  return (
    <>
      <View style={styles.section}>
        <EventLabels category={event.category} state={state} isPending={isPending} />
        <AppText role="heading" variant="title">
          {event.title}
        </AppText>
      </View>
      {!isActiveState(state) && (
        <Banner
          icon={CalendarX}
          iconColor={state === 'cancelled' ? 'error' : 'textSecondary'}
          title={translate(`events.detail.${state}.title`)}
          message={translate(`events.detail.${state}.message`)}
        />
      )}
      <EventFacts event={event} />
      {event.description !== '' && (
        <View style={styles.section}>
          <SectionHeader title={translate('events.detail.about')} />
          <AppText color="textSecondary">{event.description}</AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
