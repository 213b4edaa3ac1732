import {
  onSnapshot,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';

import { logError } from '../logging';
import type { Unsubscribe } from '../services';

/** A repeated query starts with a cached snapshot, so only a lasting one means a lost connection. */
export const DISCONNECT_TIMEOUT_MS = 5000;

export interface Observer<Value> {
  /** Receives only values that the server has confirmed. */
  onValue: (value: Value) => void;
  /** The listener has ended, and needs a new subscription. */
  onError: (error: unknown) => void;
  /** The SDK has lost the server and keeps trying by itself. */
  onDisconnect?: () => void;
}

/** Returns null for a missing document, and for a malformed one so that it cannot hide others. */
export function parseDocument<Item>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Item>,
): Item | null {
  if (!snapshot.exists()) {
    return null;
  }
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (!result.success) {
    logError(`Skipped the malformed document "${snapshot.ref.path}"`, result.error);
    return null;
  }
  return result.data;
}

export function parseDocuments<Item>(snapshot: QuerySnapshot, schema: z.ZodType<Item>): Item[] {
  return snapshot.docs
    .map((document) => parseDocument(document, schema))
    .filter((item) => item !== null);
}

/** Offline, the SDK reports an empty cached result as a success; this is false for it. */
export function isServerConfirmed({ fromCache, hasPendingWrites }: SnapshotMetadata): boolean {
  return !fromCache && !hasPendingWrites;
}

export function subscribeToQuery<Item>(
  query: Query,
  schema: z.ZodType<Item>,
  observer: Observer<Item[]>,
): Unsubscribe {
  let disconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleSnapshot(snapshot: QuerySnapshot): void {
    clearTimeout(disconnectTimer);
    if (isServerConfirmed(snapshot.metadata)) {
      observer.onValue(parseDocuments(snapshot, schema));
    } else if (snapshot.metadata.fromCache && observer.onDisconnect) {
      disconnectTimer = setTimeout(observer.onDisconnect, DISCONNECT_TIMEOUT_MS);
    }
  }

  const unsubscribe = onSnapshot(
    query,
    { includeMetadataChanges: true },
    handleSnapshot,
    observer.onError,
  );
  return () => {
    clearTimeout(disconnectTimer);
    unsubscribe();
  };
}
