import type { ReactNode } from 'react';

import type { ItemStatus } from './itemSummaries';
import { Badge } from '../../components/Badge';
import { translate } from '../../lib/i18n';
import type { ColorName } from '../../lib/theme';

const STATUS_COLORS: Record<ItemStatus, ColorName> = {
  draft: 'warning',
  published: 'success',
  cancelled: 'error',
  archived: 'textSecondary',
};

interface StatusBadgeProps {
  status: ItemStatus;
}

export function StatusBadge({ status }: StatusBadgeProps): ReactNode {
  return <Badge label={translate(`editor.status.${status}`)} color={STATUS_COLORS[status]} />;
}
