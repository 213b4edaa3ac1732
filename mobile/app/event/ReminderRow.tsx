import type { ReminderStatus } from '@bramble/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useUpdatePreference } from '../../lib/hooks/useMember';
import { useRuntime } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { formatReminderTimes } from '../../lib/i18n/events';
import { enableNotifications } from '../../lib/notifications/permission';

interface ReminderRowProps {
  status: ReminderStatus;
}

/** Tells a follower when they are reminded, or why they are not and how to change that. */
export function ReminderRow({ status: { kind, reminders } }: ReminderRowProps): ReactNode {
  const runtime = useRuntime();
  const updatePreference = useUpdatePreference();
  const permissionRequest = useAsyncAction(() => enableNotifications(runtime));

  function enableReminders(): void {
    updatePreference('notifyReminders', true);
  }

  const title = translate(`events.reminders.${kind}.title`);
  if (kind === 'scheduled') {
    return <ListRow icon={BellRing} title={title} subtitle={formatReminderTimes(reminders)} />;
  }
  return (
    <ListRow
      icon={BellOff}
      title={title}
      subtitle={translate(`events.reminders.${kind}.message`)}
      trailing={
        kind !== 'passed' && (
          <TextButton
            label={translate('events.reminders.turnOn')}
            accessibilityLabel={translate(`events.reminders.${kind}.action`)}
            variant="captionBold"
            onPress={kind === 'disabled' ? enableReminders : permissionRequest.run}
          />
        )
      }
    />
  );
}
