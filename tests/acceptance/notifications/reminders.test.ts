import type { CatalogEvent } from '@bramble/core';
import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { signOut } from 'firebase/auth';

import type { Services } from '../../../mobile/lib/services';
import { runBackgroundSync } from '../../../mobile/lib/sync/backgroundSync';
import { foregroundApp, launchApp, restartApp, waitForCache } from '../../support/app';
import { buildSaveEventRequest } from '../../support/callables';
import { createFollowedEvent } from '../../support/documents';
import { adminFirestore } from '../../support/emulators';
import { createMemberPhone, createTestPhone, signInPhone } from '../../support/testPhone';
import { createTestEditor } from '../../support/testUsers';

const BOTH_REMINDER_IDS = ['event-1:1d', 'event-1:1h'];

async function createFollowerPhone() {
  const { phone, account } = await createMemberPhone();
  const event = await createFollowedEvent(account.userId, {
    id: 'event-1',
    startAt: new Date('2099-01-15T19:00:00Z'),
  });
  return { phone, account, event };
}

async function launchWithReminders() {
  const follower = await createFollowerPhone();
  await launchApp(follower.phone);
  await expectReminderIds(follower.phone, BOTH_REMINDER_IDS);
  return follower;
}

function expectReminderIds({ notifications }: Services, expectedIds: string[]) {
  return waitFor(async () => {
    const scheduled = await notifications.getScheduledNotifications();
    expect(new Set(scheduled.map(({ id }) => id))).toEqual(new Set(expectedIds));
  });
}

function expectMovedReminders({ notifications }: Services) {
  return waitFor(async () => {
    const scheduled = await notifications.getScheduledNotifications();
    expect(scheduled.map(({ triggerAt }) => triggerAt.toISOString())).toEqual([
      '2099-01-14T21:00:00.000Z',
      '2099-01-15T20:00:00.000Z',
    ]);
  });
}

async function postponeEvent(event: CatalogEvent, hourCount: number) {
  const editor = await createTestEditor();
  await editor.api.saveEvent(
    buildSaveEventRequest(event, {
      startAt: addHours(event.startAt, hourCount),
      endAt: addHours(event.endAt, hourCount),
    }),
  );
}

async function cancelEvent({ id }: CatalogEvent) {
  const editor = await createTestEditor();
  await editor.api.cancelEvent({ eventId: id });
}

test('an unfollow on another phone removes the reminders', async () => {
  const { phone, account } = await launchWithReminders();

  await adminFirestore.doc(`users/${account.userId}/followedEvents/event-1`).delete();

  await expectReminderIds(phone, []);
});

test('a cancellation removes the reminders', async () => {
  const { phone, event } = await launchWithReminders();

  await cancelEvent(event);

  await expectReminderIds(phone, []);
});

test('a move from 19:00 to 21:00 and two syncs leave exactly two reminders at the new times', async () => {
  const { phone, event } = await launchWithReminders();

  await postponeEvent(event, 2);
  await expectMovedReminders(phone);
  await restartApp(phone);

  await expectMovedReminders(phone);
});

test('a reminderLead change leaves only the reminder of the new lead', async () => {
  const { phone, account } = await launchWithReminders();

  await adminFirestore.doc(`users/${account.userId}`).update({ reminderLead: '1h' });

  await expectReminderIds(phone, ['event-1:1h']);
});

test('turning notifyReminders off removes the reminders', async () => {
  const { phone, account } = await launchWithReminders();

  await adminFirestore.doc(`users/${account.userId}`).update({ notifyReminders: false });

  await expectReminderIds(phone, []);
});

test('turning notifyReminders on again restores the reminders', async () => {
  const { phone, account } = await launchWithReminders();
  await adminFirestore.doc(`users/${account.userId}`).update({ notifyReminders: false });
  await expectReminderIds(phone, []);

  await adminFirestore.doc(`users/${account.userId}`).update({ notifyReminders: true });

  await expectReminderIds(phone, BOTH_REMINDER_IDS);
});

test('sign-out removes the reminders', async () => {
  const { phone } = await launchWithReminders();

  await signOut(phone.firebase.auth);

  await expectReminderIds(phone, []);
});

test('sign-in on a second phone schedules the same reminders', async () => {
  const { account } = await createFollowerPhone();
  const secondPhone = createTestPhone();
  await launchApp(secondPhone);

  await signInPhone(secondPhone, account);

  await expectReminderIds(secondPhone, BOTH_REMINDER_IDS);
});

test('an offline launch cancels no reminder', async () => {
  const { phone } = await launchWithReminders();
  const cancelNotification = jest.spyOn(phone.notifications, 'cancelNotification');
  phone.connectivity.setConnected(false);

  await restartApp(phone);
  await screen.findByText('Offline');

  expect(cancelNotification).not.toHaveBeenCalled();
  await expectReminderIds(phone, BOTH_REMINDER_IDS);
});

test('granting the permission later schedules the reminders on foreground', async () => {
  const { phone } = await createFollowerPhone();
  phone.notifications.setPermission('blocked');
  await launchApp(phone);
  await waitForCache(phone);
  await expectReminderIds(phone, []);

  phone.notifications.setPermission('granted');
  foregroundApp();

  await expectReminderIds(phone, BOTH_REMINDER_IDS);
});

test('100 followed events schedule the soonest 60 reminders', async () => {
  const { phone, account } = await createMemberPhone();
  const events = await Promise.all(
    Array.from({ length: 100 }, (_, index) =>
      createFollowedEvent(account.userId, { startAt: addHours(new Date(), 48 * (index + 1)) }),
    ),
  );

  await launchApp(phone);

  await expectReminderIds(
    phone,
    events.slice(0, 30).flatMap(({ id }) => [`${id}:1d`, `${id}:1h`]),
  );
});

describe('tapping a reminder opens Event Detail', () => {
  test('in a running app', async () => {
    const { phone, event } = await launchWithReminders();

    phone.notifications.openNotification('event-1:1h');

    expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
  });

  test('from a cold start', async () => {
    const { phone, event } = await launchWithReminders();
    screen.unmount();

    phone.notifications.openNotification('event-1:1h');
    await launchApp(phone);

    expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
  });
});

describe('runBackgroundSync while the app is closed', () => {
  test('removes the reminders of a cancelled event', async () => {
    const { phone, event } = await launchWithReminders();
    screen.unmount();
    await cancelEvent(event);

    await runBackgroundSync(phone);

    await expectReminderIds(phone, []);
  });

  test('removes the reminders of a user whom Auth has dropped', async () => {
    const { phone } = await launchWithReminders();
    screen.unmount();
    await signOut(phone.firebase.auth);

    await runBackgroundSync(phone);

    await expectReminderIds(phone, []);
  });

  test('schedules the reminders of an ended event that is postponed', async () => {
    const { phone, account } = await createMemberPhone();
    const event = await createFollowedEvent(account.userId, {
      id: 'event-1',
      startAt: addHours(new Date(), -24),
    });
    await runBackgroundSync(phone);
    await postponeEvent(event, 96);

    await runBackgroundSync(phone);

    await expectReminderIds(phone, BOTH_REMINDER_IDS);
  });

  test('stores a time change, so that an offline launch keeps the new reminders', async () => {
    const { phone, event } = await launchWithReminders();
    screen.unmount();
    await postponeEvent(event, 2);

    await runBackgroundSync(phone);
    phone.connectivity.setConnected(false);
    await launchApp(phone);

    await expectMovedReminders(phone);
  });
});
