import type { CatalogEvent } from '@bramble/core';
import { shallow } from 'zustand/vanilla/shallow';

import type { MemberData } from './memberData';
import type { MemberRepository } from './memberRepository';
import { fetchCatalogItem } from '../../api/catalog';
import type { AppContext } from '../../stores';
import type { Catalog } from '../catalog/catalog';

/** Returns whichever of the catalog's event and the member's copy the server wrote last. */
export function getNewerEvent(
  catalogEvent: CatalogEvent | undefined,
  copy: CatalogEvent | undefined,
): CatalogEvent | undefined {
  if (catalogEvent === undefined || copy === undefined) {
    return catalogEvent ?? copy;
  }
  return copy.updatedAt >= catalogEvent.updatedAt ? copy : catalogEvent;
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
 * that it lacks are fetched. Otherwise every event that has not ended is.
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
    return event.endAt < new Date() || (isCatalogLive && agreesWithCatalog);
  }

  const events = await Promise.all(
    data.followedEvents.map(async ({ eventId }) => {
      const event = knownEvents.get(eventId);
      return event && isUpToDate(event)
        ? event
        : fetchCatalogItem(services.firebase, 'events', eventId);
    }),
  );
  const eventCopies = events.filter((event) => event !== null);
  if (!shallow(eventCopies, data.eventCopies)) {
    await repository.updateServerData({ eventCopies });
  }
}
