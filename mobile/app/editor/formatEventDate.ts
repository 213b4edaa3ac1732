import { getLondonTime } from '@bramble/core';

import { formatVisitDate } from '../../components/review/formatVisitDate';

/** Returns the London date of instant as "Fri 15 Jan", with the year unless it is the current one. */
export function formatEventDate(instant: Date): string {
  return formatVisitDate(getLondonTime(instant).date, getLondonTime(new Date()).date);
}
