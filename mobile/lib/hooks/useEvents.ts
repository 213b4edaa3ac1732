import {
  DEFAULT_REMINDER_PREFERENCES,
  getEventState,
  getReminderStatus,
  type CatalogEvent,
  type EventState,
  type ReminderStatus,
} from '@bramble/core';
import { useMemo } from 'react';

import { useClock, useNotificationPermission } from './useDevice';
import { useProfile, useUserId } from './useMember';
import { useAppStore } from './useRuntime';
import { getFollowedEvents, getNewerEvent } from '../sync/member/followedEvents';

/** The catalog's event or, for a follower, the copy that outlasts its end or withdrawal. */
export function useEvent(eventId: string): CatalogEvent | undefined {
  const catalogEvent = useAppStore('catalog', ({ events }) => events.get(eventId));
  const copy = useAppStore('member', ({ data }) =>
    data.eventCopies.find(({ id }) => id === eventId),
  );
  return getNewerEvent(catalogEvent, copy);
}

/** Checked every minute, but re-renders only when the state changes. */
export function useEventState(event: CatalogEvent): EventState {
  return useAppStore('clock', ({ now }) => getEventState(event, now));
}

export function useIsFollowed(eventId: string): boolean {
  return useAppStore('member', ({ data }) =>
    data.followedEvents.some((followedEvent) => followedEvent.eventId === eventId),
  );
}

/** The followed events of every status, in no particular order. */
export function useFollowedEvents(): CatalogEvent[] {
  const followedEvents = useAppStore('member', ({ data }) => data.followedEvents);
  const eventCopies = useAppStore('member', ({ data }) => data.eventCopies);
  const catalogEvents = useAppStore('catalog', ({ events }) => events);
  return useMemo(
    () => getFollowedEvents({ followedEvents, eventCopies }, catalogEvents),
    [followedEvents, eventCopies, catalogEvents],
  );
}

/** A guest gets the status of a new member. Null while a member's profile is loading. */
export function useReminderStatus(event: CatalogEvent): ReminderStatus | null {
  const isMember = useUserId() !== null;
  const profile = useProfile();
  const hasPermission = useNotificationPermission() === 'granted';
  const { now } = useClock();
  const preferences = isMember ? profile : DEFAULT_REMINDER_PREFERENCES;
  return preferences && getReminderStatus({ event, preferences, hasPermission, now });
}
