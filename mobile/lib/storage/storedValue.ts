import { z } from 'zod';

import { createSerialRunner } from '../async/serialRunner';
import { logError } from '../logging';
import type { KeyValueStorage } from '../services';

interface StoredValueOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  /** Raise it, with a migration, when schema stops accepting values that a release has stored. */
  formatVersion: number;
  schema: z.ZodType<Value>;
}

export interface StoredValue<Value> {
  /** Resolves to null when the value is absent or unreadable. */
  read: () => Promise<Value | null>;
  /** Null removes the value. Writes never overlap, and the latest one wins. */
  write: (value: Value | null) => Promise<void>;
}

/** A JSON value that is stored with its format version and parsed when it is read. */
export function createStoredValue<Value>({
  storage,
  key,
  formatVersion,
  schema,
}: StoredValueOptions<Value>): StoredValue<Value> {
  const envelopeSchema = z.object({ formatVersion: z.literal(formatVersion), value: schema });
  let latestValue: Value | null = null;

  const writeLatestValue = createSerialRunner(() =>
    latestValue === null
      ? storage.removeItem(key)
      : storage.setItem(key, JSON.stringify({ formatVersion, value: latestValue })),
  );

  return {
    async read() {
      try {
        const json = await storage.getItem(key);
        return json === null ? null : envelopeSchema.parse(JSON.parse(json)).value;
      } catch (error) {
        logError(`The value at storage key "${key}" is unreadable`, error);
        return null;
      }
    },
    write(value) {
      latestValue = value;
      return writeLatestValue();
    },
  };
}
