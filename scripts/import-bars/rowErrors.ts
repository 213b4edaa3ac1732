const MAX_PRINTED_VALUE_LENGTH = 100;

export interface RowError {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  /** A column name, or the 1-based position of a column that has no heading. */
  column: string | number;
  value: string;
  message: string;
}

function formatRowError({ line, column, value, message }: RowError): string {
  const printedValue =
    value.length > MAX_PRINTED_VALUE_LENGTH
      ? `${value.slice(0, MAX_PRINTED_VALUE_LENGTH)}…`
      : value;
  return `line ${line}, column ${column}, value ${JSON.stringify(printedValue)}: ${message}`;
}

/** Throws one error that lists every item of errors in line order, unless errors is empty. */
export function assertNoRowErrors(errors: readonly RowError[]): void {
  if (errors.length === 0) {
    return;
  }
  const messages = [...errors].sort((a, b) => a.line - b.line).map(formatRowError);
  const invalidRowCount = new Set(errors.map(({ line }) => line)).size;
  throw new Error(`${messages.join('\n')}\ninvalid rows: ${invalidRowCount}; nothing was written`);
}
