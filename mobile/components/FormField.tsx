import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { translate } from '../lib/i18n';

export interface FormFieldProps {
  label: string;
  isOptional?: boolean;
  /** Shown under the control until errorMessage replaces it. */
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a form control and the message under it. */
export function FormField({
  label,
  isOptional = false,
  hint,
  errorMessage,
  children,
}: FormFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="bodyBold">
        {label}
        {isOptional && <AppText color="textSecondary"> {translate('common.optional')}</AppText>}
      </AppText>
      {children}
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
