import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { translate } from '../lib/i18n';

type FailureCause = 'offline' | 'error';

interface LoadFailureProps {
  cause: FailureCause;
  onRetry: () => void;
}

function describeFailure(cause: FailureCause): {
  icon: LucideIcon;
  title: string;
  message: string;
} {
  return {
    icon: cause === 'offline' ? WifiOff : TriangleAlert,
    title: translate(`common.${cause}State.title`),
    message: translate(`common.${cause}State.message`),
  };
}

/** The state of a screen whose content is neither cached nor loadable. */
export function LoadFailure({ cause, onRetry }: LoadFailureProps): ReactNode {
  return (
    <EmptyState
      {...describeFailure(cause)}
      action={{ label: translate('common.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}

/** The same state for one part of a screen. */
export function LoadFailureBanner({
  cause,
  onRetry,
  style,
}: LoadFailureProps & Pick<ViewProps, 'style'>): ReactNode {
  return (
    <Banner
      {...describeFailure(cause)}
      iconColor="warning"
      action={{ label: translate('common.retry'), onPress: onRetry }}
      style={style}
    />
  );
}
