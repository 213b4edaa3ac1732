import { Buffer } from 'node:buffer';

import { createChunkedStorage } from './chunkedStorage';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';

const THREE_MEGABYTE_VALUE = '€'.repeat(1_000_000);

async function createStorageWithValue(value: string) {
  const storage = createMemoryStorage();
  const chunkedStorage = createChunkedStorage(storage);
  await chunkedStorage.setItem('key', value);
  return { storage, chunkedStorage };
}

test('a value of several chunks reads back whole', async () => {
  const { chunkedStorage } = await createStorageWithValue(THREE_MEGABYTE_VALUE);

  expect(await chunkedStorage.getItem('key')).toBe(THREE_MEGABYTE_VALUE);
});

test('each chunk is under 1 MB as UTF-8', async () => {
  const { storage } = await createStorageWithValue(THREE_MEGABYTE_VALUE);

  const byteCounts = Object.values(storage.getEntries()).map((chunk) => Buffer.byteLength(chunk));

  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('no chunk ends inside a surrogate pair', async () => {
  const { storage } = await createStorageWithValue(`a${'🍸'.repeat(200_000)}`);

  const lastUnits = Object.values(storage.getEntries()).map((chunk) => chunk.at(-1));

  expect(lastUnits).not.toContain('\uD83C');
});

test('a write that fails part-way leaves storage as it was', async () => {
  const { storage, chunkedStorage } = await createStorageWithValue('previous');
  const previousEntries = storage.getEntries();
  const { setItem } = storage;
  storage.setItem = jest.fn().mockImplementationOnce(setItem).mockRejectedValue(new Error('full'));

  await expect(chunkedStorage.setItem('key', THREE_MEGABYTE_VALUE)).rejects.toThrow('full');

  expect(storage.getEntries()).toEqual(previousEntries);
});

test('overwriting a value removes its previous chunks', async () => {
  const { storage, chunkedStorage } = await createStorageWithValue(THREE_MEGABYTE_VALUE);

  await chunkedStorage.setItem('key', 'short');

  expect(storage.getEntries()).toEqual({ key: 'b:1', 'key/b/0': 'short' });
});

test('a value with a missing chunk reads as null', async () => {
  const { storage, chunkedStorage } = await createStorageWithValue(THREE_MEGABYTE_VALUE);

  await storage.removeItem('key/a/1');

  expect(await chunkedStorage.getItem('key')).toBeNull();
});

test('removeItem removes the manifest and every chunk', async () => {
  const { storage, chunkedStorage } = await createStorageWithValue(THREE_MEGABYTE_VALUE);

  await chunkedStorage.removeItem('key');

  expect(storage.getEntries()).toEqual({});
});
