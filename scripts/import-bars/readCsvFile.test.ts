import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readCsvFile } from './readCsvFile';

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'import-bars-'));
});

afterEach(() => rm(directory, { recursive: true }));

async function createFile(content) {
  const filePath = path.join(directory, 'bars.csv');
  await writeFile(filePath, content);
  return filePath;
}

test('removes a byte-order mark', async () => {
  expect(await readCsvFile(await createFile('\ufeffCafé'))).toBe('Café');
});

test.each([
  ['in Latin-1', Buffer.from('Café', 'latin1'), 'is not UTF-8 text'],
  ['over 10 MB', Buffer.alloc(10_000_001), 'has 10000001 bytes; expected at most 10 MB'],
])('rejects a file %s', async (_, content, message) => {
  await expect(readCsvFile(await createFile(content))).rejects.toThrow(message);
});

test('rejects a directory', async () => {
  await expect(readCsvFile(directory)).rejects.toThrow('is not a regular file');
});
