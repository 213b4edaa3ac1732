import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from './Badge';
import { Icon } from './Icon';
import { useIsOffline } from '../lib/hooks/useDevice';
import { translate } from '../lib/i18n';

interface OfflineLabelProps {
  /** For a toolbar that has no room for the word. */
  isIconOnly?: boolean;
}

/** Renders nothing while the app is online. */
export function OfflineLabel({ isIconOnly = false }: OfflineLabelProps): ReactNode {
  const isOffline = useIsOffline();
  const label = translate('common.offline');
  if (!isOffline) {
    return null;
  }
  if (isIconOnly) {
    return (
      <View accessible role="img" aria-label={label}>
        <Icon icon={WifiOff} size="sm" color="warning" />
      </View>
    );
  }
  return <Badge label={label} color="warning" icon={WifiOff} isOutlined />;
}
