import { screen, waitFor } from '@testing-library/react-native';

import { buildDeepLink } from '../../../mobile/lib/navigation/linking';
import type { Services } from '../../../mobile/lib/services';
import { launchApp, waitForCache } from '../../support/app';
import { getCellIndex } from '../../support/barList';
import { setCurrentTime } from '../../support/clock';

// The year is far ahead because the emulators keep the real time, and must see future events too.
const FRIDAY_NOON = new Date('2094-01-08T12:00Z');
export const NEXT_FRIDAY_EVENING = new Date('2094-01-15T20:00Z');

// Importing this module starts each test at noon on Friday 8 January.
beforeEach(() => setCurrentTime(FRIDAY_NOON));

export async function launchEventDetail(phone: Services, eventId: string) {
  await launchApp(phone, { url: buildDeepLink('event', eventId) });
  await waitForCache(phone);
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits until the rendered event cards have exactly these titles, in this order. */
export function expectEventCards(expectedTitles: string[]) {
  return waitFor(() => {
    const cards = screen.queryAllByLabelText(/, (Party|Take-over|Masterclass|Festival|Other), /);
    const titles = cards
      .sort((a, b) => getCellIndex(a) - getCellIndex(b))
      .map(({ props }) => props.accessibilityLabel.split(',')[0]);
    expect(titles).toEqual(expectedTitles);
  });
}
