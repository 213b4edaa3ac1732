import type { CatalogEvent } from '@bramble/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EventActions } from './EventActions';
import { EventOverview } from './EventOverview';
import { DetailFallback } from '../../components/DetailFallback';
import { DetailHeader, DetailScreen } from '../../components/DetailScreen';
import { EmptyState } from '../../components/EmptyState';
import { useCalendarAction } from '../../components/event/useCalendarAction';
import { Photo } from '../../components/Photo';
import { ShareButton } from '../../components/ShareButton';
import { useClock } from '../../lib/hooks/useDevice';
import { useEvent } from '../../lib/hooks/useEvents';
import { useItemLookup } from '../../lib/hooks/useItemLookup';
import { useAppStore } from '../../lib/hooks/useRuntime';
import { joinDetails, translate } from '../../lib/i18n';
import { describeSchedule } from '../../lib/i18n/events';
import { buildDeepLink } from '../../lib/navigation/linking';
import type { StackScreenProps } from '../../lib/navigation/routes';
import { getVenueName } from '../../lib/sync/catalog/catalog';

function MissingEvent(): ReactNode {
  const calendarAction = useCalendarAction();
  return (
    <EmptyState
      photoSet="events"
      icon={CalendarX}
      title={translate('events.missing.title')}
      message={translate('events.missing.message')}
      action={calendarAction}
    />
  );
}

function useShareLines(event: CatalogEvent): string[] {
  const { dateText, timeText } = describeSchedule(event, useClock().londonTime.date);
  const venueName = useAppStore('catalog', (catalog) => getVenueName(catalog, event));
  return [
    event.title,
    joinDetails([dateText, timeText, venueName]),
    buildDeepLink('event', event.id),
  ];
}

interface EventDetailProps {
  event: CatalogEvent;
}

function EventDetail({ event }: EventDetailProps): ReactNode {
  const shareLines = useShareLines(event);
  return (
    <DetailScreen
      title={event.title}
      renderActions={(variant) =>
        event.status === 'published' && <ShareButton lines={shareLines} variant={variant} />
      }
      renderContent={(scrollProps) => (
        <ScrollView {...scrollProps}>
          <DetailHeader hero={<Photo url={event.imageUrl} style={StyleSheet.absoluteFill} />}>
            <EventOverview event={event} />
          </DetailHeader>
        </ScrollView>
      )}
      footer={<EventActions event={event} />}
    />
  );
}

export function EventDetailScreen({ route }: StackScreenProps<'EventDetail'>): ReactNode {
  const { eventId } = route.params;
  const lookup = useItemLookup('events', eventId, useEvent(eventId));
  if (lookup.status !== 'found') {
    return <DetailFallback lookup={lookup} missingState={<MissingEvent />} />;
  }
  // A link or a notification can replace eventId while this screen is open.
  return <EventDetail key={eventId} event={lookup.item} />;
}
