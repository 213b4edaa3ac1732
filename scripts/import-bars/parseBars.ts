import { isDeepStrictEqual } from 'node:util';

import { getBarKey } from './barKey';
import { parseRow, type ParsedBar } from './parseRow';
import { parseTable } from './parseTable';
import { assertNoRowErrors, type RowError } from './rowErrors';

export interface ParsedFile {
  bars: ParsedBar[];
  /** The number of rows omitted from bars because they repeat an earlier row. */
  repeatedRowCount: number;
  ignoredHeadings: string[];
}

function hasEqualValues(a: ParsedBar, b: ParsedBar): boolean {
  return a.neighbourhoodName === b.neighbourhoodName && isDeepStrictEqual(a.fields, b.fields);
}

/** Keeps the first bar of each key. A later one with other values is ambiguous, so it is an error. */
function deduplicateBars(bars: ParsedBar[]): { bars: ParsedBar[]; errors: RowError[] } {
  const barsByKey = new Map<string, ParsedBar>();
  const errors: RowError[] = [];
  for (const bar of bars) {
    const key = getBarKey(bar.fields);
    const firstBar = barsByKey.get(key);
    if (firstBar === undefined) {
      barsByKey.set(key, bar);
    } else if (!hasEqualValues(firstBar, bar)) {
      const message = `line ${firstBar.line} has the same name and postcode with other values; keep one row`;
      errors.push({ line: bar.line, column: 'name', value: bar.fields.name, message });
    }
  }
  return { bars: [...barsByKey.values()], errors };
}

/** Returns the distinct bars of CSV text. Throws one error that lists every invalid cell. */
export function parseBars(text: string): ParsedFile {
  const table = parseTable(text);
  const results = table.rows.map(parseRow);
  const distinct = deduplicateBars(results.flatMap(({ bar }) => bar ?? []));
  const cellErrors = results.flatMap(({ errors }) => errors);
  assertNoRowErrors([...table.errors, ...cellErrors, ...distinct.errors]);
  if (table.rows.length === 0) {
    throw new Error('the file has no rows below its header');
  }
  return {
    bars: distinct.bars,
    repeatedRowCount: table.rows.length - distinct.bars.length,
    ignoredHeadings: table.ignoredHeadings,
  };
}
