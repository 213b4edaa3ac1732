import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useNotificationPermission } from '../../lib/hooks/useDevice';
import { useRuntime } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { enableNotifications } from '../../lib/notifications/permission';

/** Renders nothing while the permission is granted or being read. */
export function NotificationPermissionBanner(): ReactNode {
  const runtime = useRuntime();
  const permission = useNotificationPermission();
  const permissionRequest = useAsyncAction(() => enableNotifications(runtime));
  if (permission === null || permission === 'granted') {
    return null;
  }
  const label = translate(
    permission === 'blocked' ? 'common.openSettings' : 'profile.notifications.off.action',
  );
  return (
    <Banner
      icon={BellOff}
      iconColor="warning"
      title={translate('profile.notifications.off.title')}
      message={translate('profile.notifications.off.message')}
      action={{ label, onPress: permissionRequest.run }}
    />
  );
}
