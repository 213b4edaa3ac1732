import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DeletedDataList } from './DeletedDataList';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useIsOffline } from '../../lib/hooks/useDevice';
import { useRuntime } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';

/** RootNavigator removes this screen when the deletion signs the member out. */
export function DeleteAccountScreen(): ReactNode {
  const isOffline = useIsOffline();
  const deletion = useAsyncAction(useRuntime().account.deleteAccount);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.run();
  }

  return (
    <Screen
      header={<StackHeader title={translate('profile.deletion.title')} />}
      layout="scroll"
      footer={
        <Button
          label={translate('profile.deletion.submit')}
          variant="destructive"
          isBusy={deletion.isRunning}
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {isOffline && (
        <Banner
          icon={WifiOff}
          iconColor="warning"
          title={translate('profile.deletion.offline.title')}
          message={translate('profile.deletion.offline.message')}
        />
      )}
      <View>
        <SectionHeader title={translate('profile.deletion.heading')} />
        <AppText color="textSecondary">{translate('profile.deletion.introduction')}</AppText>
      </View>
      <DeletedDataList />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={translate('profile.deletion.confirmation.title')}
          message={translate('profile.deletion.confirmation.message')}
          confirmLabel={translate('profile.deletion.confirmation.confirm')}
          cancelLabel={translate('profile.deletion.confirmation.cancel')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
