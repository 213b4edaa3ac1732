import { getReminderIds } from '@bramble/core';

import { useEnqueueAction } from './useMember';

export function useFollowEvent(): (eventId: string) => void {
  const enqueueAction = useEnqueueAction();
  return (eventId) =>
    enqueueAction({ type: 'followEvent', eventId, reminderIds: getReminderIds(eventId, 'both') });
}
