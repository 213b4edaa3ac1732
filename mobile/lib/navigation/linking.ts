import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from './routes';

const LINK_PREFIX = 'bramble://';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Map: '', Calendar: 'calendar', Guide: 'guide', Profile: 'profile' } },
      BarDetail: 'bar/:barId',
      EventDetail: 'event/:eventId',
    },
  },
};

export function buildDeepLink(itemType: 'bar' | 'event', id: string): string {
  return `${LINK_PREFIX}${itemType}/${encodeURIComponent(id)}`;
}
