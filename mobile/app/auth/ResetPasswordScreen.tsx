import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AuthLayout } from './AuthLayout';
import { resetPasswordSchema } from './authSchemas';
import { EMAIL_FIELD_PROPS } from './fieldProps';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { PhotoFan } from '../../components/PhotoFan';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useRuntime } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { getValidationMessage } from '../../lib/i18n/validationMessages';
import type { StackScreenProps } from '../../lib/navigation/routes';
import { spacing } from '../../lib/theme';

const ARTWORK_HEIGHT_PT = 140;

export function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ResetPassword'>): ReactNode {
  const { account } = useRuntime();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordSchema, { error: getValidationMessage }),
    defaultValues: { email: route.params.email },
  });
  const submission = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await account.resetPassword(email);
      setRecipientEmail(email);
    }),
  );

  if (recipientEmail !== null) {
    return (
      <AuthLayout
        title={translate('auth.reset.sentTitle')}
        subtitle={translate('auth.reset.sentSubtitle')}
        dismissal="back"
      >
        <View style={styles.artwork}>
          <PhotoFan
            photoSet="alerts"
            height={ARTWORK_HEIGHT_PT}
            borderColor="background"
            icon={Mail}
          />
        </View>
        <AppText role="alert" align="center">
          {translate('auth.reset.sentMessage', { email: recipientEmail })}
        </AppText>
        <Button label={translate('auth.reset.backToSignIn')} onPress={() => navigation.goBack()} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={translate('auth.reset.title')}
      subtitle={translate('auth.reset.subtitle')}
      dismissal="back"
    >
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submission.run()}
      />
      <Button
        label={translate('auth.reset.submit')}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', marginVertical: spacing.lg },
});
