import type { PushPayload } from '@bramble/core';

import type { PermissionService, Unsubscribe } from './device';

/** The screen that a tap on a notification opens. */
export type NotificationTarget =
  | { screen: 'bar'; barId: string }
  | { screen: 'event'; eventId: string }
  | { screen: 'map' }
  | { screen: 'calendar' };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: 'reminders' | 'eventChanges' | 'newContent';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAt: Date;
}

export interface NotificationService extends PermissionService {
  presentNotification: (notification: LocalNotification) => Promise<void>;
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  getScheduledNotifications: () => Promise<ScheduledNotification[]>;
  /** Reports taps on notifications of these channels, including the tap that launched the app. */
  onOpen: (
    channels: LocalNotification['channel'][],
    handler: (target: NotificationTarget) => void,
  ) => Unsubscribe;
}

export interface PushGateway {
  /** Returns the token of this installation. */
  register: () => Promise<string>;
  /** While subscribed, the signed-in member's messages are presented and passed to handler. */
  onReceive: (handler: (payload: PushPayload) => void) => Unsubscribe;
  /** Reports taps on presented messages. */
  onOpen: (handler: (target: NotificationTarget) => void) => Unsubscribe;
  /** Presents the waiting messages once, for the background task. */
  collectMessages: () => Promise<void>;
}
