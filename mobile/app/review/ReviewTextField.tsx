import { MAX_REVIEW_LENGTH, type ReviewFields } from '@bramble/core';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FormTextField } from '../../components/FormTextField';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

interface ReviewTextFieldProps {
  control: Control<ReviewFields>;
}

export function ReviewTextField({ control }: ReviewTextFieldProps): ReactNode {
  const { length } = useWatch({ control, name: 'text' });
  const counterValues = { length, limit: MAX_REVIEW_LENGTH };
  return (
    <View style={styles.field}>
      {/* No maxLength, which would silently truncate pasted text. */}
      <FormTextField
        control={control}
        name="text"
        label={translate('reviews.form.text')}
        placeholder={translate('reviews.form.textPlaceholder')}
        isOptional
        multiline
        style={styles.input}
      />
      <AppText
        aria-label={translate('reviews.form.characterCountLabel', counterValues)}
        variant="caption"
        color={length > MAX_REVIEW_LENGTH ? 'error' : 'textSecondary'}
        align="right"
      >
        {translate('reviews.form.characterCount', counterValues)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: { minHeight: 168 },
});
