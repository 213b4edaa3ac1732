import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { AuthLayout } from './AuthLayout';
import { AUTH_SCHEMAS, type AuthMode, type AuthValues } from './authSchemas';
import { CredentialFields } from './CredentialFields';
import { GoogleSignIn } from './GoogleSignIn';
import { useAuthSubtitle } from './useAuthSubtitle';
import { useCompleteSignIn } from './useCompleteSignIn';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextButton } from '../../components/TextButton';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useRuntime } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { getValidationMessage } from '../../lib/i18n/validationMessages';
import type { StackScreenProps } from '../../lib/navigation/routes';
import { spacing } from '../../lib/theme';

const MODES: AuthMode[] = ['signIn', 'register'];

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>): ReactNode {
  const intent = route.params?.intent;
  const { account, services } = useRuntime();
  const completeSignIn = useCompleteSignIn(intent);
  const [mode, setMode] = useState<AuthMode>('signIn');
  const subtitle = useAuthSubtitle(mode, intent);
  const form = useForm<AuthValues>({
    resolver: zodResolver(AUTH_SCHEMAS[mode], { error: getValidationMessage }),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submission = useAsyncAction(form.handleSubmit(submitCredentials));

  async function submitCredentials({ displayName, ...credentials }: AuthValues): Promise<void> {
    Keyboard.dismiss();
    if (mode === 'register') {
      await account.register(credentials, displayName);
    } else {
      await account.signIn(credentials);
    }
    completeSignIn();
  }

  function selectMode(nextMode: AuthMode): void {
    form.clearErrors();
    setMode(nextMode);
  }

  return (
    <AuthLayout title={translate(`auth.${mode}.title`)} subtitle={subtitle} dismissal="close">
      <SegmentedControl
        role="tab"
        accessibilityLabel={translate('auth.modes')}
        options={MODES.map((value) => ({ value, label: translate(`auth.${value}.tab`) }))}
        selectedValue={mode}
        onChange={selectMode}
      />
      <CredentialFields mode={mode} form={form} onSubmit={submission.run} />
      {mode === 'signIn' && (
        <TextButton
          label={translate('auth.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          style={styles.forgotPassword}
        />
      )}
      <Button
        label={translate(`auth.${mode}.submit`)}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
      {services.providerSignIn && (
        <GoogleSignIn
          provider={services.providerSignIn}
          isDisabled={submission.isRunning}
          onSignedIn={completeSignIn}
        />
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
