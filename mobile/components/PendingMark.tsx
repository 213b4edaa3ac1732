import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Badge } from './Badge';
import { translate } from '../lib/i18n';

/** Marks an item whose change has not reached the server yet. */
export function PendingMark(): ReactNode {
  return <Badge label={translate('common.pending')} color="warning" icon={RefreshCw} />;
}
