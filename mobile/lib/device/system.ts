import type { LatLng } from '@bramble/core';
import { Linking, Platform, Share } from 'react-native';

import type { SystemService, TravelMode } from '../services';

const APPLE_MAPS_MODE_FLAGS: Record<TravelMode, string> = { walking: 'w', transit: 'r' };

/** A geo: URL has no travelMode, but opens in whichever maps app the user prefers. */
function buildDirectionsUrl(
  { lat, lng, name }: LatLng & { name: string },
  travelMode: TravelMode,
): string {
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URL.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=${APPLE_MAPS_MODE_FLAGS[travelMode]}&q=${label}`
    : `geo:0,0?q=${lat},${lng}(${label})`;
}

export const phoneSystem: SystemService = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  openDirections: async (destination, travelMode = 'walking') => {
    await Linking.openURL(buildDirectionsUrl(destination, travelMode));
  },
  openSettings: () => Linking.openSettings(),
};
