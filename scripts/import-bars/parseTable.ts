import { parse } from 'csv-parse/sync';

import type { Column } from './columns';
import { locateHeader, parseHeader } from './header';
import type { RowError } from './rowErrors';

/** White space and control characters, except line breaks. */
const BLANK_RUN_PATTERN = /(?:(?!\n)[\s\p{Cc}])+/gu;

export interface Row {
  line: number;
  /** Omits empty cells. */
  cells: Partial<Record<Column, string>>;
}

interface Table {
  rows: Row[];
  errors: RowError[];
  ignoredHeadings: string[];
}

interface CsvRecord {
  line: number;
  values: string[];
}

function normaliseCell(value: string): string {
  return value.normalize('NFC').replace(BLANK_RUN_PATTERN, ' ').trim();
}

/** Returns the non-empty records of text, each with the line on which it starts. */
function parseRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  parse(text, {
    delimiter,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record: (values, { lines: lastLine }) => {
      // A quoted value can span several lines.
      const lineBreakCount = values.join('').split('\n').length - 1;
      records.push({ line: lastLine - lineBreakCount, values: values.map(normaliseCell) });
      return null;
    },
  });
  return records.filter(({ values }) => values.some((value) => value !== ''));
}

function buildRow({ line, values }: CsvRecord, columns: (Column | null)[]): Row {
  const cells: Row['cells'] = {};
  for (const [index, column] of columns.entries()) {
    if (column !== null && values[index]) {
      cells[column] = values[index];
    }
  }
  return { line, cells };
}

/**
 * Detects a row that an unquoted delimiter has shifted: it has a value after the last heading, or
 * more cells than the header.
 */
function findOverflowError({ line, values }: CsvRecord, headings: string[]): RowError | null {
  const lastHeadingIndex = headings.findLastIndex((heading) => heading !== '');
  const overflowIndex = values.findIndex(
    (value, index) => index >= headings.length || (index > lastHeadingIndex && value !== ''),
  );
  const value = values[overflowIndex];
  if (value === undefined) {
    return null;
  }
  const message = 'more cells than headings; quote any value that contains the delimiter';
  return { line, column: overflowIndex + 1, value, message };
}

/** Splits CSV text into rows keyed by column. Throws when the header or the quoting is invalid. */
export function parseTable(text: string): Table {
  const lines = text.split(/\r\n|\r|\n/);
  const { lineIndex, delimiter } = locateHeader(lines);
  // A title need not be valid CSV. Emptying its lines preserves the line numbers of the rest.
  const csvText = lines.fill('', 0, lineIndex).join('\n');
  const [header, ...records] = parseRecords(csvText, delimiter);
  const headings = header?.values ?? [];
  const columns = parseHeader(headings, lineIndex + 1);

  const ignoredHeadings = headings.filter((heading, index) => heading !== '' && !columns[index]);
  const table: Table = { rows: [], errors: [], ignoredHeadings };
  for (const record of records) {
    const overflowError = findOverflowError(record, headings);
    if (overflowError === null) {
      table.rows.push(buildRow(record, columns));
    } else {
      table.errors.push(overflowError);
    }
  }
  return table;
}
