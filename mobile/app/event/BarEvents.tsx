import { splitEventsByEnd } from '@bramble/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EVENT_CARD_GAP, EventCard } from '../../components/event/EventCard';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { useCatalogItems } from '../../lib/hooks/useCatalog';
import { useClock } from '../../lib/hooks/useDevice';
import { translate } from '../../lib/i18n';

const COLLAPSED_EVENT_COUNT = 3;

interface BarEventsProps {
  barId: string;
}

/** The bar's events that have not ended, soonest first. Renders nothing when there are none. */
export function BarEvents({ barId }: BarEventsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const barEvents = useCatalogItems('events').filter((event) => event.barId === barId);
  const { upcoming } = splitEventsByEnd(barEvents, useClock().now);
  if (upcoming.length === 0) {
    return null;
  }

  const visibleEvents = isExpanded ? upcoming : upcoming.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <View style={styles.section}>
      <SectionHeader title={translate('events.atBar.title')} />
      {visibleEvents.map((event) => (
        <EventCard key={event.id} event={event} groupedBy="venue" />
      ))}
      {visibleEvents.length < upcoming.length && (
        <TextButton
          label={translate('events.atBar.showAll', { count: upcoming.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: EVENT_CARD_GAP },
});
