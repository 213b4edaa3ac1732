import type { KeyValueStorage } from '../../mobile/lib/services';

export interface MemoryStorage extends KeyValueStorage {
  getEntries: () => Record<string, string>;
}

export function createMemoryStorage(): MemoryStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(valuesByKey.get(key) ?? null),
    setItem: (key, value) => {
      valuesByKey.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      valuesByKey.delete(key);
      return Promise.resolve();
    },
    getEntries: () => Object.fromEntries(valuesByKey),
  };
}
