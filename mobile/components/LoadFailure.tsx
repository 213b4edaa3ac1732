import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { translate } from '../lib/i18n';

interface LoadFailureProps {
  cause: 'offline' | 'error';
  onRetry: () => void;
}

/** The state of a screen whose content is neither cached nor loadable. */
export function LoadFailure({ cause, onRetry }: LoadFailureProps): ReactNode {
  return (
    <EmptyState
      icon={cause === 'offline' ? WifiOff : TriangleAlert}
      title={translate(`common.${cause}State.title`)}
      message={translate(`common.${cause}State.message`)}
      action={{ label: translate('common.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}
