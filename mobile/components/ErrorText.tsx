import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

interface ErrorTextProps extends Pick<AppTextProps, 'variant' | 'align' | 'style'> {
  message: string;
}

/** A form error. It announces itself, because phones do not read out the alert role. */
export function ErrorText({ message, ...textProps }: ErrorTextProps): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <AppText role="alert" variant="caption" color="error" {...textProps}>
      {message}
    </AppText>
  );
}
