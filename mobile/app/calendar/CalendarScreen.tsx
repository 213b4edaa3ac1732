import { getDayEvents } from '@bramble/core';
import { FlashList } from '@shopify/flash-list';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CalendarChips } from './CalendarChips';
import { CalendarHeader } from './CalendarHeader';
import { CalendarSkeleton } from './CalendarSkeleton';
import { EmptyDayCard } from './EmptyDayCard';
import { MonthPager } from './MonthPager';
import { EMPTY_CALENDAR_FILTERS, useCalendar } from './useCalendar';
import { Button } from '../../components/Button';
import { CatalogBoundary } from '../../components/CatalogBoundary';
import { EVENT_CARD_GAP, EventCard } from '../../components/event/EventCard';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { translate } from '../../lib/i18n';
import { formatDate } from '../../lib/i18n/dates';
import { createThemedStyles, sizes, spacing } from '../../lib/theme';

export function CalendarScreen(): ReactNode {
  const styles = useStyles();
  const { isRefreshing, refresh } = useRefresh();
  const [filters, setFilters] = useState(EMPTY_CALENDAR_FILTERS);
  const calendar = useCalendar(filters);
  const { query, selectedDate } = calendar;
  const events = getDayEvents(query, selectedDate);

  const listHeader = (
    <>
      <CalendarChips filters={filters} onChange={setFilters} />
      <MonthPager calendar={calendar} />
      <View style={styles.dayHeader}>
        <SectionHeader
          title={formatDate(selectedDate, 'long', query.today)}
          detail={translate('events.count', { count: events.length })}
        />
      </View>
    </>
  );

  return (
    <Screen header={<CalendarHeader calendar={calendar} />} layout="fill">
      <CatalogBoundary skeleton={<CalendarSkeleton />}>
        <FlashList
          data={events}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <EventCard event={item} groupedBy="date" />
            </View>
          )}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            <EmptyDayCard
              calendar={calendar}
              filters={filters}
              onClearFilters={() => setFilters(EMPTY_CALENDAR_FILTERS)}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={isRefreshing}
          onRefresh={refresh}
          contentContainerStyle={styles.listContent}
        />
        {calendar.pageIndex > 0 && (
          <Button
            label={translate('events.calendar.today')}
            icon={ChevronLeft}
            variant="secondary"
            onPress={() => calendar.selectDate(query.today)}
            style={styles.todayButton}
          />
        )}
      </CatalogBoundary>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  dayHeader: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  row: { paddingHorizontal: spacing.screen, paddingBottom: EVENT_CARD_GAP },
  // Lets the last row scroll clear of todayButton.
  listContent: { paddingBottom: sizes.touchTarget + spacing.xl },
  todayButton: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.md,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.screen,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: floatingShadow,
  },
}));
