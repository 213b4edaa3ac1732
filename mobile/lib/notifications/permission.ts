import type { AppContext } from '../stores';

export async function refreshNotificationPermission({
  services,
  stores,
}: AppContext): Promise<void> {
  stores.notifications.setState({ permission: await services.notifications.getPermission() });
}

export async function requestNotificationPermission({
  services,
  stores,
}: AppContext): Promise<void> {
  stores.notifications.setState({ permission: await services.notifications.requestPermission() });
}

/** Prompts for the permission, or opens the system settings once the user has refused it. */
export function enableNotifications(context: AppContext): Promise<void> {
  const isUndetermined = context.stores.notifications.getState().permission === 'undetermined';
  return isUndetermined
    ? requestNotificationPermission(context)
    : context.services.system.openSettings();
}
