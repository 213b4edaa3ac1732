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

/** Prompts for the permission, or opens the system settings when the app may no longer ask. */
export function enableNotifications(context: AppContext): Promise<void> {
  const isBlocked = context.stores.notifications.getState().permission === 'blocked';
  return isBlocked
    ? context.services.system.openSettings()
    : requestNotificationPermission(context);
}
