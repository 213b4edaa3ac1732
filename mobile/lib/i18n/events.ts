import {
  formatLondonTime,
  getDateParts,
  getEventDays,
  getLondonTime,
  type CatalogEvent,
  type EventCategory,
  type PlannedReminder,
  type ReminderStatus,
} from '@bramble/core';

import { joinDetails, translate } from '.';
import { formatDate, formatMonth, formatWeekday } from './dates';

type EventTimes = Pick<CatalogEvent, 'startAt' | 'endAt'>;

export function formatCategory(category: EventCategory): string {
  return translate(`events.categories.${category}`);
}

/** lastDate is undefined for an event that the calendar lists on one day. */
function getDateRange(event: EventTimes): { firstDate: string; lastDate: string | undefined } {
  return {
    firstDate: getLondonTime(event.startAt).date,
    lastDate: getEventDays(event).slice(1).at(-1),
  };
}

/** Returns "15 Jan". */
function formatDayAndMonth(date: string): string {
  const { dayOfMonth, monthIndex } = getDateParts(date);
  return `${dayOfMonth} ${formatMonth(monthIndex, 'short')}`;
}

/** Returns "Thu 20:00". */
function formatWeekdayAndTime(instant: Date): string {
  return `${formatWeekday(getLondonTime(instant).weekday, 'short')} ${formatLondonTime(instant)}`;
}

/** Returns "Fri 15 Jan · 18:30". */
export function formatEventStart({ startAt }: EventTimes): string {
  return joinDetails([formatDate(getLondonTime(startAt).date, 'short'), formatLondonTime(startAt)]);
}

/** Returns "18:30–20:30", or "22 Jan–24 Jan" for an event of several days. */
export function formatEventSpan(event: EventTimes): string {
  const { firstDate, lastDate } = getDateRange(event);
  return lastDate === undefined
    ? `${formatLondonTime(event.startAt)}–${formatLondonTime(event.endAt)}`
    : `${formatDayAndMonth(firstDate)}–${formatDayAndMonth(lastDate)}`;
}

/** Returns the two lines of "Friday 15 January, 20:00 to midnight". */
export function describeSchedule(
  event: EventTimes,
  today: string,
): { dateText: string; timeText: string } {
  const { firstDate, lastDate } = getDateRange(event);
  if (lastDate === undefined) {
    const endTime = formatLondonTime(event.endAt);
    return {
      dateText: formatDate(firstDate, 'long', today),
      timeText: translate('events.schedule.range', {
        start: formatLondonTime(event.startAt),
        end: endTime === '00:00' ? translate('events.schedule.midnight') : endTime,
      }),
    };
  }
  return {
    dateText: translate('events.schedule.range', {
      start: formatDate(firstDate, 'short'),
      end: formatDate(lastDate, 'short', today),
    }),
    timeText: translate('events.schedule.multiDay', {
      start: formatWeekdayAndTime(event.startAt),
      end: formatWeekdayAndTime(event.endAt),
    }),
  };
}

/** Returns "Thu 20:00 and Fri 19:00". */
export function formatReminderTimes(reminders: PlannedReminder[]): string {
  return reminders
    .map(({ triggerAt }) => formatWeekdayAndTime(triggerAt))
    .join(translate('events.reminders.separator'));
}

/** Returns the sentence that tells a new follower when they are reminded, or why they are not. */
export function describeReminderStatus({ kind, reminders }: ReminderStatus): string {
  const leads = reminders
    .map(({ lead }) => translate(`events.reminders.leads.${lead}`))
    .join(translate('events.reminders.separator'));
  return translate(`events.reminders.${kind}.toast`, { leads });
}
