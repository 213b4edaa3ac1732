import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FormField, type FormFieldProps } from './FormField';
import { Icon } from './Icon';
import { createThemedStyles, radii, sizes, spacing } from '../lib/theme';

export interface TextFieldProps
  extends Omit<AppTextInputProps, 'onFocus'>, Omit<FormFieldProps, 'children'> {
  icon?: LucideIcon;
  /** A control at the end of the field, such as an IconButton. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isOptional,
  hint,
  errorMessage,
  icon,
  trailing,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} isOptional={isOptional} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          errorMessage !== undefined && styles.invalidFrame,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <AppTextInput
          aria-label={label}
          // iOS moves a multiline input above the keyboard only when it does not scroll itself.
          scrollEnabled={inputProps.multiline ? false : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            !trailing && styles.fullWidthInput,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.error },
  fullWidthInput: { paddingRight: 14 },
  multilineInput: {
    minHeight: 150,
    paddingVertical: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
