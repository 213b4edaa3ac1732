import { getEventPhase, shouldNotifyFollowers, type EventFields } from '@bramble/core';

import type { TranslationKey } from '../../../lib/i18n';
import type { ItemAction, StoredItem } from '../form/formDefinition';

export function getEventConfirmationKey(
  action: ItemAction<EventFields>,
  storedEvent: StoredItem<EventFields> | undefined,
): TranslationKey | null {
  const now = new Date();
  const isPublished = storedEvent?.status === 'published';
  switch (action.type) {
    case 'save':
      return isPublished && shouldNotifyFollowers(storedEvent, action.fields, now)
        ? 'editor.events.confirmations.change'
        : null;
    case 'publish':
      return `editor.events.confirmations.${storedEvent?.pushedAt ? 'republish' : 'publish'}`;
    case 'archive':
    case 'cancel':
      return isPublished && getEventPhase(storedEvent, now) !== 'ended'
        ? 'editor.events.confirmations.unpublish'
        : 'editor.events.confirmations.unpublishUnlisted';
  }
}
