import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { usePerformIntent } from '../../lib/hooks/usePerformIntent';
import type { MemberIntent } from '../../lib/navigation/routes';

/**
 * Returns the function that closes Sign In and performs intent once. It does nothing after the
 * screen has been closed, which cancels the intent.
 */
export function useCompleteSignIn(intent: MemberIntent | undefined): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const performIntent = usePerformIntent();
  const [isSignedIn, setIsSignedIn] = useState(false);

  const resumeIntent = useEffectEvent(() => {
    navigation.goBack();
    if (intent !== undefined) {
      performIntent(intent);
    }
  });

  // An intent can open a member's route, which exists only after RootNavigator has re-rendered.
  useEffect(() => {
    if (isSignedIn && isFocused) {
      resumeIntent();
    }
  }, [isSignedIn, isFocused]);

  return () => setIsSignedIn(true);
}
