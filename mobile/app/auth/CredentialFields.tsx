import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { MIN_PASSWORD_LENGTH, type AuthMode, type AuthValues } from './authSchemas';
import { DISPLAY_NAME_FIELD_PROPS, EMAIL_FIELD_PROPS } from './fieldProps';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { translate } from '../../lib/i18n';

interface CredentialFieldsProps {
  mode: AuthMode;
  form: UseFormReturn<AuthValues>;
  onSubmit: () => void;
}

export function CredentialFields({ mode, form, onSubmit }: CredentialFieldsProps): ReactNode {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isRegistering = mode === 'register';
  return (
    <>
      {isRegistering && (
        <FormTextField
          {...DISPLAY_NAME_FIELD_PROPS}
          control={form.control}
          name="displayName"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={translate('auth.password')}
        hint={
          isRegistering ? translate('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH }) : undefined
        }
        icon={Lock}
        secureTextEntry={!isPasswordVisible}
        autoComplete={isRegistering ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            color="textSecondary"
            accessibilityLabel={translate(
              isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
}
