import { awaitWithTimeout } from '../async/timeout';
import { logError, runDetached } from '../logging';
import type { PermissionStatus } from '../services';
import type { AppContext } from '../stores';

export const POSITION_TIMEOUT_MS = 10_000;

async function applyPermission(
  { services: { location }, stores }: AppContext,
  permission: PermissionStatus,
): Promise<void> {
  if (permission !== 'granted') {
    stores.location.setState({ permission, position: null });
    return;
  }
  stores.location.setState({ permission, isLocating: true });
  try {
    const lastKnownPosition = await awaitWithTimeout(
      location.getLastKnownPosition(),
      POSITION_TIMEOUT_MS,
    );
    if (lastKnownPosition !== null) {
      stores.location.setState({ position: lastKnownPosition });
    }
    const position = await awaitWithTimeout(location.getCurrentPosition(), POSITION_TIMEOUT_MS);
    stores.location.setState({ position });
  } catch (error) {
    logError('The position request failed', error);
  } finally {
    stores.location.setState({ isLocating: false });
  }
}

/** Rereads the permission and, when it is granted, the position. Never shows a prompt. */
export async function refreshLocation(context: AppContext): Promise<void> {
  await applyPermission(context, await context.services.location.getPermission());
}

/** Resolves when the user has answered the system prompt. The position arrives afterwards. */
export async function requestLocationPermission(context: AppContext): Promise<void> {
  const permission = await context.services.location.requestPermission();
  runDetached('Position update', applyPermission(context, permission));
}

/** Takes the next step towards a position: a new fix, the system prompt or the system settings. */
export function locateUser(context: AppContext): Promise<void> {
  switch (context.stores.location.getState().permission) {
    case 'granted':
      return refreshLocation(context);
    case 'blocked':
      return context.services.system.openSettings();
    default:
      return requestLocationPermission(context);
  }
}
