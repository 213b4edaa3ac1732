import * as Location from 'expo-location';

import { phoneLocation } from './location';

jest.mock('expo-location');

const SOHO_FIX = { coords: { latitude: 51.5122, longitude: -0.134 } };

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])(
  'getPermission maps status %s with canAskAgain %s to %s',
  async (status, canAskAgain, expected) => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status, canAskAgain });

    expect(await phoneLocation.getPermission()).toBe(expected);
  },
);

test('requestPermission returns the answer to the foreground prompt', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status: 'granted' });

  expect(await phoneLocation.requestPermission()).toBe('granted');
});

test.each([
  [SOHO_FIX, { lat: 51.5122, lng: -0.134 }],
  [null, null],
])('getLastKnownPosition maps %j to %j', async (fix, expected) => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(fix);

  expect(await phoneLocation.getLastKnownPosition()).toEqual(expected);
});

test('getLastKnownPosition accepts a fix of at most ten minutes', async () => {
  await phoneLocation.getLastKnownPosition();

  expect(Location.getLastKnownPositionAsync).toHaveBeenLastCalledWith({ maxAge: 600_000 });
});

test('getCurrentPosition returns the coordinates of a new fix', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(SOHO_FIX);

  expect(await phoneLocation.getCurrentPosition()).toEqual({ lat: 51.5122, lng: -0.134 });
});
