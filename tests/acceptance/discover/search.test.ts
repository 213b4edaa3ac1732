import { screen, waitFor } from '@testing-library/react-native';

import { fillField, launchApp, pressButton } from '../../support/app';
import { findListedBarNames } from '../../support/barList';
import { buildDailyHours } from '../../support/builders';
import { createBar, createNeighbourhood } from '../../support/documents';
import { getMapProps } from '../../support/FakeMapView';
import { createTestPhone } from '../../support/testPhone';

const SEARCH_LABEL = 'Bar name or postcode';
const SHOREDITCH_POSITION = { lat: 51.526, lng: -0.078 };
const SHOREDITCH_BOUNDS = {
  boundsNE: { lat: 51.532, lng: -0.07 },
  boundsSW: { lat: 51.5205, lng: -0.089 },
};

async function openBarList() {
  await launchApp(createTestPhone());
  await pressButton('Show list');
  await findListedBarNames();
}

describe('acceptance check 4: neighbourhood filter', () => {
  async function selectShoreditch() {
    const { id } = await createNeighbourhood({ name: 'Shoreditch', ...SHOREDITCH_BOUNDS });
    await createBar({ name: 'Ninth Floor', neighbourhoodId: id, ...SHOREDITCH_POSITION });
    await createBar({ name: 'Inside The Bounds Only', ...SHOREDITCH_POSITION });
    await launchApp(createTestPhone());
    await pressButton(/choose a neighbourhood/);
    await pressButton('Shoreditch, 1 bar');
  }

  test('the map zooms to its bounds', async () => {
    await selectShoreditch();

    await waitFor(() => expect(getMapProps().camera).toEqual({ bounds: SHOREDITCH_BOUNDS }));
  });

  test('the list holds only bars with its neighbourhoodId', async () => {
    await selectShoreditch();

    await pressButton('Show list');

    expect(await findListedBarNames()).toEqual(['Ninth Floor']);
  });
});

test('the list is sorted by distance', async () => {
  await createBar({ name: 'A Far Bar', ratingSum: 5, ratingCount: 1, ...SHOREDITCH_POSITION });
  await createBar({ name: 'Near Bar' });

  await openBarList();

  expect(await findListedBarNames()).toEqual(['Near Bar', 'A Far Bar']);
});

test('typing a name filters the list', async () => {
  await createBar({ name: "Heron's Rest" });
  await createBar({ name: 'Violet Ledger' });
  await openBarList();

  await fillField(SEARCH_LABEL, 'herons');

  expect(await findListedBarNames()).toEqual(["Heron's Rest"]);
});

test('typing a postcode moves the map to its outcode', async () => {
  await launchApp(createTestPhone());

  await fillField(SEARCH_LABEL, 'br1 1aa');

  expect(getMapProps().camera).toMatchObject({ centre: { lat: 51.4126, lng: 0.0213 } });
});

test('typing a postcode makes it the origin of the distance order', async () => {
  await createBar({ name: 'Soho Bar' });
  await createBar({ name: 'Shoreditch Bar', ...SHOREDITCH_POSITION });
  await openBarList();

  await fillField(SEARCH_LABEL, 'E2');

  expect(await findListedBarNames()).toEqual(['Shoreditch Bar', 'Soho Bar']);
});

test.each([
  ['M1 1AE', 'Postcode not found'],
  ['xylophone', 'No bars match'],
])('typing "%s" shows "%s"', async (query, expected) => {
  await createBar();
  await openBarList();

  await fillField(SEARCH_LABEL, query);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Open now hides bars that are not open', async () => {
  await createBar({ name: 'Always Open', hours: buildDailyHours('00:00', '00:00') });
  await createBar({ name: 'No Hours', hours: [] });
  await openBarList();

  await pressButton('Open now');

  expect(await findListedBarNames()).toEqual(['Always Open']);
});

test.each([
  ['Price level 4 of 4', { priceLevel: 4 }],
  ['Rooftop', { tags: ['Rooftop'] }],
  ['Open after midnight', { hours: buildDailyHours('18:00', '02:00') }],
])('the filter "%s" keeps only matching bars', async (chipName, fields) => {
  await createBar({ name: 'Match', ...fields });
  await createBar({ name: 'Other', hours: buildDailyHours('12:00', '23:00') });
  await openBarList();
  await pressButton('Filters');

  await pressButton(chipName);
  await pressButton('Show 1 bar');

  expect(await findListedBarNames()).toEqual(['Match']);
});

test('the result count clears the search', async () => {
  await createBar({ name: 'Casa Toronja' });
  await createBar({ name: 'Violet Ledger' });
  await openBarList();
  await fillField(SEARCH_LABEL, 'violet');

  await pressButton('1 bar, Clear search and filters');

  expect(await findListedBarNames()).toEqual(['Casa Toronja', 'Violet Ledger']);
});

test('an empty catalog shows "No bars yet"', async () => {
  await launchApp(createTestPhone());

  expect(await screen.findByText('No bars yet')).toBeOnTheScreen();
});
