import MiniSearch, { type Query, type SearchResult } from 'minisearch';

import type { Bar } from '../schemas/bar';
import { normaliseText } from '../text/normaliseText';

/** Longer than any bar name. Bounds the work done for pasted text. */
const MAX_QUERY_LENGTH = 100;
/** White space, ASCII punctuation and Unicode's General Punctuation block. */
const TERM_SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2000-\u206f]+/;
/** One edit to a shorter term, a number or a postcode matches too many unrelated names. */
const TYPO_TOLERANT_TERM_PATTERN = /^\D{4,}$/;
/** Words that people add to a name that lacks them. */
const STOP_WORDS = ['and', 'bar', 'the'];

/** Disjoint groups, each in no particular order. */
export interface BarMatches {
  nameMatchIds: ReadonlySet<string>;
  /** Bars that need a tag to match every term of the query. */
  tagMatchIds: ReadonlySet<string>;
}

export type BarSearch = (query: string) => BarMatches;

function splitTerms(text: string): string[] {
  return normaliseText(text).split(TERM_SEPARATOR_PATTERN).filter(Boolean);
}

function buildIndex(bars: readonly Bar[]): MiniSearch<Bar> {
  const index = new MiniSearch<Bar>({
    fields: ['name', 'tags'],
    tokenize: splitTerms,
    searchOptions: { prefix: true },
  });
  index.addAll(bars);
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

function buildTypoQuery(term: string): Query {
  if (!TYPO_TOLERANT_TERM_PATTERN.test(term)) {
    return term;
  }
  // MiniSearch counts a transposition as two edits, so those are listed separately.
  return {
    combineWith: 'OR',
    queries: [{ queries: [term], fuzzy: 1 }, ...getTranspositions(term)],
  };
}

function getResultIds(results: SearchResult[]): string[] {
  return results.map(({ id }) => String(id));
}

function findMatches(index: MiniSearch<Bar>, queries: Query[]): BarMatches {
  const query: Query = { combineWith: 'AND', queries };
  const nameMatchIds = new Set(getResultIds(index.search(query, { fields: ['name'] })));
  const matchIds = getResultIds(index.search(query));
  return { nameMatchIds, tagMatchIds: new Set(matchIds.filter((id) => !nameMatchIds.has(id))) };
}

export function hasMatches({ nameMatchIds, tagMatchIds }: BarMatches): boolean {
  return nameMatchIds.size > 0 || tagMatchIds.size > 0;
}

/**
 * Returns a search of the names and tags of bars, which builds its index on the first query. Each
 * term matches as a prefix. Only when nothing matches, it ignores stop words and one typo per term.
 */
export function createBarSearch(bars: readonly Bar[]): BarSearch {
  let index: MiniSearch<Bar> | undefined;
  return (query) => {
    index ??= buildIndex(bars);
    const terms = splitTerms(query.slice(0, MAX_QUERY_LENGTH));
    const matches = findMatches(index, terms);
    if (hasMatches(matches)) {
      return matches;
    }
    const significantTerms = terms.filter((term) => !STOP_WORDS.includes(term));
    return findMatches(index, significantTerms.map(buildTypoQuery));
  };
}
