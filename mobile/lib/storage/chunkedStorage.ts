import type { KeyValueStorage } from '../services';

/** At most 900 KB as UTF-8. Android cannot read back a value of about 2 MB. */
const MAX_CHUNK_LENGTH = 300_000;
const MANIFEST_PATTERN = /^([ab]):(\d{1,3})$/;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

/** Stored at the value's own key as "{slot}:{chunkCount}". */
interface Manifest {
  slot: string;
  chunkCount: number;
}

function parseManifest(text: string | null): Manifest | null {
  const [, slot, chunkCount] = MANIFEST_PATTERN.exec(text ?? '') ?? [];
  return slot === undefined ? null : { slot, chunkCount: Number(chunkCount) };
}

function getChunkKey(key: string, slot: string, index: number): string {
  return `${key}/${slot}/${index}`;
}

function getChunkKeys(key: string, { slot, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, slot, index));
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let offset = 0;
  while (offset < value.length) {
    const lastUnit = value.charAt(offset + MAX_CHUNK_LENGTH - 1);
    // Half of a surrogate pair has no UTF-8 encoding, so a pair is never split.
    const length = MAX_CHUNK_LENGTH - (HIGH_SURROGATE_PATTERN.test(lastUnit) ? 1 : 0);
    chunks.push(value.slice(offset, offset + length));
    offset += length;
  }
  return chunks;
}

/**
 * Stores each value in chunks. A write fills the unused one of two slots and then switches the
 * manifest to it, so a failed or interrupted write leaves the previous value whole.
 */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  async function readManifest(key: string): Promise<Manifest | null> {
    return parseManifest(await storage.getItem(key));
  }

  async function hasChunk(key: string, slot: string, index: number): Promise<boolean> {
    return (await storage.getItem(getChunkKey(key, slot, index))) !== null;
  }

  /** Removes listedCount chunks without reading them, then any that an interrupted write left. */
  async function clearSlot(key: string, slot: string, listedCount = 0): Promise<void> {
    for (let index = 0; index < listedCount || (await hasChunk(key, slot, index)); index++) {
      await storage.removeItem(getChunkKey(key, slot, index));
    }
  }

  return {
    async getItem(key) {
      const manifest = await readManifest(key);
      if (manifest === null) {
        return null;
      }
      const chunks = await Promise.all(
        getChunkKeys(key, manifest).map((chunkKey) => storage.getItem(chunkKey)),
      );
      return chunks.includes(null) ? null : chunks.join('');
    },

    async setItem(key, value) {
      const previous = (await readManifest(key)) ?? { slot: 'b', chunkCount: 0 };
      const slot = previous.slot === 'a' ? 'b' : 'a';
      const chunks = splitIntoChunks(value);
      try {
        for (const [index, chunk] of chunks.entries()) {
          await storage.setItem(getChunkKey(key, slot, index), chunk);
        }
        await storage.setItem(key, `${slot}:${chunks.length}`);
      } catch (error) {
        // On a full disk, the partial copy would take the space that the action queue needs.
        await clearSlot(key, slot);
        throw error;
      }
      await clearSlot(key, previous.slot, previous.chunkCount);
    },

    async removeItem(key) {
      await storage.removeItem(key);
      await clearSlot(key, 'a');
      await clearSlot(key, 'b');
    },
  };
}
