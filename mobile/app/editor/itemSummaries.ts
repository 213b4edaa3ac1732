import {
  compareStrings,
  getCoverUrlsByNeighbourhoodId,
  normaliseText,
  splitEventsByEnd,
  type CatalogCollection,
} from '@bramble/core';

import type { CatalogItems, CatalogLists } from '../../lib/api/catalog';
import { joinDetails, translate } from '../../lib/i18n';
import { formatLondonDate } from '../../lib/i18n/dates';

export type ItemStatus = CatalogItems[CatalogCollection]['status'];

/** What a row shows of a bar, an event or a neighbourhood. */
export interface ItemSummary {
  id: string;
  status: ItemStatus;
  title: string;
  subtitle: string;
  photoUrl: string | null | undefined;
}

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: normaliseText(item.name) }))
    .sort((a, b) => compareStrings(a.sortKey, b.sortKey))
    .map(({ item }) => item);
}

function indexNamesById(items: { id: string; name: string }[]): Map<string | null, string> {
  return new Map(items.map(({ id, name }) => [id, name]));
}

export function summariseBars({ bars, neighbourhoods }: CatalogLists): ItemSummary[] {
  const neighbourhoodNames = indexNamesById(neighbourhoods);
  return sortByName(bars).map(({ id, status, name, neighbourhoodId, photoUrls }) => ({
    id,
    status,
    title: name,
    subtitle: neighbourhoodNames.get(neighbourhoodId) ?? '',
    photoUrl: photoUrls[0],
  }));
}

export function summariseEvents({ events, bars }: CatalogLists): ItemSummary[] {
  const barNames = indexNamesById(bars);
  const { upcoming, past } = splitEventsByEnd(events, new Date());
  return [...upcoming, ...past].map((event) => ({
    id: event.id,
    status: event.status,
    title: event.title,
    subtitle: joinDetails([
      formatLondonDate(event.startAt),
      barNames.get(event.barId) ?? event.venueText,
    ]),
    photoUrl: event.imageUrl,
  }));
}

export function summariseNeighbourhoods({ neighbourhoods, bars }: CatalogLists): ItemSummary[] {
  const coverUrls = getCoverUrlsByNeighbourhoodId(bars);
  return sortByName(neighbourhoods).map(({ id, status, name, barCount }) => ({
    id,
    status,
    title: name,
    subtitle: translate('map.barCount', { count: barCount }),
    photoUrl: coverUrls.get(id),
  }));
}

/** Returns the summaries whose title and subtitle together contain every word of searchText. */
export function searchSummaries(summaries: ItemSummary[], searchText: string): ItemSummary[] {
  const terms = normaliseText(searchText).split(/\s+/);
  return summaries.filter(({ title, subtitle }) => {
    const text = normaliseText(`${title} ${subtitle}`);
    return terms.every((term) => text.includes(term));
  });
}
