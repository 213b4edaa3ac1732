import { getDateParts, getLondonTime } from '@bramble/core';

import { formatDate } from '../../lib/i18n/dates';

/** Returns "Fri 15 Jan 2027". The console lists events of every year, so it includes the year. */
export function formatEventDate(instant: Date): string {
  const { date } = getLondonTime(instant);
  return `${formatDate(date, 'short')} ${getDateParts(date).year}`;
}
