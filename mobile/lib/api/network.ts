import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { FirebaseHandles } from '../services';

/** Firestore cannot see a phone's connectivity, and would otherwise back off for up to a minute. */
export async function setNetworkEnabled(
  { firestore }: FirebaseHandles,
  isEnabled: boolean,
): Promise<void> {
  // Enabling starts by closing any open streams: enableNetwork would duplicate them, and reads would
  // be answered from their stale snapshots. The SDK runs both calls in order, before later requests.
  await Promise.all([disableNetwork(firestore), isEnabled ? enableNetwork(firestore) : null]);
}
