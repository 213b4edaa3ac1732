import type { PushMessage } from '@bramble/core';

import { buildPushNotifications } from './pushNotifications';

function buildMessages(...types: PushMessage['type'][]): PushMessage[] {
  return types.map((type, index) => ({
    id: `message-${index}`,
    type,
    itemId: `item-${index}`,
    itemName: `Item ${index}`,
    token: 'token',
    createdAt: new Date(index),
    receivedAt: null,
    expiresAt: new Date(),
  }));
}

test.each([
  ['newBar', { screen: 'bar', barId: 'item-0' }],
  ['newEvent', { screen: 'event', eventId: 'item-0' }],
  ['eventChanged', { screen: 'event', eventId: 'item-0' }],
  ['eventCancelled', { screen: 'event', eventId: 'item-0' }],
] as const)('a %s message targets its item', (type, target) => {
  expect(buildPushNotifications(buildMessages(type))).toMatchObject([{ target }]);
});

test('three new-content messages stay separate', () => {
  expect(buildPushNotifications(buildMessages('newBar', 'newBar', 'newEvent'))).toHaveLength(3);
});

test('four new-content messages become one summary', () => {
  const notifications = buildPushNotifications(
    buildMessages('newBar', 'newBar', 'newEvent', 'newEvent'),
  );

  expect(notifications).toMatchObject([
    { title: '4 new in Bramble', body: 'Item 0, Item 1 and 2 more' },
  ]);
});

test('a cancellation is presented beside a summary', () => {
  const notifications = buildPushNotifications(
    buildMessages('eventCancelled', 'newBar', 'newBar', 'newBar', 'newBar'),
  );

  expect(notifications.map(({ title }) => title)).toEqual([
    '4 new in Bramble',
    'Cancelled: Item 0',
  ]);
});
