import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import type { EditorQuery } from './useEditorData';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailure } from '../../components/LoadFailure';
import { translate } from '../../lib/i18n';

interface EditorFallbackProps {
  query: EditorQuery;
  skeleton: ReactNode;
}

/** The loading, error and offline states of the console and its forms. */
export function EditorFallback({ query, skeleton }: EditorFallbackProps): ReactNode {
  if (query.failure === null) {
    return skeleton;
  }
  if (query.failure === 'error') {
    return <LoadFailure cause="error" onRetry={query.refresh} />;
  }
  return (
    <EmptyState
      icon={WifiOff}
      title={translate('editor.offline.title')}
      message={translate('editor.offline.message')}
      action={{ label: translate('common.retry'), icon: RefreshCw, onPress: query.refresh }}
    />
  );
}
