import type { LatLng } from '@bramble/core';

import { POSITION_TIMEOUT_MS, refreshLocation } from './location';
import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { SOHO_POSITION } from '../../../tests/support/builders';
import { captureWarnings } from '../../../tests/support/warnings';
import type { Services } from '../services';
import { createStores } from '../stores';

function startHangingRequest(lastKnownPosition: LatLng | null) {
  const stores = createStores();
  const location = {
    ...createFakeLocation({ permission: 'granted' }),
    getLastKnownPosition: async () => lastKnownPosition,
    getCurrentPosition: () => new Promise<LatLng>(() => {}),
  };
  refreshLocation({ services: { location } as unknown as Services, stores });
  return stores.location;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the last known position is used while the position request hangs', async () => {
  const locationStore = startHangingRequest(SOHO_POSITION);

  await jest.advanceTimersByTimeAsync(0);

  expect(locationStore.getState().position).toEqual(SOHO_POSITION);
});

test('a position request that hangs ends at the timeout', async () => {
  captureWarnings();
  const locationStore = startHangingRequest(null);

  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(locationStore.getState()).toEqual({
    permission: 'granted',
    position: null,
    isLocating: false,
  });
});
