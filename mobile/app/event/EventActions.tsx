import { isActiveState, type CatalogEvent } from '@bramble/core';
import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useCalendarAction } from '../../components/event/useCalendarAction';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useEventState, useIsFollowed } from '../../lib/hooks/useEvents';
import { useEnqueueAction } from '../../lib/hooks/useMember';
import { usePerformIntent } from '../../lib/hooks/usePerformIntent';
import { translate } from '../../lib/i18n';
import { showToast } from '../../lib/toast';

interface EventActionsProps {
  event: CatalogEvent;
}

function useUnfollowEvent(): (eventId: string) => void {
  const enqueueAction = useEnqueueAction();
  return (eventId) => {
    enqueueAction({ type: 'unfollowEvent', eventId });
    showToast('info', translate('events.follow.removed'));
  };
}

function ActiveEventActions({ event: { id: eventId, ticketUrl } }: EventActionsProps): ReactNode {
  const isFollowed = useIsFollowed(eventId);
  const performIntent = usePerformIntent();
  const unfollowEvent = useUnfollowEvent();
  const { run: openTicketPage } = useAsyncAction(openBrowserAsync);
  return (
    <ButtonRow>
      {isFollowed ? (
        <Button
          label={translate('events.follow.following')}
          icon={Check}
          variant="secondary"
          onPress={() => unfollowEvent(eventId)}
        />
      ) : (
        <Button
          label={translate('events.follow.follow')}
          icon={Bell}
          variant={ticketUrl === null ? 'primary' : 'secondary'}
          onPress={() => performIntent({ type: 'followEvent', eventId })}
        />
      )}
      {ticketUrl !== null && (
        <Button
          label={translate('events.detail.getTickets')}
          icon={Ticket}
          onPress={() => openTicketPage(ticketUrl)}
        />
      )}
    </ButtonRow>
  );
}

function InactiveEventAction({ event }: EventActionsProps): ReactNode {
  const navigation = useNavigation();
  const isFollowed = useIsFollowed(event.id);
  const unfollowEvent = useUnfollowEvent();
  const calendarAction = useCalendarAction();

  function removeEvent(): void {
    unfollowEvent(event.id);
    // Only followers can read a withdrawn event, so this screen would turn into "No longer listed".
    navigation.goBack();
  }

  if (!isFollowed) {
    return <Button {...calendarAction} />;
  }
  return (
    <Button label={translate('events.follow.remove')} variant="secondary" onPress={removeEvent} />
  );
}

/** The footer of Event Detail. */
export function EventActions({ event }: EventActionsProps): ReactNode {
  const isActive = isActiveState(useEventState(event));
  return isActive ? <ActiveEventActions event={event} /> : <InactiveEventAction event={event} />;
}
