import {
  compareStrings,
  getAverageRating,
  type Bar,
  type OpeningHours,
  type OpenStatus,
  type RatingTotals,
} from '@bramble/core';

import { translate } from '.';
import { formatWeekday } from './dates';

export interface OpenStatusDescription {
  label: string;
  detail?: string;
}

/** Returns the two parts of "Open · until 01:00". */
export function describeOpenStatus(status: OpenStatus): OpenStatusDescription {
  switch (status.kind) {
    case 'unlisted':
      return { label: translate('bar.status.unlisted') };
    case 'alwaysOpen':
      return { label: translate('bar.status.open'), detail: translate('bar.status.allDay') };
    case 'open':
      return {
        label: translate('bar.status.open'),
        detail: translate('bar.status.until', { time: status.closesAt }),
      };
    case 'closingSoon':
      return { label: translate('bar.status.closingSoon'), detail: status.closesAt };
    case 'closed':
      return {
        label: translate('bar.status.closed'),
        detail: formatNextOpening(status.opensAt, status.opensOnWeekday),
      };
  }
}

function formatNextOpening(time: string, weekday: number | null): string {
  if (weekday === null) {
    return translate('bar.status.opensToday', { time });
  }
  return translate('bar.status.opensLater', { time, weekday: formatWeekday(weekday, 'short') });
}

export const PRICE_LEVELS = [1, 2, 3, 4];

/** Returns "£" to "££££". */
export function formatPriceLevel(priceLevel: number): string {
  return '£'.repeat(priceLevel);
}

/** Returns "Rated 4.7 from 128 ratings" or "No ratings". */
export function describeRating(totals: RatingTotals): string {
  const average = getAverageRating(totals);
  if (average === null) {
    return translate('bar.noRatings');
  }
  return translate('bar.rating', { average: average.toFixed(1), count: totals.ratingCount });
}

export function formatAddress({ addressText, postcode }: Bar): string {
  return `${addressText}, ${postcode}`;
}

/** Returns one text for each opening period of weekday, or only "Closed". */
export function formatDayHours(hours: OpeningHours[], weekday: number): string[] {
  const periods = hours
    .filter(({ day }) => day === weekday)
    .sort((a, b) => compareStrings(a.open, b.open))
    .map(({ open, close }) =>
      open === '00:00' && close === open ? translate('bar.status.allDay') : `${open}–${close}`,
    );
  return periods.length === 0 ? [translate('bar.status.closed')] : periods;
}
