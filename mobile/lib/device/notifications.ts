import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { translate } from '../i18n';
import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
  ScheduledNotification,
  Unsubscribe,
} from '../services';
import { buildNotificationContent, parseNotificationRequest } from './notificationContent';
import { toPermissionStatus } from './permissions';

type Channel = LocalNotification['channel'];

const ANDROID_CHANNELS: { id: Channel; importance: Notifications.AndroidImportance }[] = [
  { id: 'reminders', importance: Notifications.AndroidImportance.HIGH },
  { id: 'eventChanges', importance: Notifications.AndroidImportance.HIGH },
  { id: 'newContent', importance: Notifications.AndroidImportance.DEFAULT },
];

/** Idempotent: Android keeps the user's settings for a channel that already exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  await Promise.all(
    ANDROID_CHANNELS.map(({ id, importance }) =>
      Notifications.setNotificationChannelAsync(id, {
        name: translate(`device.channels.${id}`),
        importance,
      }),
    ),
  );
}

async function submitNotification(
  notification: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  // Before Android 13 the permission is granted without a request, so the channels may not exist.
  await createAndroidChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: buildNotificationContent(notification),
    trigger,
  });
}

async function getScheduledNotifications(): Promise<ScheduledNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap((request) => {
    const notification = parseNotificationRequest(request);
    return notification?.triggerAt ? [{ ...notification, triggerAt: notification.triggerAt }] : [];
  });
}

function subscribeToTaps(
  channels: Channel[],
  handler: (target: NotificationTarget) => void,
): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const notification = response && parseNotificationRequest(response.notification.request);
    if (notification && channels.includes(notification.channel)) {
      // Otherwise the next subscription would read the same tap as a cold start.
      Notifications.clearLastNotificationResponse();
      handler(notification.target);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createPhoneNotifications(): NotificationService {
  // Without a handler, notifications are dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android shows its permission prompt only once a channel exists.
      await createAndroidChannels();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    presentNotification: (notification) =>
      submitNotification(notification, { channelId: notification.channel }),
    scheduleNotification: (notification) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.triggerAt,
        channelId: notification.channel,
      }),
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    getScheduledNotifications,
    onOpen: subscribeToTaps,
  };
}
