import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';

const MAX_FILE_MEGABYTES = 10;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns the text of a UTF-8 file, without its byte-order mark. */
export async function readCsvFile(filePath: string): Promise<string> {
  const stats = await stat(filePath);
  if (!stats.isFile()) {
    throw new Error(`"${filePath}" is not a regular file`);
  }
  if (stats.size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new Error(
      `"${filePath}" has ${stats.size} bytes; expected at most ${MAX_FILE_MEGABYTES} MB`,
    );
  }

  const bytes = await readFile(filePath);
  if (!isUtf8(bytes)) {
    throw new Error(`"${filePath}" is not UTF-8 text; export the spreadsheet as "CSV UTF-8"`);
  }
  return new TextDecoder().decode(bytes);
}
