import { addMinutes } from 'date-fns/addMinutes';

import { findHoursConflict, type HoursConflict } from './hoursConflict';
import { MAX_PLAN_BARS, MIN_PLAN_BARS } from './planRequest';
import { getDistanceKm, getWalkingMinutes } from '../geo/distance';
import type { Bar } from '../schemas/bar';
import { getLondonTime, type LondonTime } from '../time/londonTime';

const MAX_WALKING_MINUTES = 30;
/** Keeps floating-point error from deciding between a route and its reverse. */
const DISTANCE_TOLERANCE_KM = 1e-9;

export interface PlanStop {
  bar: Bar;
  arriveAt: Date;
  leaveAt: Date;
  /** The walk from the previous stop; 0 for the first stop. */
  walkingMinutes: number;
  isTransportSuggested: boolean;
  hasUnlistedHours: boolean;
}

export interface PlanConflict {
  bar: Bar;
  reason: HoursConflict;
}

export type PlanResult =
  | { kind: 'feasible'; stops: PlanStop[] }
  | ({ kind: 'infeasible' } & PlanConflict)
  | { kind: 'tooFewBars' };

interface PlanRouteOptions {
  bars: readonly Bar[];
  /** The arrival at the first bar. */
  startAt: Date;
  stayMinutes: number;
}

interface Route {
  stops: PlanStop[];
  conflicts: PlanConflict[];
  distanceKm: number;
}

interface SearchContext extends PlanRouteOptions {
  /** Keyed by timestamp. Many orders share an arrival time, and Intl is slow on Hermes. */
  londonTimeCache: Map<number, LondonTime>;
}

function getCachedLondonTime(instant: Date, { londonTimeCache }: SearchContext): LondonTime {
  const londonTime = londonTimeCache.get(instant.getTime()) ?? getLondonTime(instant);
  londonTimeCache.set(instant.getTime(), londonTime);
  return londonTime;
}

function appendStop(route: Route, bar: Bar, context: SearchContext): Route {
  const previousStop = route.stops.at(-1);
  const distanceKm = previousStop ? getDistanceKm(previousStop.bar, bar) : 0;
  const walkingMinutes = previousStop ? getWalkingMinutes(distanceKm) : 0;
  const arriveAt = addMinutes(previousStop?.leaveAt ?? context.startAt, walkingMinutes);
  const leaveAt = addMinutes(arriveAt, context.stayMinutes);
  const stop: PlanStop = {
    bar,
    arriveAt,
    leaveAt,
    walkingMinutes,
    isTransportSuggested: walkingMinutes > MAX_WALKING_MINUTES,
    hasUnlistedHours: bar.hours.length === 0,
  };
  const reason = findHoursConflict(
    bar.hours,
    getCachedLondonTime(arriveAt, context),
    getCachedLondonTime(leaveAt, context),
  );
  return {
    stops: [...route.stops, stop],
    conflicts: reason === null ? route.conflicts : [...route.conflicts, { bar, reason }],
    distanceKm: route.distanceKm + distanceKm,
  };
}

function isBetterRoute(candidate: Route, best: Route): boolean {
  if (candidate.conflicts.length !== best.conflicts.length) {
    return candidate.conflicts.length < best.conflicts.length;
  }
  return candidate.distanceKm < best.distanceKm - DISTANCE_TOLERANCE_KM;
}

/** Returns the best completion of route among every order of remainingBars. */
function findBestRoute(route: Route, remainingBars: readonly Bar[], context: SearchContext): Route {
  if (remainingBars.length === 0) {
    return route;
  }
  return remainingBars
    .map((bar) => {
      const otherBars = remainingBars.filter(({ id }) => id !== bar.id);
      return findBestRoute(appendStop(route, bar, context), otherBars, context);
    })
    .reduce((best, candidate) => (isBetterRoute(candidate, best) ? candidate : best));
}

/**
 * Returns the order of the published bars with the least walking in which each is open for the whole
 * stay. When there is none, returns the first conflict of the order with the fewest conflicts.
 */
export function planRoute(options: PlanRouteOptions): PlanResult {
  const { bars } = options;
  if (bars.length > MAX_PLAN_BARS) {
    throw new RangeError(`bars has ${bars.length} items; expected at most ${MAX_PLAN_BARS}`);
  }
  const publishedBars = bars.filter(({ status }) => status === 'published');
  if (publishedBars.length < MIN_PLAN_BARS) {
    return { kind: 'tooFewBars' };
  }
  const { stops, conflicts } = findBestRoute(
    { stops: [], conflicts: [], distanceKm: 0 },
    publishedBars,
    { ...options, londonTimeCache: new Map() },
  );
  const [conflict] = conflicts;
  return conflict ? { kind: 'infeasible', ...conflict } : { kind: 'feasible', stops };
}
