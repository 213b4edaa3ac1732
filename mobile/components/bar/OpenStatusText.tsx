import type { OpenStatus } from '@bramble/core';
import type { ReactNode } from 'react';

import { describeOpenStatus } from '../../lib/i18n/bars';
import type { ColorName } from '../../lib/theme';
import { AppText } from '../AppText';

const STATUS_COLORS: Record<OpenStatus['kind'], ColorName> = {
  open: 'success',
  alwaysOpen: 'success',
  closingSoon: 'warning',
  closed: 'error',
  unlisted: 'textSecondary',
};

interface OpenStatusTextProps {
  status: OpenStatus;
  variant: 'body' | 'caption';
}

export function OpenStatusText({ status, variant }: OpenStatusTextProps): ReactNode {
  const { label, detail } = describeOpenStatus(status);
  return (
    <AppText variant={variant} color="textSecondary">
      <AppText variant={`${variant}Bold`} color={STATUS_COLORS[status.kind]}>
        {label}
      </AppText>
      {detail !== undefined && ` · ${detail}`}
    </AppText>
  );
}
