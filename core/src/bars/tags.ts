import type { Bar } from '../schemas/bar';
import { compareStrings } from '../text/compareStrings';

/** Returns every tag of bars, most used first, then alphabetically. */
export function getPopularTags(bars: readonly Bar[]): string[] {
  const countsByTag = new Map<string, number>();
  for (const tag of bars.flatMap((bar) => bar.tags)) {
    countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return Array.from(countsByTag, ([tag, count]) => ({ tag, count }))
    .sort((a, b) => b.count - a.count || compareStrings(a.tag.toLowerCase(), b.tag.toLowerCase()))
    .map(({ tag }) => tag);
}
