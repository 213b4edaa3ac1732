import type { ReactNode } from 'react';

import { AccountMenu } from './AccountMenu';
import { GuestSettings } from './GuestSettings';
import { MemberSettings } from './MemberSettings';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useUserId } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';

export function ProfileScreen(): ReactNode {
  const userId = useUserId();
  return (
    // The key resets the scroll position on sign-in and sign-out.
    <Screen
      key={userId}
      header={<TabHeader title={translate('common.tabs.profile')} />}
      layout="scroll"
    >
      {userId === null ? <GuestSettings /> : <MemberSettings />}
      <AccountMenu />
    </Screen>
  );
}
