import SearchableMap from 'minisearch/SearchableMap';

import type { Bar } from '../schemas/bar';
import { normaliseText } from '../text/normaliseText';

/** Longer than any bar name. Bounds the work done for pasted text. */
export const MAX_QUERY_LENGTH = 100;
/** White space, ASCII punctuation and Unicode's General Punctuation block. */
const TERM_SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2000-\u206f]+/;
/** One edit to a shorter term, a number or a postcode matches too many unrelated names. */
const TYPO_TOLERANT_TERM_PATTERN = /^\D{4,}$/;
/** Words that people add to a name that lacks them. */
const STOP_WORDS = ['and', 'bar', 'the'];

/** Disjoint groups, each in no particular order. */
export interface BarMatches {
  nameMatches: Bar[];
  /** Bars that need a tag to match every term of the query. */
  tagMatches: Bar[];
}

export type BarSearch = (query: string) => BarMatches;

/** MiniSearch's radix tree without its relevance scores, which the order of results ignores. */
type TermIndex = SearchableMap<Bar[]>;

interface BarIndex {
  names: TermIndex;
  tags: TermIndex;
}

type TermMatcher = (index: TermIndex, term: string) => Bar[];

function splitTerms(text: string): string[] {
  return normaliseText(text).split(TERM_SEPARATOR_PATTERN).filter(Boolean);
}

function buildTermIndex(bars: readonly Bar[], getText: (bar: Bar) => string): TermIndex {
  const index: TermIndex = new SearchableMap();
  for (const bar of bars) {
    for (const term of splitTerms(getText(bar))) {
      index.fetch(term, () => []).push(bar);
    }
  }
  return index;
}

/** Returns term with each pair of adjacent characters swapped in turn. */
function getTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

function matchPrefix(index: TermIndex, term: string): Bar[] {
  return [...index.atPrefix(term).values()].flat();
}

function matchPrefixOrTypo(index: TermIndex, term: string): Bar[] {
  if (!TYPO_TOLERANT_TERM_PATTERN.test(term)) {
    return matchPrefix(index, term);
  }
  const fuzzyMatches = [...index.fuzzyGet(term, 1).values()].flatMap(([bars]) => bars);
  // fuzzyGet counts a transposition as two edits.
  const prefixes = [term, ...getTranspositions(term)];
  return fuzzyMatches.concat(prefixes.flatMap((prefix) => matchPrefix(index, prefix)));
}

function intersectSets([firstSet = new Set(), ...otherSets]: Set<Bar>[]): Bar[] {
  return [...firstSet].filter((bar) => otherSets.every((set) => set.has(bar)));
}

function findMatches(index: BarIndex, terms: string[], matchTerm: TermMatcher): BarMatches {
  const nameSets: Set<Bar>[] = [];
  const nameOrTagSets: Set<Bar>[] = [];
  for (const term of terms) {
    const namedBars = matchTerm(index.names, term);
    nameSets.push(new Set(namedBars));
    nameOrTagSets.push(new Set(namedBars.concat(matchTerm(index.tags, term))));
  }

  const matches: BarMatches = { nameMatches: [], tagMatches: [] };
  for (const bar of intersectSets(nameOrTagSets)) {
    const group = nameSets.every((set) => set.has(bar)) ? matches.nameMatches : matches.tagMatches;
    group.push(bar);
  }
  return matches;
}

export function hasMatches({ nameMatches, tagMatches }: BarMatches): boolean {
  return nameMatches.length > 0 || tagMatches.length > 0;
}

/**
 * Returns a search of the names and tags of bars, which builds its index on the first query. Each
 * term matches as a prefix. Only when nothing matches, it ignores stop words and one typo per term.
 */
export function createBarSearch(bars: readonly Bar[]): BarSearch {
  let index: BarIndex | undefined;
  return (query) => {
    index ??= {
      names: buildTermIndex(bars, ({ name }) => name),
      tags: buildTermIndex(bars, ({ tags }) => tags.join(' ')),
    };
    const terms = splitTerms(query.slice(0, MAX_QUERY_LENGTH));
    const matches = findMatches(index, terms, matchPrefix);
    if (hasMatches(matches)) {
      return matches;
    }
    const significantTerms = terms.filter((term) => !STOP_WORDS.includes(term));
    return findMatches(index, significantTerms, matchPrefixOrTypo);
  };
}
