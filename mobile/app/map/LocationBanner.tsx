import { isNearLondon } from '@bramble/core';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';

import { useLocateUser } from './useLocateUser';
import { Banner } from '../../components/Banner';
import { useAppStore } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';

/** Says why distances are missing. Renders nothing while the position is known or being read. */
export function LocationBanner(): ReactNode {
  const { permission, position, isLocating } = useAppStore('location', (location) => location);
  const locateUser = useLocateUser();

  if (permission === null) {
    return null;
  }
  if (permission !== 'granted') {
    return (
      <Banner
        icon={LocateOff}
        title={translate('map.location.off.title')}
        message={translate('map.location.off.message')}
        action={{ label: translate('map.location.off.action'), onPress: locateUser }}
      />
    );
  }
  if (position === null && !isLocating) {
    return (
      <Banner
        icon={LocateOff}
        title={translate('map.location.unavailable.title')}
        message={translate('map.location.unavailable.message')}
        action={{ label: translate('common.retry'), onPress: locateUser }}
      />
    );
  }
  if (position !== null && !isNearLondon(position)) {
    return (
      <Banner
        icon={Plane}
        title={translate('map.location.far.title')}
        message={translate('map.location.far.message')}
      />
    );
  }
  return null;
}
