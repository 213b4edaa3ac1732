import {
  formatLondonTime,
  getNightDate,
  getPlanStartAt,
  type LondonTime,
  type PlanConflict,
  type PlanStop,
} from '@bramble/core';

import type { NightPlan } from '../../lib/hooks/useNightPlan';
import { joinDetails, translate } from '../../lib/i18n';
import { formatAddress } from '../../lib/i18n/bars';
import { formatDate } from '../../lib/i18n/dates';

/** Returns "Tonight" or "Fri 15 Jan". */
export function formatNight(date: string, londonTime: LondonTime): string {
  return date === getNightDate(londonTime) ? translate('plan.tonight') : formatDate(date, 'short');
}

/** Returns "19:00 to 20:00". */
export function formatTimeRange(startAt: Date, endAt: Date): string {
  return translate('plan.stop.times', {
    start: formatLondonTime(startAt),
    end: formatLondonTime(endAt),
  });
}

/** Returns "3 bars · 19:00 to 22:12", or a prompt when the plan has no route. */
export function describePlan({ request, result }: NightPlan): string {
  const stops = result.kind === 'feasible' ? result.stops : [];
  const lastStop = stops.at(-1);
  if (lastStop === undefined) {
    return translate('plan.needsChange');
  }
  return joinDetails([
    translate('map.barCount', { count: stops.length }),
    formatTimeRange(getPlanStartAt(request), lastStop.leaveAt),
  ]);
}

/** Returns a sentence such as "Third Shift opens at 23:00". */
export function describeConflict({ bar: { name }, reason }: PlanConflict): string {
  switch (reason.kind) {
    case 'opensLater':
      return translate('plan.conflict.opensLater', { name, time: reason.opensAt });
    case 'closesTooEarly':
      return translate('plan.conflict.closesTooEarly', { name, time: reason.closesAt });
    case 'closedThatDay':
      return translate('plan.conflict.closedThatDay', { name });
  }
}

function formatSharedLeg({ walkingMinutes, isTransportSuggested }: PlanStop): string {
  return joinDetails([
    translate('plan.leg.walk', { minutes: walkingMinutes }),
    isTransportSuggested ? translate('plan.leg.transport') : null,
  ]);
}

function formatSharedStop({ bar, arriveAt, hasUnlistedHours }: PlanStop): string {
  const lines = [
    `${formatLondonTime(arriveAt)} ${bar.name}`,
    formatAddress(bar),
    bar.signatureDrink && translate('bar.signatureDrink', { name: bar.signatureDrink.name }),
    hasUnlistedHours && translate('bar.status.unlisted'),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Returns the plan as plain text, with a paragraph for each stop and each leg. */
export function formatSharedPlan(date: string, stops: PlanStop[]): string {
  const heading = translate('plan.shareHeading', { date: formatDate(date, 'long') });
  const paragraphs = stops.flatMap((stop, index) =>
    index === 0 ? [formatSharedStop(stop)] : [formatSharedLeg(stop), formatSharedStop(stop)],
  );
  return [heading, ...paragraphs].join('\n\n');
}
