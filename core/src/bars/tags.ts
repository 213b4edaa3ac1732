// Editors type tags freely, so tags that differ only in case count as one.
import type { Bar } from '../schemas/bar';
import { compareStrings } from '../text/compareStrings';

export function hasTag(bar: Bar, tag: string): boolean {
  return bar.tags.some((barTag) => barTag.toLowerCase() === tag.toLowerCase());
}

/** Returns the first spelling of every tag of bars, most used first, then alphabetically. */
export function getPopularTags(bars: readonly Bar[]): string[] {
  const usageByKey = new Map<string, { key: string; tag: string; count: number }>();
  for (const tag of bars.flatMap((bar) => bar.tags)) {
    const key = tag.toLowerCase();
    const usage = usageByKey.get(key) ?? { key, tag, count: 0 };
    usage.count += 1;
    usageByKey.set(key, usage);
  }
  return [...usageByKey.values()]
    .sort((a, b) => b.count - a.count || compareStrings(a.key, b.key))
    .map(({ tag }) => tag);
}
