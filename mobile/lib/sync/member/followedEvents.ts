import { DAY_MS, type CatalogEvent } from '@bramble/core';
import { shallow } from 'zustand/vanilla/shallow';

import type { MemberData } from './memberData';
import type { MemberRepository } from './memberRepository';
import { fetchCatalogItem } from '../../api/catalog';
import type { AppContext } from '../../stores';
import type { Catalog } from '../catalog/catalog';

/** A copy that says its event has ended may predate a postponement or a cancellation. */
const REFETCH_PERIOD_AFTER_END_MS = 7 * DAY_MS;

/** Returns whichever the server wrote last. A tie returns copy, so its identity is stable. */
export function getNewerEvent(
  event: CatalogEvent | undefined,
  copy: CatalogEvent | undefined,
): CatalogEvent | undefined {
  if (event === undefined || copy === undefined) {
    return event ?? copy;
  }
  return copy.updatedAt >= event.updatedAt ? copy : event;
}

/** Returns the followed events whose details are on the phone, whatever their status. */
export function getFollowedEvents(
  { followedEvents, eventCopies }: Pick<MemberData, 'followedEvents' | 'eventCopies'>,
  catalogEvents: Catalog['events'],
): CatalogEvent[] {
  const copiesById = new Map(eventCopies.map((copy) => [copy.id, copy]));
  return followedEvents
    .map(({ eventId }) => getNewerEvent(catalogEvents.get(eventId), copiesById.get(eventId)))
    .filter((event) => event !== undefined);
}

/**
 * Brings the member's copies of followed events up to date. With a live catalog, only the events
 * that it lacks are fetched. Otherwise every recent and upcoming event is.
 */
export async function refreshEventCopies(
  { services, stores }: AppContext,
  repository: MemberRepository,
  { isCatalogLive }: { isCatalogLive: boolean },
): Promise<void> {
  const catalogEvents = stores.catalog.getState().events;
  const { data } = stores.member.getState();
  const knownEvents = new Map(
    getFollowedEvents(data, catalogEvents).map((event) => [event.id, event]),
  );

  function isUpToDate(event: CatalogEvent): boolean {
    const agreesWithCatalog = catalogEvents.has(event.id) === (event.status === 'published');
    const isSettled = Date.now() - event.endAt.getTime() > REFETCH_PERIOD_AFTER_END_MS;
    return isSettled || (isCatalogLive && agreesWithCatalog);
  }

  async function loadEvent(eventId: string): Promise<CatalogEvent | undefined> {
    const knownEvent = knownEvents.get(eventId);
    if (knownEvent !== undefined && isUpToDate(knownEvent)) {
      return knownEvent;
    }
    const fetchedEvent = await fetchCatalogItem(services.firebase, 'events', eventId);
    return fetchedEvent === null ? undefined : getNewerEvent(fetchedEvent, knownEvent);
  }

  const events = await Promise.all(data.followedEvents.map(({ eventId }) => loadEvent(eventId)));
  const eventCopies = events.filter((event) => event !== undefined);
  if (!shallow(eventCopies, data.eventCopies)) {
    await repository.updateServerData({ eventCopies });
  }
}
