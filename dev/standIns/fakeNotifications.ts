import {
  createFakePermission,
  type FakePermission,
  type FakePermissionOptions,
} from './fakePermission';
import { createListeners } from './listeners';
import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
  Unsubscribe,
} from '../../mobile/lib/services';

export interface FakeNotifications extends NotificationService, FakePermission {
  /** Returns every presentation in order, so a repeated id appears twice. */
  getPresentedNotifications: () => LocalNotification[];
  /** Simulates a tap on a presented or scheduled notification. */
  openNotification: (id: string) => void;
  /** Presents the scheduled notifications whose triggerAt is not later than now. */
  presentDueNotifications: (now: Date) => Promise<void>;
  onPresent: (listener: (notification: LocalNotification) => void) => Unsubscribe;
}

export function createFakeNotifications(options: FakePermissionOptions = {}): FakeNotifications {
  const permission = createFakePermission(options);
  const presented: LocalNotification[] = [];
  const scheduledById = new Map<string, ScheduledNotification>();
  const presentListeners = createListeners<LocalNotification>();
  const tapListeners = createListeners<void>();
  // Kept until a handler of its channel subscribes, like the tap that launches the app.
  let pendingTap: LocalNotification | null = null;

  async function presentNotification(notification: LocalNotification): Promise<void> {
    if ((await permission.getPermission()) === 'granted') {
      presented.push(notification);
      presentListeners.emit(notification);
    }
  }

  return {
    ...permission,
    presentNotification,
    scheduleNotification: (notification) => {
      scheduledById.set(notification.id, notification);
      return Promise.resolve();
    },
    cancelNotification: (id) => {
      scheduledById.delete(id);
      return Promise.resolve();
    },
    getScheduledNotifications: () => Promise.resolve([...scheduledById.values()]),
    onOpen: (channels, handler) => {
      function consumePendingTap(): void {
        if (pendingTap && channels.includes(pendingTap.channel)) {
          const { target } = pendingTap;
          pendingTap = null;
          handler(target);
        }
      }
      consumePendingTap();
      return tapListeners.subscribe(consumePendingTap);
    },
    getPresentedNotifications: () => [...presented],
    openNotification: (id) => {
      const notification = scheduledById.get(id) ?? presented.findLast((item) => item.id === id);
      if (!notification) {
        throw new Error(`No presented or scheduled notification has id "${id}"`);
      }
      pendingTap = notification;
      tapListeners.emit();
    },
    presentDueNotifications: async (now) => {
      for (const notification of scheduledById.values()) {
        if (notification.triggerAt <= now) {
          scheduledById.delete(notification.id);
          await presentNotification(notification);
        }
      }
    },
    onPresent: presentListeners.subscribe,
  };
}
