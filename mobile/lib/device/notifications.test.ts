import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotifications } from './notifications';

// An automatic mock fails, because jest-expo lacks this library's Android modules.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

const REMINDER = {
  id: 'event-1:1h',
  channel: 'reminders',
  title: 'Stirred Classics',
  body: 'Starts 19:00',
  target: { screen: 'event', eventId: 'event-1' },
  triggerAt: new Date('2027-01-15T18:00:00Z'),
};

function buildResponse(target = { screen: 'bar', barId: 'bar-1' }) {
  const content = { title: 'New bar', body: 'Just added', data: { channel: 'newContent', target } };
  return { notification: { request: { identifier: 'message-1', content } } };
}

function getCreatedChannelIds() {
  return library.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
}

const EXPECTED_CHANNEL_IDS = Platform.select({
  ios: [],
  android: ['reminders', 'eventChanges', 'newContent'],
});

beforeEach(() => jest.resetAllMocks());

test('a notification shows a banner while the app is in the foreground', async () => {
  createPhoneNotifications();

  const [handler] = library.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('getPermission returns "blocked" when the system cannot ask again', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await createPhoneNotifications().getPermission()).toBe('blocked');
});

test('requestPermission creates the Android channels before the prompt', async () => {
  let channelIdsAtPrompt;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelIdsAtPrompt = getCreatedChannelIds();
    return { status: 'granted' };
  });

  await createPhoneNotifications().requestPermission();

  expect(channelIdsAtPrompt).toEqual(EXPECTED_CHANNEL_IDS);
});

test('scheduleNotification creates the Android channels without a permission request', async () => {
  await createPhoneNotifications().scheduleNotification(REMINDER);

  expect(getCreatedChannelIds()).toEqual(EXPECTED_CHANNEL_IDS);
});

test('scheduleNotification uses a date trigger on the channel of the notification', async () => {
  await createPhoneNotifications().scheduleNotification(REMINDER);

  const [request] = library.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({
    type: 'date',
    date: new Date('2027-01-15T18:00:00Z'),
    channelId: 'reminders',
  });
});

test('presentNotification uses an immediate trigger on the channel of the notification', async () => {
  await createPhoneNotifications().presentNotification({ ...REMINDER, channel: 'eventChanges' });

  const [request] = library.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({ channelId: 'eventChanges' });
});

test('getScheduledNotifications reads a notification back without relying on its trigger', async () => {
  const notifications = createPhoneNotifications();
  await notifications.scheduleNotification(REMINDER);
  const [request] = library.scheduleNotificationAsync.mock.lastCall;
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...JSON.parse(JSON.stringify(request)), trigger: { type: 'timeInterval', seconds: 60 } },
  ]);

  expect(await notifications.getScheduledNotifications()).toEqual([REMINDER]);
});

test('getScheduledNotifications skips a request with unknown data', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'other', content: { title: 'Other', data: {} } },
  ]);

  expect(await createPhoneNotifications().getScheduledNotifications()).toEqual([]);
});

test('cancelNotification cancels the request with that id', async () => {
  await createPhoneNotifications().cancelNotification('event-1:1h');

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('event-1:1h');
});

test('onOpen reports a tap while the app is running', () => {
  const handler = jest.fn();
  createPhoneNotifications().onOpen(['newContent'], handler);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(buildResponse({ screen: 'calendar' }));

  expect(handler.mock.calls).toEqual([[{ screen: 'calendar' }]]);
});

test('onOpen reports the cold-start tap to the first subscription only', () => {
  library.getLastNotificationResponse.mockReturnValue(buildResponse());
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifications = createPhoneNotifications();
  const handler = jest.fn();

  notifications.onOpen(['newContent'], handler);
  notifications.onOpen(['newContent'], handler);

  expect(handler.mock.calls).toEqual([[{ screen: 'bar', barId: 'bar-1' }]]);
});

test('onOpen leaves the cold-start tap of another channel unconsumed', () => {
  library.getLastNotificationResponse.mockReturnValue(buildResponse());
  const handler = jest.fn();

  createPhoneNotifications().onOpen(['reminders'], handler);

  expect(handler).not.toHaveBeenCalled();
  expect(library.clearLastNotificationResponse).not.toHaveBeenCalled();
});

test('onOpen ignores a tap whose target has an invalid id', () => {
  library.getLastNotificationResponse.mockReturnValue(
    buildResponse({ screen: 'bar', barId: 'a/b' }),
  );
  const handler = jest.fn();

  createPhoneNotifications().onOpen(['newContent'], handler);

  expect(handler).not.toHaveBeenCalled();
});

test('unsubscribing from onOpen removes the native listener', () => {
  const remove = jest.fn();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const unsubscribe = createPhoneNotifications().onOpen(['reminders'], jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
