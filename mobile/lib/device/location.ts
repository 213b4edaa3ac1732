import { type LatLng, MINUTE_MS } from '@bramble/core';
import * as Location from 'expo-location';

import type { LocationService } from '../services';
import { toPermissionStatus } from './permissions';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

function toLatLng({ coords }: Location.LocationObject): LatLng {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const phoneLocation: LocationService = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  getLastKnownPosition: async () => {
    const location = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return location && toLatLng(location);
  },
  getCurrentPosition: async () => {
    const location = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Closing Android's dialog foregrounds the app, which would request the position again.
      mayShowUserSettingsDialog: false,
    });
    return toLatLng(location);
  },
};
