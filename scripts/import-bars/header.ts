import { findColumn, REQUIRED_COLUMNS, type Column } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;

interface HeaderLocation {
  lineIndex: number;
  delimiter: string;
}

/** Returns the line and the delimiter that give the most required columns. */
export function locateHeader(lines: readonly string[]): HeaderLocation {
  const candidates = lines.slice(0, MAX_HEADER_LINE).flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const columns = line.split(delimiter).map(findColumn);
      const matchCount = REQUIRED_COLUMNS.filter((column) => columns.includes(column)).length;
      return { lineIndex, delimiter, matchCount };
    }),
  );
  const [bestCandidate] = candidates.sort((a, b) => b.matchCount - a.matchCount);
  if (bestCandidate === undefined || bestCandidate.matchCount === 0) {
    throw new Error(
      `no header row in the first ${MAX_HEADER_LINE} lines; ` +
        `expected UTF-8 CSV with the columns ${REQUIRED_COLUMNS.join(', ')}`,
    );
  }
  return bestCandidate;
}

/** Returns the column of each heading, or null for an unrecognised one. */
export function parseHeader(headings: readonly string[], line: number): (Column | null)[] {
  const columns = headings.map(findColumn);
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `line ${line}: the header lacks required columns: ${missingColumns.join(', ')}`,
    );
  }
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) {
    throw new Error(`line ${line}: the header has column ${repeatedColumn} more than once`);
  }
  return columns;
}
