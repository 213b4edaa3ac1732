import { isOpenAfterMidnight, isOpenAt } from './openStatus';
import { hasTag } from './tags';
import type { Bar } from '../schemas/bar';
import type { LondonTime } from '../time/londonTime';

export interface BarFilters {
  neighbourhoodId: string | null;
  isOpenNow: boolean;
  isOpenAfterMidnight: boolean;
  isSavedOnly: boolean;
  /** A bar needs any one of these. Empty allows every price level. */
  priceLevels: number[];
  /** A bar needs any one of these. Empty allows every bar. */
  tags: string[];
}

export const EMPTY_BAR_FILTERS: BarFilters = {
  neighbourhoodId: null,
  isOpenNow: false,
  isOpenAfterMidnight: false,
  isSavedOnly: false,
  priceLevels: [],
  tags: [],
};

export interface BarFilterContext {
  filters: BarFilters;
  savedBarIds: ReadonlySet<string>;
  londonTime: LondonTime;
}

export function matchesFilters(
  bar: Bar,
  { filters, savedBarIds, londonTime }: BarFilterContext,
): boolean {
  return (
    (filters.neighbourhoodId === null || bar.neighbourhoodId === filters.neighbourhoodId) &&
    (!filters.isSavedOnly || savedBarIds.has(bar.id)) &&
    (filters.priceLevels.length === 0 || filters.priceLevels.includes(bar.priceLevel)) &&
    (filters.tags.length === 0 || filters.tags.some((tag) => hasTag(bar, tag))) &&
    (!filters.isOpenAfterMidnight || isOpenAfterMidnight(bar.hours)) &&
    (!filters.isOpenNow || isOpenAt(bar.hours, londonTime))
  );
}
