import { getLondonTime, splitEventsByEnd, type CatalogEvent } from '@bramble/core';
import { FlashList } from '@shopify/flash-list';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { CatalogBoundary } from '../../components/CatalogBoundary';
import { EmptyState } from '../../components/EmptyState';
import { EVENT_CARD_GAP, EventCard } from '../../components/event/EventCard';
import { EventListSkeleton } from '../../components/event/EventListSkeleton';
import { useCalendarAction } from '../../components/event/useCalendarAction';
import { SectionHeader } from '../../components/SectionHeader';
import { useClock } from '../../lib/hooks/useDevice';
import { useFollowedEvents } from '../../lib/hooks/useEvents';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { translate } from '../../lib/i18n';
import { formatDate } from '../../lib/i18n/dates';
import { useOpenTab } from '../../lib/navigation/useOpenTab';
import { spacing } from '../../lib/theme';

interface EventRow {
  event: CatalogEvent;
  /** Set on the first row of a section. */
  sectionHeader: { title: string; detail: string } | null;
  /** Set on the first row of a date. */
  dateText: string | null;
}

function buildSectionRows(title: string, events: CatalogEvent[], today: string): EventRow[] {
  const detail = translate('events.count', { count: events.length });
  const datedEvents = events.map((event) => ({ event, date: getLondonTime(event.startAt).date }));
  return datedEvents.map(({ event, date }, index) => ({
    event,
    sectionHeader: index === 0 ? { title, detail } : null,
    dateText: date === datedEvents[index - 1]?.date ? null : formatDate(date, 'long', today),
  }));
}

function useEventRows(): { rows: EventRow[]; hasUpcomingEvents: boolean } {
  const events = useFollowedEvents();
  const { now, londonTime } = useClock();
  return useMemo(() => {
    const { upcoming, past } = splitEventsByEnd(events, now);
    const rows = [
      ...buildSectionRows(translate('events.myEvents.upcoming'), upcoming, londonTime.date),
      ...buildSectionRows(translate('events.myEvents.past'), past, londonTime.date),
    ];
    return { rows, hasUpcomingEvents: upcoming.length > 0 };
  }, [events, now, londonTime.date]);
}

function FollowedEventRow({ event, sectionHeader, dateText }: EventRow): ReactNode {
  return (
    <View style={[styles.row, dateText !== null && styles.firstRowOfDate]}>
      {sectionHeader && <SectionHeader {...sectionHeader} />}
      {dateText !== null && (
        <AppText role="heading" variant="captionBold" color="textSecondary">
          {dateText}
        </AppText>
      )}
      <EventCard event={event} groupedBy="date" />
    </View>
  );
}

/** A member's followed events. Fills its parent and supplies its own margins. */
export function MyEvents(): ReactNode {
  const { rows, hasUpcomingEvents } = useEventRows();
  const { isRefreshing, refresh } = useRefresh();
  const calendarAction = useCalendarAction();
  const openTab = useOpenTab();

  if (rows.length === 0) {
    return (
      // Before the first catalog sync, a member with follows also has no rows.
      <CatalogBoundary skeleton={<EventListSkeleton />}>
        <EmptyState
          photoSet="events"
          icon={BellRing}
          title={translate('events.myEvents.empty.title')}
          message={translate('events.myEvents.empty.message')}
          action={calendarAction}
          secondaryAction={{ label: translate('common.openMap'), onPress: () => openTab('Map') }}
        />
      </CatalogBoundary>
    );
  }

  const noUpcomingBanner = (
    <Banner
      icon={CalendarDays}
      title={translate('events.myEvents.noUpcoming.title')}
      message={translate('events.myEvents.noUpcoming.message')}
      action={calendarAction}
      style={styles.banner}
    />
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={({ event }) => event.id}
      renderItem={({ item }) => <FollowedEventRow {...item} />}
      ListHeaderComponent={hasUpcomingEvents ? null : noUpcomingBanner}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={styles.listContent}
    />
  );
}

const styles = StyleSheet.create({
  listContent: { paddingBottom: spacing.md },
  banner: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
  row: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: EVENT_CARD_GAP },
  firstRowOfDate: { paddingTop: 6 },
});
