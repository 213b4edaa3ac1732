import {
  getCalendarMonths,
  getDefaultDate,
  getMonthOfDate,
  groupEventsByDay,
  type CalendarQuery,
  type EventCategory,
} from '@bramble/core';
import { useMemo, useState } from 'react';

import { useCatalogItems } from '../../lib/hooks/useCatalog';
import { useClock } from '../../lib/hooks/useDevice';
import { useFollowedEvents } from '../../lib/hooks/useEvents';

export interface CalendarFilters {
  categories: EventCategory[];
  isSavedOnly: boolean;
}

export const EMPTY_CALENDAR_FILTERS: CalendarFilters = { categories: [], isSavedOnly: false };

export interface Calendar {
  query: CalendarQuery;
  /** One yyyy-MM month for each page. */
  months: string[];
  /** The index in months of selectedDate's month. */
  pageIndex: number;
  selectedDate: string;
  selectDate: (date: string) => void;
  selectPage: (pageIndex: number) => void;
}

function useCalendarQuery({ categories, isSavedOnly }: CalendarFilters): CalendarQuery {
  const events = useCatalogItems('events');
  const followedEvents = useFollowedEvents();
  const { now, londonTime } = useClock();
  // Converts every event to London time, so it must depend on the catalog alone.
  const eventsByDate = useMemo(() => groupEventsByDay(events), [events]);
  return useMemo(() => {
    const eventIds = isSavedOnly ? new Set(followedEvents.map(({ id }) => id)) : null;
    return { eventsByDate, categories, eventIds, now, today: londonTime.date };
  }, [eventsByDate, categories, isSavedOnly, followedEvents, now, londonTime.date]);
}

/** The events that match filters, and the selected date, which also decides the visible month. */
export function useCalendar(filters: CalendarFilters): Calendar {
  const query = useCalendarQuery(filters);
  const { eventsByDate, today } = query;
  const months = useMemo(() => getCalendarMonths(eventsByDate, today), [eventsByDate, today]);
  const [requestedDate, setRequestedDate] = useState(today);
  // requestedDate leaves the range when it passes, or when the last month loses its only event.
  const isInRange = requestedDate >= today && months.includes(getMonthOfDate(requestedDate));
  const selectedDate = isInRange ? requestedDate : today;

  function selectPage(pageIndex: number): void {
    const month = months[pageIndex];
    if (month !== undefined) {
      setRequestedDate(getDefaultDate(query, month));
    }
  }

  return {
    query,
    months,
    pageIndex: months.indexOf(getMonthOfDate(selectedDate)),
    selectedDate,
    selectDate: setRequestedDate,
    selectPage,
  };
}
