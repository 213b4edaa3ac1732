import type { Profile } from '@bramble/core';
import { screen, waitFor } from '@testing-library/react-native';

import { findButton, launchEventDetail } from './helpers';
import type { PermissionStatus, Services } from '../../../mobile/lib/services';
import { fillField, pressButton } from '../../support/app';
import { createAccount, createEvent, listDocuments } from '../../support/documents';
import { createMemberPhone, createTestPhone } from '../../support/testPhone';

const IN_THREE_DAYS = new Date('2094-01-11T20:00Z');
const DAY_BEFORE = '2094-01-10T20:00:00.000Z';
const HOUR_BEFORE = '2094-01-11T19:00:00.000Z';

interface LaunchOptions {
  profile?: Partial<Profile>;
  permission?: PermissionStatus;
  startAt?: Date;
}

async function launchAsMemberOnEvent({
  profile,
  permission = 'granted',
  startAt = IN_THREE_DAYS,
}: LaunchOptions = {}) {
  await createEvent({ id: 'event-1', startAt });
  const { phone, account } = await createMemberPhone(profile);
  phone.notifications.setPermission(permission);
  await launchEventDetail(phone, 'event-1');
  return { phone, userId: account.userId };
}

function expectReminderTimes({ notifications }: Services, expectedTimes: string[]) {
  return waitFor(async () => {
    const scheduled = await notifications.getScheduledNotifications();
    expect(scheduled.map(({ triggerAt }) => triggerAt.toISOString())).toEqual(expectedTimes);
  });
}

function expectStoredFollows(userId: string, expectedDocuments: object[]) {
  return waitFor(async () => {
    expect(await listDocuments(`users/${userId}/followedEvents`)).toMatchObject(expectedDocuments);
  });
}

describe('acceptance check 6: follow and remind', () => {
  test('following with reminderLead both schedules two reminders', async () => {
    const { phone } = await launchAsMemberOnEvent({ profile: { reminderLead: 'both' } });

    await pressButton('Follow');

    await expectReminderTimes(phone, [DAY_BEFORE, HOUR_BEFORE]);
  });

  test('unfollowing leaves no reminder and no stored follow', async () => {
    const { phone, userId } = await launchAsMemberOnEvent({ profile: { reminderLead: 'both' } });
    await pressButton('Follow');
    await expectReminderTimes(phone, [DAY_BEFORE, HOUR_BEFORE]);
    await expectStoredFollows(userId, [{ eventId: 'event-1' }]);

    await pressButton('Following');

    await expectReminderTimes(phone, []);
    await expectStoredFollows(userId, []);
  });
});

test('Follow confirms the reminders and shows their times', async () => {
  await launchAsMemberOnEvent();

  await pressButton('Follow');

  expect(await screen.findByRole('alert')).toHaveTextContent(/a day before and an hour before/);
  expect(screen.getByText('Reminders on')).toBeOnTheScreen();
  expect(screen.getByText('Sun 20:00 and Mon 19:00')).toBeOnTheScreen();
});

test("Follow stores the reminderIds of the member's reminderLead", async () => {
  const { userId } = await launchAsMemberOnEvent({ profile: { reminderLead: '1h' } });

  await pressButton('Follow');

  await expectStoredFollows(userId, [{ reminderIds: ['event-1:1h'] }]);
});

test.each([
  ['every time has passed', { startAt: new Date('2094-01-08T12:30Z') }, 'No reminder set'],
  ['notifyReminders is off', { profile: { notifyReminders: false } }, 'Reminders off'],
  ['the permission is missing', { permission: 'denied' }, 'Notifications off'],
])('Follow says that no reminder is set when %s', async (_name, options, expectedRowTitle) => {
  await launchAsMemberOnEvent(options);

  await pressButton('Follow');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No reminder is set/);
  expect(screen.getByText(expectedRowTitle)).toBeOnTheScreen();
});

test.each([
  ['Turn on reminders', { profile: { notifyReminders: false } }],
  ['Turn on notifications', { permission: 'undetermined' }],
])('"%s" schedules the reminders', async (buttonName, options) => {
  const { phone } = await launchAsMemberOnEvent(options);
  await pressButton('Follow');

  await pressButton(buttonName);

  await expectReminderTimes(phone, [DAY_BEFORE, HOUR_BEFORE]);
});

test('"Turn on notifications" opens Settings when the permission is blocked', async () => {
  const { phone } = await launchAsMemberOnEvent({ permission: 'blocked' });
  await pressButton('Follow');

  await pressButton('Turn on notifications');

  expect(phone.system.openSettings).toHaveBeenCalledTimes(1);
});

describe('an offline follow', () => {
  async function followOffline() {
    const member = await launchAsMemberOnEvent();
    member.phone.connectivity.setConnected(false);
    await pressButton('Follow');
    return member;
  }

  test('shows the pending mark and schedules the reminders', async () => {
    const { phone } = await followOffline();

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    await expectReminderTimes(phone, [DAY_BEFORE, HOUR_BEFORE]);
  });

  test('is sent on reconnect and loses the pending mark', async () => {
    const { phone, userId } = await followOffline();

    phone.connectivity.setConnected(true);

    await expectStoredFollows(userId, [{ eventId: 'event-1' }]);
    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  });
});

test("a guest's Follow completes after Sign In", async () => {
  const event = await createEvent({ startAt: IN_THREE_DAYS });
  const { email, password } = await createAccount({ reminderLead: '1h' });
  const phone = createTestPhone();
  await launchEventDetail(phone, event.id);

  await pressButton('Follow');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');

  expect(await findButton('Following')).toBeOnTheScreen();
  await expectReminderTimes(phone, [HOUR_BEFORE]);
});
