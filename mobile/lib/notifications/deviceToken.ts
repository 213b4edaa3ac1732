import { Platform } from 'react-native';

import { callFunction } from '../api/callables';
import { awaitWithTimeout } from '../async/timeout';
import { logError } from '../logging';
import type { Services } from '../services';

const UNREGISTER_TIMEOUT_MS = 5000;

export async function registerDevice({ firebase, pushGateway }: Services): Promise<void> {
  const token = await pushGateway.register();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  await callFunction(firebase, 'registerDeviceToken', { token, platform });
}

/**
 * Never rejects, because sign-out must work without a network. A token that stays registered leaks
 * nothing: its messages can be read only by the member who has signed out.
 */
export async function unregisterDevice({ firebase, pushGateway }: Services): Promise<void> {
  try {
    const token = await pushGateway.register();
    await awaitWithTimeout(
      callFunction(firebase, 'unregisterDeviceToken', { token }),
      UNREGISTER_TIMEOUT_MS,
    );
  } catch (error) {
    logError('unregisterDeviceToken failed', error);
  }
}
