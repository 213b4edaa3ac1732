import { MAX_PLAN_BARS, MIN_PLAN_BARS } from '@bramble/core';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { translate } from '../../lib/i18n';

interface SelectionStatusProps {
  barCount: number;
  errorMessage: string | undefined;
}

/** Sits in the footer, so that it stays visible however long the list of bars is. */
export function SelectionStatus({ barCount, errorMessage }: SelectionStatusProps): ReactNode {
  if (errorMessage !== undefined) {
    return (
      <AppText role="alert" variant="caption" color="error" align="center">
        {errorMessage}
      </AppText>
    );
  }
  return (
    <AppText aria-live="polite" variant="caption" color="textSecondary" align="center">
      {barCount < MIN_PLAN_BARS
        ? translate('plan.form.barRange', { min: MIN_PLAN_BARS, max: MAX_PLAN_BARS })
        : translate('plan.form.selectedCount', { barCount })}
    </AppText>
  );
}
