import { sortBars } from './sortBars';
import type { Bar } from '../schemas/bar';

/** A neighbourhood has no photo of its own, so it shows that of its top-rated bar with one. */
export function getCoverUrlsByNeighbourhoodId(bars: Bar[]): Map<string, string | undefined> {
  const coverUrls = new Map<string, string | undefined>();
  for (const { bar } of sortBars(bars, null)) {
    coverUrls.set(bar.neighbourhoodId, coverUrls.get(bar.neighbourhoodId) ?? bar.photoUrls[0]);
  }
  return coverUrls;
}
