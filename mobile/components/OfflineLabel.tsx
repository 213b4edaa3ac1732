import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Badge } from './Badge';
import { useIsOffline } from '../lib/hooks/useDevice';
import { translate } from '../lib/i18n';

/** Renders nothing while the app is online. */
export function OfflineLabel(): ReactNode {
  const isOffline = useIsOffline();
  return (
    isOffline && (
      <Badge label={translate('common.offline')} color="warning" icon={WifiOff} isOutlined />
    )
  );
}
