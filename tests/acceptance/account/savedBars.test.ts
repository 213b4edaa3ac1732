import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, launchAsMember, openTab, pressButton } from '../../support/app';
import { findListedBarNames } from '../../support/barList';
import { buildDailyHours } from '../../support/builders';
import { createBar, createSavedBar, listDocuments } from '../../support/documents';
import { expectPins, getMapProps } from '../../support/FakeMapView';
import { createMemberPhone, createTestPhone } from '../../support/testPhone';

const GUIDE_URL = 'bramble://guide';

/** Opens My Guide for a member who saved these bars a day apart, in this order. */
async function launchWithSavedBars(bars: { id: string }[]) {
  const { phone, account } = await createMemberPhone();
  await Promise.all(
    bars.map(({ id }, index) => createSavedBar(account.userId, id, new Date(2026, 0, index + 1))),
  );
  await launchApp(phone, { url: GUIDE_URL });
  return account;
}

describe('acceptance check 11: offline save', () => {
  async function saveOfflineAndOpenGuide() {
    const bar = await createBar({ name: 'Violet Ledger' });
    const member = await launchAsMember();
    member.phone.connectivity.setConnected(false);
    await pressButton('Save Violet Ledger');
    await openTab('My Guide');
    return { ...member, bar };
  }

  test('the bar appears locally with the pending mark', async () => {
    const { account } = await saveOfflineAndOpenGuide();

    const tile = await screen.findByRole('button', { name: /^Violet Ledger,/ });
    expect(tile).toHaveTextContent(/Pending/);
    expect(await listDocuments(`users/${account.userId}/savedBars`)).toEqual([]);
  });

  test('the save persists on the server after reconnecting', async () => {
    const { phone, account, bar } = await saveOfflineAndOpenGuide();
    await screen.findByText('Pending');

    phone.connectivity.setConnected(true);

    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
    expect(await listDocuments(`users/${account.userId}/savedBars`)).toMatchObject([
      { barId: bar.id },
    ]);
  });
});

describe('acceptance check 12: empty My Guide', () => {
  test('a new member sees "Nothing saved yet"', async () => {
    await launchAsMember({ url: GUIDE_URL });

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('its button opens the Map', async () => {
    await launchAsMember({ url: GUIDE_URL });

    await pressButton('Explore the map');

    expect(await screen.findByLabelText('Map of cocktail bars')).toBeOnTheScreen();
  });
});

describe('Saved Bars', () => {
  test('lists the most recently saved bar first', async () => {
    await launchWithSavedBars([
      await createBar({ id: 'bar-2', name: 'Oldest' }),
      await createBar({ id: 'bar-1', name: 'Middle' }),
      await createBar({ id: 'bar-3', name: 'Newest' }),
    ]);

    expect(await findListedBarNames()).toEqual(['Newest', 'Middle', 'Oldest']);
  });

  test('omits an archived bar', async () => {
    await launchWithSavedBars([
      await createBar({ name: 'Violet Ledger' }),
      await createBar({ name: 'Platform Nine', status: 'archived' }),
    ]);

    expect(await findListedBarNames()).toEqual(['Violet Ledger']);
  });

  test('shows the neighbourhood, distance and open status', async () => {
    const hours = buildDailyHours('00:00', '00:00');

    await launchWithSavedBars([await createBar({ lat: 51.516, hours })]);

    expect(await screen.findByText('Soho · 0.2 mi')).toBeOnTheScreen();
    expect(screen.getByText('Open · 24 hours')).toBeOnTheScreen();
  });

  test('Unsave removes the bar from the grid and the server', async () => {
    const { userId } = await launchWithSavedBars([await createBar({ name: 'Violet Ledger' })]);

    await pressButton('Unsave Violet Ledger');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
    await waitFor(async () => expect(await listDocuments(`users/${userId}/savedBars`)).toEqual([]));
  });

  test('shows a save made on another phone', async () => {
    const bar = await createBar({ name: 'Violet Ledger' });
    const { account } = await launchAsMember({ url: GUIDE_URL });

    await createSavedBar(account.userId, bar.id);

    expect(await findListedBarNames()).toEqual(['Violet Ledger']);
  });
});

describe('saved bars on the map', () => {
  async function saveOneOfTwoBars() {
    await createBar({ name: 'Near Bar' });
    await createBar({ name: 'Far Bar', lat: 51.53 });
    await launchAsMember();
    await pressButton('Save Near Bar');
  }

  test('only the pin of a saved bar is marked', async () => {
    await saveOneOfTwoBars();

    await waitFor(() =>
      expect(getMapProps().pins).toMatchObject([
        { name: 'Near Bar', isSaved: true },
        { name: 'Far Bar', isSaved: false },
      ]),
    );
  });

  test('the Saved chip hides the other bars', async () => {
    await saveOneOfTwoBars();

    await pressButton('Saved');

    await expectPins(['Near Bar']);
  });
});

test.each([
  ['Saved Bars', /^Sign in to save bars/],
  ['My Events', /^Sign in to follow events/],
])('%s tells a guest what signing in gives', async (segmentName, expectedMessage) => {
  await launchApp(createTestPhone(), { url: GUIDE_URL });

  await openTab(segmentName);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an offline member without a cache sees the offline state', async () => {
  const { phone } = await createMemberPhone();
  phone.connectivity.setConnected(false);
  await launchApp(phone, { url: GUIDE_URL });

  await openTab('My Events');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
