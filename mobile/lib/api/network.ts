import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { FirebaseHandles } from '../services';

/** Firestore cannot see a phone's connectivity, and would otherwise back off for up to a minute. */
export function setNetworkEnabled(
  { firestore }: FirebaseHandles,
  isEnabled: boolean,
): Promise<void> {
  return isEnabled ? enableNetwork(firestore) : disableNetwork(firestore);
}
