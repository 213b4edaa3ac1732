import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useAppStore, useRuntime } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { useTheme } from '../../lib/theme';

/** Signs out at once, or asks first when the queue holds unsent actions. */
export function SignOutRow(): ReactNode {
  const { colors } = useTheme();
  const signOut = useAsyncAction(useRuntime().account.signOut);
  const unsentCount = useAppStore('member', ({ pendingTargets }) => pendingTargets.size);
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function requestSignOut(): void {
    if (unsentCount > 0) {
      setIsWarningOpen(true);
    } else {
      signOut.run();
    }
  }

  function confirmSignOut(): void {
    setIsWarningOpen(false);
    signOut.run();
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        title={translate('profile.signOut.action')}
        trailing={signOut.isRunning ? <ActivityIndicator color={colors.accent} /> : null}
        onPress={requestSignOut}
      />
      {isWarningOpen && (
        <ConfirmSheet
          title={translate('profile.signOut.title', { count: unsentCount })}
          message={translate('profile.signOut.message')}
          confirmLabel={translate('profile.signOut.confirm')}
          cancelLabel={translate('profile.signOut.cancel')}
          onConfirm={confirmSignOut}
          onCancel={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
