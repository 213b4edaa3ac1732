import type { LatLng } from '@bramble/core';
import { Linking, Platform, Share } from 'react-native';

import type { SystemService } from '../services';

function buildDirectionsUrl({ lat, lng, name }: LatLng & { name: string }): string {
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URL.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w&q=${label}`
    : `geo:0,0?q=${lat},${lng}(${label})`;
}

export const phoneSystem: SystemService = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  openDirections: async (destination) => {
    await Linking.openURL(buildDirectionsUrl(destination));
  },
  openSettings: () => Linking.openSettings(),
};
