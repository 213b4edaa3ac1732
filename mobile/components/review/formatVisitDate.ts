import { getDateParts } from '@bramble/core';

import { formatDate } from '../../lib/i18n/dates';

/** Returns "Thu 7 Jan", with the year when it is not today's. Both dates are yyyy-MM-dd. */
export function formatVisitDate(visitDate: string, today: string): string {
  const { year } = getDateParts(visitDate);
  const dateText = formatDate(visitDate, 'short');
  return year === getDateParts(today).year ? dateText : `${dateText} ${year}`;
}
