import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { translate } from '../lib/i18n';

/** The fallback of the root error boundary. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen header={null} layout="fill">
      <EmptyState
        icon={TriangleAlert}
        title={translate('common.crash.title')}
        message={translate('common.crash.message')}
        action={{ label: translate('common.retry'), icon: RefreshCw, onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
