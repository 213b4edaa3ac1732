import { reconcileReminders } from './reminders';
import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications';
import { buildEvent, buildProfile } from '../../../tests/support/builders';
import type { Services } from '../services';
import { createStores } from '../stores';
import { GUEST_STATE } from '../stores/memberStore';
import { EMPTY_MEMBER_DATA } from '../sync/member/memberData';

/** Schedules the reminders of an event that starts on Friday 15 January 2027 at 19:00. */
async function scheduleReminders() {
  jest.useFakeTimers({ now: new Date('2027-01-12T12:00:00Z') });
  const event = buildEvent({
    id: 'event-1',
    startAt: new Date('2027-01-15T19:00:00Z'),
    venueText: 'Print Hall',
  });
  const profile = buildProfile();
  const followedEvents = [
    { userId: profile.id, eventId: event.id, followedAt: new Date(), reminderIds: [] },
  ];
  const stores = createStores();
  stores.startup.setState({ isCacheRestored: true, isAuthRestored: true });
  stores.notifications.setState({ permission: 'granted' });
  stores.member.setState({
    userId: profile.id,
    data: { ...EMPTY_MEMBER_DATA, profile, followedEvents, eventCopies: [event] },
  });
  const notifications = createFakeNotifications({ permission: 'granted' });
  const context = { services: { notifications } as unknown as Services, stores };
  await reconcileReminders(context);
  return { context, stores, notifications };
}

afterEach(() => jest.useRealTimers());

test('reminder text gives the absolute start time', async () => {
  const { notifications } = await scheduleReminders();

  expect(await notifications.getScheduledNotifications()).toMatchObject([
    { id: 'event-1:1d', body: 'Starts 19:00 on Friday · Print Hall' },
    { id: 'event-1:1h', body: 'Starts 19:00 · Print Hall' },
  ]);
});

test('an unchanged reminder is not scheduled again', async () => {
  const { context, notifications } = await scheduleReminders();
  const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

  await reconcileReminders(context);

  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('a due reminder that the system has not delivered yet is not cancelled', async () => {
  const { context, notifications } = await scheduleReminders();
  jest.setSystemTime(new Date('2027-01-15T18:10:00Z'));

  await reconcileReminders(context);

  expect(await notifications.getScheduledNotifications()).toMatchObject([{ id: 'event-1:1h' }]);
});

test('nothing is cancelled before auth is restored', async () => {
  const { context, stores, notifications } = await scheduleReminders();
  stores.member.setState(GUEST_STATE);
  stores.startup.setState({ isAuthRestored: false });

  await reconcileReminders(context);

  expect(await notifications.getScheduledNotifications()).toHaveLength(2);
});
