import { matchesFilters, type BarFilterContext } from './filters';
import { hasMatches, type BarSearch } from './search';
import { sortBars, type BarResult } from './sortBars';
import { isNearLondon } from '../geo/distance';
import type { LatLng } from '../geo/london';
import { findOutcodeOfPrefix, isPostcodeLike, type Outcode } from '../geo/postcodes';
import type { Bar } from '../schemas/bar';

export interface FindBarsOptions extends BarFilterContext {
  bars: readonly Bar[];
  /** The result of createBarSearch(bars). */
  search: BarSearch;
  query: string;
  /** A position that is not near London counts as unknown. */
  userPosition: LatLng | null;
}

export interface FindBarsResult {
  results: BarResult[];
  /** The outcode that query names. Distances are measured from it. */
  outcode: Outcode | null;
  /** True when query resembles a postcode but matches no outcode and no bar. */
  isUnknownPostcode: boolean;
}

function excludeBars(bars: readonly Bar[], excludedBars: Bar[]): Bar[] {
  const excludedIds = new Set(excludedBars.map(({ id }) => id));
  return bars.filter(({ id }) => !excludedIds.has(id));
}

/**
 * Returns the bars that pass the filters: name matches first, then tag matches, each group in the
 * order of sortBars. A recognised postcode excludes no bar; it only replaces the origin.
 */
export function findBars(options: FindBarsOptions): FindBarsResult {
  const { bars, search, userPosition } = options;
  const query = options.query.trim();
  const outcode = findOutcodeOfPrefix(query);
  const nearbyPosition = userPosition !== null && isNearLondon(userPosition) ? userPosition : null;

  function listResults(candidates: readonly Bar[]): BarResult[] {
    const filteredBars = candidates.filter((bar) => matchesFilters(bar, options));
    return sortBars(filteredBars, outcode ?? nearbyPosition);
  }

  if (query === '') {
    return { results: listResults(bars), outcode, isUnknownPostcode: false };
  }

  const matches = search(query);
  const otherBars = outcode === null ? matches.tagMatches : excludeBars(bars, matches.nameMatches);
  return {
    results: [...listResults(matches.nameMatches), ...listResults(otherBars)],
    outcode,
    isUnknownPostcode: outcode === null && !hasMatches(matches) && isPostcodeLike(query),
  };
}
