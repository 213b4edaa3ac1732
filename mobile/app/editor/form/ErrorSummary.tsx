import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../../../components/AppText';
import { translate, type TranslationKey } from '../../../lib/i18n';

interface ErrorSummaryProps {
  labelKey: TranslationKey;
}

/** Names an invalid field in the footer. A toast would cover the field that it names. */
export function ErrorSummary({ labelKey }: ErrorSummaryProps): ReactNode {
  const message = translate('editor.form.checkField', { label: translate(labelKey) });
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <AppText role="alert" variant="captionBold" color="error" align="center">
      {message}
    </AppText>
  );
}
