import { CENTRAL_LONDON } from '@bramble/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { foregroundApp, launchApp, pressButton } from '../../support/app';
import { findListedBarNames } from '../../support/barList';
import { SOHO_POSITION } from '../../support/builders';
import { createBar, createDraftBar } from '../../support/documents';
import { getMapProps } from '../../support/FakeMapView';
import { createTestPhone } from '../../support/testPhone';

const PARIS = { lat: 48.8566, lng: 2.3522 };

describe('acceptance check 1: map with location', () => {
  test('shows pins for published bars only', async () => {
    await createBar({ name: 'Violet Ledger' });
    await createDraftBar({ name: 'Cordial' });
    await createBar({ name: 'Platform Nine', status: 'archived' });

    await launchApp(createTestPhone());

    await waitFor(() => expect(getMapProps().pins).toMatchObject([{ name: 'Violet Ledger' }]));
  });

  test("shows the nearest bar's card with its distance in miles", async () => {
    await createBar({ name: 'Far Bar', lat: 51.53 });
    await createBar({ name: 'Near Bar', lat: 51.516 });

    await launchApp(createTestPhone());

    expect(await screen.findByRole('button', { name: /^Near Bar,/ })).toHaveTextContent(/0\.2 mi/);
  });

  test('centres on the phone', async () => {
    await launchApp(createTestPhone());

    await waitFor(() => expect(getMapProps().camera).toMatchObject({ centre: SOHO_POSITION }));
  });
});

describe('acceptance check 2: map without location', () => {
  function createPhoneWithoutLocation() {
    return createTestPhone({ location: createFakeLocation({ permission: 'denied' }) });
  }

  test('centres on central London with the enable-location banner', async () => {
    await launchApp(createPhoneWithoutLocation());

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
    expect(getMapProps().camera).toMatchObject({ centre: CENTRAL_LONDON });
  });

  test('sorts the list by rating', async () => {
    await createBar({ name: 'Unrated' });
    await createBar({ name: 'Three Stars', ratingSum: 3, ratingCount: 1 });
    await createBar({ name: 'Five Stars', ratingSum: 5, ratingCount: 1 });
    await launchApp(createPhoneWithoutLocation());

    await pressButton('Show list');

    expect(await findListedBarNames()).toEqual(['Five Stars', 'Three Stars', 'Unrated']);
  });
});

describe('location banner', () => {
  test('Enable asks for the permission and centres on the phone', async () => {
    await launchApp(createTestPhone({ location: createFakeLocation({ position: SOHO_POSITION }) }));

    await pressButton('Enable');

    await waitFor(() => expect(getMapProps().camera).toMatchObject({ centre: SOHO_POSITION }));
  });

  test('Enable opens the system settings when the permission is blocked', async () => {
    const phone = createTestPhone({ location: createFakeLocation({ permission: 'blocked' }) });
    await launchApp(phone);

    await pressButton('Enable');

    expect(phone.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('disappears on foreground after the permission is granted in the system settings', async () => {
    const phone = createTestPhone({ location: createFakeLocation({ permission: 'blocked' }) });
    await launchApp(phone);
    await screen.findByText('Location is off');

    phone.location.setPermission('granted');
    foregroundApp();

    await waitFor(() => expect(screen.queryByText('Location is off')).not.toBeOnTheScreen());
  });

  test('treats a phone far from London as location unknown', async () => {
    const location = createFakeLocation({ permission: 'granted', position: PARIS });

    await launchApp(createTestPhone({ location }));

    expect(await screen.findByText('You’re outside London')).toBeOnTheScreen();
    expect(getMapProps().camera).toMatchObject({ centre: CENTRAL_LONDON });
  });
});

test('pressing a pin selects its bar without moving the camera', async () => {
  await createBar({ name: 'Near Bar' });
  await createBar({ name: 'Far Bar', lat: 51.53 });
  await launchApp(createTestPhone());
  await screen.findByRole('button', { name: /^Near Bar,/ });
  const { camera } = getMapProps();

  await pressButton('Pin: Far Bar');

  expect(await screen.findByRole('button', { name: /^Far Bar,/ })).toBeOnTheScreen();
  expect(getMapProps().camera).toBe(camera);
});

test('dragging the card down dismisses it without moving the camera', async () => {
  await createBar({ name: 'Near Bar' });
  await launchApp(createTestPhone());
  await screen.findByRole('button', { name: /^Near Bar,/ });
  const { camera } = getMapProps();

  fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [
    { translationY: 120 },
  ]);

  await waitFor(() => expect(screen.queryByText('Near Bar')).not.toBeOnTheScreen());
  expect(getMapProps().camera).toBe(camera);
});

test('pressing two bars at identical coordinates offers both', async () => {
  const upstairs = await createBar({ name: 'Upstairs' });
  const downstairs = await createBar({ name: 'Downstairs' });
  await launchApp(createTestPhone());
  await screen.findByRole('button', { name: 'Pin: Upstairs' });

  act(() => getMapProps().onPinsPress?.([upstairs.id, downstairs.id]));

  expect(screen.getByRole('button', { name: 'Upstairs, ££' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Downstairs, ££' })).toBeOnTheScreen();
});

test('Locate me sends the map a new camera at the phone', async () => {
  await launchApp(createTestPhone());
  await waitFor(() => expect(getMapProps().userPosition).toEqual(SOHO_POSITION));
  const { camera } = getMapProps();

  await pressButton('Locate me');

  expect(getMapProps().camera).not.toBe(camera);
  expect(getMapProps().camera).toMatchObject({ centre: SOHO_POSITION });
});

test('a build without a map shows the list with an explanation', async () => {
  await createBar({ name: 'Violet Ledger' });

  await launchApp(createTestPhone({ MapView: null }));

  expect(await findListedBarNames()).toEqual(['Violet Ledger']);
  expect(screen.getByText('The map isn’t available')).toBeOnTheScreen();
});
