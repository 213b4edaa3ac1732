import type { CatalogEvent } from '@bramble/core';
import { screen } from '@testing-library/react-native';

import { expectEventCards, findButton, launchEventDetail, NEXT_FRIDAY_EVENING } from './helpers';
import { launchApp, openTab, pressButton, restartApp, waitForCache } from '../../support/app';
import { createEvent, createFollowedEvent } from '../../support/documents';
import { createMemberPhone } from '../../support/testPhone';

const LAST_MONDAY = new Date('2094-01-04T19:00Z');

async function openMyEvents() {
  await openTab('My Guide');
  await openTab('My Events');
}

async function launchWithFollowedEvents(events: Partial<CatalogEvent>[]) {
  const { phone, account } = await createMemberPhone();
  await Promise.all(events.map((event) => createFollowedEvent(account.userId, event)));
  await launchApp(phone);
  await openMyEvents();
  return phone;
}

test('groups followed events by date under Upcoming and Past', async () => {
  await launchWithFollowedEvents([
    { title: 'Late', startAt: new Date('2094-01-15T22:00Z') },
    { title: 'Finished', startAt: LAST_MONDAY },
    { title: 'Opening', startAt: NEXT_FRIDAY_EVENING },
  ]);

  await expectEventCards(['Opening', 'Late', 'Finished']);
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'My Guide',
    'Upcoming',
    'Friday 15 January',
    'Past',
    'Monday 4 January',
  ]);
});

test.each([
  ['cancelled', NEXT_FRIDAY_EVENING, /Cancelled/],
  ['archived', NEXT_FRIDAY_EVENING, /Cancelled/],
  ['archived', new Date('2020-01-15T20:00Z'), /Ended/],
])('marks an event with status %s and startAt %j as %s', async (status, startAt, expectedMark) => {
  await launchWithFollowedEvents([{ title: 'Canal Party', status, startAt }]);

  expect(await findButton(/^Canal Party,/)).toHaveTextContent(expectedMark);
});

test('says that nothing is coming up when every event is past', async () => {
  await launchWithFollowedEvents([{ startAt: LAST_MONDAY }]);

  expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
});

test('removing a cancelled event returns to the list without it', async () => {
  await launchWithFollowedEvents([
    { title: 'Canal Party', status: 'cancelled' },
    { title: 'Quiz' },
  ]);
  await pressButton(/^Canal Party,/);

  await pressButton('Remove from My Guide');

  await expectEventCards(['Quiz']);
});

test('an offline launch shows upcoming, cancelled and past events', async () => {
  const phone = await launchWithFollowedEvents([
    { title: 'Quiz' },
    { title: 'Canal Party', status: 'cancelled', startAt: NEXT_FRIDAY_EVENING },
    { title: 'Finished', startAt: LAST_MONDAY },
  ]);
  await expectEventCards(['Quiz', 'Canal Party', 'Finished']);
  await waitForCache(phone);

  phone.connectivity.setConnected(false);
  await restartApp(phone);
  await openMyEvents();

  await expectEventCards(['Quiz', 'Canal Party', 'Finished']);
});

test('an event followed offline has the pending mark', async () => {
  const event = await createEvent({ title: 'Quiz' });
  const { phone } = await createMemberPhone();
  await launchEventDetail(phone, event.id);
  phone.connectivity.setConnected(false);

  await pressButton('Follow');
  await pressButton('Back');
  await openMyEvents();

  expect(await findButton(/^Quiz,.*Following, Pending$/)).toHaveTextContent(/Pending/);
});

test.each([
  ['See what’s on', /^Calendar, tab/],
  ['Explore the map', /^Map, tab/],
])('"%s" leads from "Nothing saved yet" to %s', async (buttonName, expectedTab) => {
  await launchWithFollowedEvents([]);
  await screen.findByText('Nothing saved yet');

  await pressButton(buttonName);

  expect(await findButton(expectedTab)).toBeSelected();
});
