import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Returns a random UUID. Hermes has no global crypto, so expo-crypto supplies the bytes. */
export function createId(): string {
  return v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
