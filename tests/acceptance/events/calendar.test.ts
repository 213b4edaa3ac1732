import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { expectEventCards, findButton, NEXT_FRIDAY_EVENING } from './helpers';
import { foregroundApp, launchApp, pressButton, restartApp, waitForCache } from '../../support/app';
import { setCurrentTime } from '../../support/clock';
import { createDraftEvent, createEvent, createFollowedEvent } from '../../support/documents';
import { createMemberPhone, createTestPhone } from '../../support/testPhone';

const CALENDAR_LINK = { url: 'bramble://calendar' };
const TONIGHT = new Date('2094-01-08T19:00Z');

async function launchCalendar(phone = createTestPhone()) {
  await launchApp(phone, CALENDAR_LINK);
  await screen.findByText('Saved only');
}

function advanceClock(instant: string) {
  setCurrentTime(instant);
  foregroundApp();
}

describe('acceptance check 5: calendar', () => {
  beforeEach(async () => {
    await createEvent({
      title: 'Stirred Classics',
      category: 'masterclass',
      startAt: NEXT_FRIDAY_EVENING,
    });
    await launchCalendar();
  });

  test('next Friday has a masterclass dot', async () => {
    const friday = await findButton('Friday 15 January, 1 event');

    expect(within(friday).getByTestId('masterclass-dot')).toBeOnTheScreen();
    expect(screen.getAllByTestId(/-dot$/)).toHaveLength(1);
  });

  test('selecting Friday lists the event', async () => {
    await pressButton(/^Friday 15 January/);

    await expectEventCards(['Stirred Classics']);
    expect(await findButton(/^Friday 15 January/)).toBeSelected();
  });

  test('the festival filter hides the event and its dot', async () => {
    await pressButton(/^Friday 15 January/);

    await pressButton('Festival');

    await expectEventCards([]);
    expect(screen.queryByTestId('masterclass-dot')).not.toBeOnTheScreen();
  });
});

describe('month grid', () => {
  test('starts with today selected', async () => {
    await launchCalendar();

    expect(await findButton('Today, Friday 8 January, No events')).toBeSelected();
  });

  test.each(['Thursday 7 January', 'Previous month'])('disables "%s" as past', async (name) => {
    await launchCalendar();

    expect(await findButton(name)).toBeDisabled();
  });

  test('Next month selects the first day of that month with events', async () => {
    await createEvent({ startAt: new Date('2094-02-10T19:00Z') });
    await launchCalendar();

    await pressButton('Next month');

    expect(await findButton('Wednesday 10 February, 1 event')).toBeSelected();
  });

  test('a swipe changes the month', async () => {
    await launchCalendar();
    const { width } = Dimensions.get('window');

    fireEvent.scroll(await findButton(/^Today,/), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 12 * width, height: 220 },
        layoutMeasurement: { width, height: 220 },
      },
    });

    expect(await screen.findByRole('heading', { name: /^Feb\w* 2094$/ })).toBeOnTheScreen();
  });

  test('Today returns from a later month', async () => {
    await launchCalendar();
    await pressButton('Next month');

    await pressButton('Today');

    expect(await findButton(/^Today, Friday 8 January/)).toBeSelected();
  });
});

describe('day list', () => {
  test('holds published events only, ordered by start', async () => {
    await createEvent({ title: 'Late', startAt: new Date('2094-01-08T22:00Z') });
    await createEvent({ title: 'Opening', startAt: TONIGHT });
    await createDraftEvent({ startAt: TONIGHT });
    await createEvent({ startAt: TONIGHT, status: 'cancelled' });

    await launchCalendar();

    await expectEventCards(['Opening', 'Late']);
  });

  test('drops an event once it has ended', async () => {
    await createEvent({ title: 'Opening', startAt: TONIGHT });
    await createEvent({ title: 'Late', startAt: new Date('2094-01-08T22:00Z') });
    await launchCalendar();

    advanceClock('2094-01-08T21:01Z');

    await expectEventCards(['Late']);
  });

  test('shows an event that runs past midnight under today as "On now"', async () => {
    await createEvent({
      title: 'Neon Hours',
      startAt: TONIGHT,
      endAt: new Date('2094-01-09T03:00Z'),
    });
    await launchCalendar();

    advanceClock('2094-01-09T01:00Z');

    expect(await findButton('Today, Saturday 9 January, 1 event')).toBeSelected();
    expect(await findButton(/^Neon Hours,/)).toHaveTextContent(/On now/);
  });

  test('an empty day leads to the next day with events', async () => {
    await createEvent({ title: 'Disco Spritz', startAt: new Date('2094-02-10T19:00Z') });
    await launchCalendar();

    await pressButton('Go to Wed 10 Feb');

    await expectEventCards(['Disco Spritz']);
  });

  test('a card opens Event Detail', async () => {
    await createEvent({ title: 'Disco Spritz', startAt: TONIGHT });
    await launchCalendar();

    await pressButton('Disco Spritz, Masterclass, 19:00–21:00, The Old Print Hall');

    expect(await screen.findByRole('heading', { name: 'Disco Spritz' })).toBeOnTheScreen();
  });

  test('an offline launch shows the cached events with the Offline label', async () => {
    await createEvent({ title: 'Disco Spritz', startAt: TONIGHT });
    const phone = createTestPhone();
    await launchCalendar(phone);
    await waitForCache(phone);

    phone.connectivity.setConnected(false);
    await restartApp(phone, CALENDAR_LINK);

    await expectEventCards(['Disco Spritz']);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('two category chips show both categories', async () => {
    await createEvent({ title: 'Disco Spritz', category: 'party', startAt: TONIGHT });
    await createEvent({ title: 'Osaka', category: 'takeover', startAt: TONIGHT });
    await createEvent({ title: 'Quiz', category: 'other', startAt: TONIGHT });
    await launchCalendar();

    await userEvent.press(screen.getByLabelText('Party'));
    await userEvent.press(screen.getByLabelText('Other'));

    await expectEventCards(['Disco Spritz', 'Quiz']);
  });

  test('"Show all events" clears filters that match nothing', async () => {
    await createEvent({ title: 'Stirred Classics', startAt: TONIGHT });
    await launchCalendar();
    await pressButton('Festival');

    await pressButton('Show all events');

    await expectEventCards(['Stirred Classics']);
  });

  test('"Saved only" keeps the followed events', async () => {
    const { phone, account } = await createMemberPhone();
    await createFollowedEvent(account.userId, { title: 'Followed', startAt: TONIGHT });
    await createEvent({ title: 'Not followed', startAt: TONIGHT });
    await launchCalendar(phone);

    await pressButton('Saved only');

    await expectEventCards(['Followed']);
  });

  test('"Saved only" offers a guest Sign In', async () => {
    await launchCalendar();

    await pressButton('Saved only');
    await pressButton('Sign in');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });
});
