import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useRuntime } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import type { ProviderSignIn } from '../../lib/services';

interface GoogleSignInProps {
  provider: ProviderSignIn;
  isDisabled: boolean;
  onSignedIn: () => void;
}

export function GoogleSignIn({ provider, isDisabled, onSignedIn }: GoogleSignInProps): ReactNode {
  const { account } = useRuntime();
  const signIn = useAsyncAction(async () => {
    const isSignedIn = await account.signInWithProvider(provider);
    if (isSignedIn) {
      onSignedIn();
    }
  });
  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {translate('auth.or')}
      </AppText>
      <Button
        label={translate('auth.continueWithGoogle')}
        variant="secondary"
        isBusy={signIn.isRunning}
        isDisabled={isDisabled}
        onPress={signIn.run}
      />
    </>
  );
}
