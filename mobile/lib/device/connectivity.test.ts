import NetInfo from '@react-native-community/netinfo';

import { createPhoneConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('createPhoneConnectivity disables reachability polling', () => {
  createPhoneConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: null, isInternetReachable: null }, true],
])('subscribe reports the state %j as %s', (state, expected) => {
  const listener = jest.fn();
  createPhoneConnectivity().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});
