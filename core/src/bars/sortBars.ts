import { getDistanceKm } from '../geo/distance';
import type { LatLng } from '../geo/london';
import { getAverageRating } from '../reviews/ratings';
import type { Bar } from '../schemas/bar';
import { compareStrings } from '../text/compareStrings';
import { normaliseText } from '../text/normaliseText';

export interface BarResult {
  bar: Bar;
  /** Null when the origin is unknown. */
  distanceKm: number | null;
}

function sortByDistance(bars: readonly Bar[], origin: LatLng): BarResult[] {
  return bars
    .map((bar) => ({ bar, distanceKm: getDistanceKm(origin, bar) }))
    .sort((a, b) => a.distanceKm - b.distanceKm || compareStrings(a.bar.name, b.bar.name));
}

function sortByRating(bars: readonly Bar[]): BarResult[] {
  return bars
    .map((bar) => ({ bar, average: getAverageRating(bar) ?? 0, name: normaliseText(bar.name) }))
    .sort(
      (a, b) =>
        b.average - a.average ||
        b.bar.ratingCount - a.bar.ratingCount ||
        compareStrings(a.name, b.name),
    )
    .map(({ bar }) => ({ bar, distanceKm: null }));
}

/** Sorts nearest first. Without an origin: by average rating, then ratingCount, then name. */
export function sortBars(bars: readonly Bar[], origin: LatLng | null): BarResult[] {
  return origin === null ? sortByRating(bars) : sortByDistance(bars, origin);
}
