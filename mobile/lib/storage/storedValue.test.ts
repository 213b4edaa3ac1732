import { z } from 'zod';

import { createStoredValue } from './storedValue';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { captureWarnings } from '../../../tests/support/warnings';

function createStoredCount(storage = createMemoryStorage()) {
  return createStoredValue({ storage, key: 'count', formatVersion: 1, schema: z.number() });
}

test('read returns the latest of several concurrent writes', async () => {
  const storedCount = createStoredCount();

  await Promise.all([storedCount.write(1), storedCount.write(2)]);

  expect(await storedCount.read()).toBe(2);
});

test('writing null removes the key', async () => {
  const storage = createMemoryStorage();
  const storedCount = createStoredCount(storage);
  await storedCount.write(1);

  await storedCount.write(null);

  expect(storage.getEntries()).toEqual({});
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['another formatVersion', '{"formatVersion":2,"value":1}'],
  ['a value that the schema rejects', '{"formatVersion":1,"value":"one"}'],
])('read returns null for %s', async (_description, json) => {
  captureWarnings();
  const storage = createMemoryStorage();
  await storage.setItem('count', json);

  expect(await createStoredCount(storage).read()).toBeNull();
});
