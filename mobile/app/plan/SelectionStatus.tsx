import { MAX_PLAN_BARS, MIN_PLAN_BARS } from '@bramble/core';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { translate } from '../../lib/i18n';

interface SelectionStatusProps {
  barCount: number;
  errorMessage: string | undefined;
}

/** Sits in the footer, so that it stays visible however long the list of bars is. */
export function SelectionStatus({ barCount, errorMessage }: SelectionStatusProps): ReactNode {
  if (errorMessage !== undefined) {
    return <ErrorText message={errorMessage} align="center" />;
  }
  return (
    <AppText
      accessibilityLiveRegion="polite"
      variant="caption"
      color="textSecondary"
      align="center"
    >
      {barCount < MIN_PLAN_BARS
        ? translate('plan.form.barRange', { min: MIN_PLAN_BARS, max: MAX_PLAN_BARS })
        : translate('plan.form.selectedCount', { barCount })}
    </AppText>
  );
}
