import type { LatLng } from '@bramble/core';

import {
  createFakePermission,
  type FakePermission,
  type FakePermissionOptions,
} from './fakePermission';
import type { LocationService } from '../../mobile/lib/services';

const SOHO: LatLng = { lat: 51.5122, lng: -0.134 };

interface FakeLocationOptions extends FakePermissionOptions {
  position?: LatLng;
}

export interface FakeLocation extends LocationService, FakePermission {
  setPosition: (position: LatLng) => void;
}

export function createFakeLocation(options: FakeLocationOptions = {}): FakeLocation {
  const permission = createFakePermission(options);
  let currentPosition = options.position ?? SOHO;

  async function getPosition(): Promise<LatLng> {
    const status = await permission.getPermission();
    if (status !== 'granted') {
      throw new Error(`Location permission is "${status}"; expected "granted"`);
    }
    return currentPosition;
  }

  return {
    ...permission,
    getLastKnownPosition: getPosition,
    getCurrentPosition: getPosition,
    setPosition: (position) => {
      currentPosition = position;
    },
  };
}
