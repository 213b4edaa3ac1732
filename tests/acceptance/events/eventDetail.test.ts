import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { expectEventCards, findButton, launchEventDetail, NEXT_FRIDAY_EVENING } from './helpers';
import { buildDeepLink } from '../../../mobile/lib/navigation/linking';
import { launchApp, pressButton, waitForCache } from '../../support/app';
import {
  createBar,
  createDraftEvent,
  createEvent,
  createFollowedEvent,
} from '../../support/documents';
import { createMemberPhone, createTestPhone } from '../../support/testPhone';
import { createTestEditor } from '../../support/testUsers';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(() => Promise.resolve({ type: 'opened' })),
}));

const TICKET_URL = 'https://example.com/tickets/1';

async function launchWithEvent(overrides = {}) {
  const event = await createEvent({ startAt: NEXT_FRIDAY_EVENING, ...overrides });
  await launchEventDetail(createTestPhone(), event.id);
  await screen.findByRole('heading', { name: event.title });
}

describe('Event Detail', () => {
  test('shows the category, times, venue, price, reminder times and description', async () => {
    await launchWithEvent({ category: 'takeover', priceText: '£15' });

    expect(screen.getByText('Take-over')).toBeOnTheScreen();
    expect(screen.getByText('Friday 15 January')).toBeOnTheScreen();
    expect(screen.getByText('20:00 to 22:00')).toBeOnTheScreen();
    expect(screen.getByText('The Old Print Hall')).toBeOnTheScreen();
    expect(screen.getByText('£15')).toBeOnTheScreen();
    expect(screen.getByText('Thu 20:00 and Fri 19:00')).toBeOnTheScreen();
    expect(screen.getByText('A fictional event.')).toBeOnTheScreen();
  });

  test('the venue opens Bar Detail', async () => {
    const bar = await createBar({ name: 'Violet Ledger' });
    await launchWithEvent({ barId: bar.id, venueText: null });

    await pressButton(/^Violet Ledger, Soho/);

    expect(await screen.findByRole('heading', { name: 'Violet Ledger' })).toBeOnTheScreen();
  });

  test('an archived bar shows as no longer listed', async () => {
    const bar = await createBar({ status: 'archived' });

    await launchWithEvent({ barId: bar.id, venueText: null });

    expect(await screen.findByText('Venue no longer listed')).toBeOnTheScreen();
  });

  test('"Get tickets" opens ticketUrl in the browser', async () => {
    await launchWithEvent({ ticketUrl: TICKET_URL });

    await pressButton('Get tickets');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/tickets/1');
  });

  test('has no ticket button without a ticketUrl', async () => {
    await launchWithEvent({ ticketUrl: null });

    expect(screen.queryByRole('button', { name: 'Get tickets' })).not.toBeOnTheScreen();
  });

  test('Share sends the title, time, venue and link', async () => {
    await createEvent({ id: 'event-1', startAt: NEXT_FRIDAY_EVENING });
    const phone = createTestPhone();
    await launchEventDetail(phone, 'event-1');

    await pressButton('Share');

    expect(phone.system.shareText).toHaveBeenCalledWith(
      'Stirred Classics\nFriday 15 January · 20:00 to 22:00 · The Old Print Hall\nbramble://event/event-1',
    );
  });

  test('an ended event offers the calendar in place of Follow and tickets', async () => {
    await launchWithEvent({ startAt: new Date('2094-01-07T20:00Z'), ticketUrl: TICKET_URL });

    expect(screen.getByText('This event has ended')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See what’s on' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Follow|tickets/ })).not.toBeOnTheScreen();
  });

  test.each([
    ['cancelEvent', { eventId: 'event-1' }],
    ['archive', { collection: 'events', id: 'event-1' }],
  ])('%s shows a follower the cancelled state', async (callableName, payload) => {
    const { phone, account } = await createMemberPhone();
    await createFollowedEvent(account.userId, { id: 'event-1', ticketUrl: TICKET_URL });
    const editor = await createTestEditor();
    await launchEventDetail(phone, 'event-1');
    await findButton('Following');

    await editor.api[callableName](payload);

    expect(await screen.findByText('This event is cancelled')).toBeOnTheScreen();
    expect(screen.queryByText(/Get tickets|Reminders on/)).not.toBeOnTheScreen();
  });

  test.each([
    ['a draft', () => createDraftEvent()],
    ['a cancelled event', () => createEvent({ status: 'cancelled' })],
  ])('a link to %s shows a guest "No longer listed"', async (_name, createUnlistedEvent) => {
    const event = await createUnlistedEvent();

    await launchEventDetail(createTestPhone(), event.id);

    expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  });
});

describe('events on Bar Detail', () => {
  async function launchBarWithEvents(januaryDays: string[]) {
    const bar = await createBar();
    await createEvent({ title: 'Elsewhere' });
    for (const day of januaryDays) {
      const startAt = new Date(`2094-01-${day}T18:30Z`);
      await createEvent({ title: `Day ${day}`, barId: bar.id, startAt });
    }
    const phone = createTestPhone();
    await launchApp(phone, { url: buildDeepLink('bar', bar.id) });
    await waitForCache(phone);
    await screen.findByRole('heading', { name: bar.name });
  }

  test("lists the bar's next three events", async () => {
    await launchBarWithEvents(['07', '20', '15', '25', '12']);

    await expectEventCards(['Day 12', 'Day 15', 'Day 20']);
  });

  test('"Show all" lists the remaining events', async () => {
    await launchBarWithEvents(['12', '15', '20', '25']);

    await pressButton('Show all 4 events');

    await expectEventCards(['Day 12', 'Day 15', 'Day 20', 'Day 25']);
  });

  test('a card opens Event Detail', async () => {
    await launchBarWithEvents(['15']);

    await pressButton('Day 15, Masterclass, Fri 15 Jan · 18:30');

    expect(await screen.findByRole('heading', { name: 'Day 15' })).toBeOnTheScreen();
  });

  test('has no section without upcoming events', async () => {
    await launchBarWithEvents(['07']);

    expect(screen.queryByText('Coming up here')).not.toBeOnTheScreen();
  });
});
