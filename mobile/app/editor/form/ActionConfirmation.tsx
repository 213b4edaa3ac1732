import type { ReactNode } from 'react';

import type { ItemActions } from './useItemActions';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { translate } from '../../../lib/i18n';

interface ActionConfirmationProps<Fields> {
  actions: ItemActions<Fields>;
}

export function ActionConfirmation<Fields>({
  actions: { confirmation, isRunning, runAction, dismissConfirmation },
}: ActionConfirmationProps<Fields>): ReactNode {
  if (confirmation === null) {
    return null;
  }
  const { action, messageKey } = confirmation;
  return (
    <ConfirmSheet
      title={translate(`editor.actions.${action.type}.question`)}
      message={translate(messageKey)}
      confirmLabel={translate(`editor.actions.${action.type}.confirm`)}
      cancelLabel={translate('editor.form.dismiss')}
      isDestructive={action.type === 'archive' || action.type === 'cancel'}
      isBusy={isRunning}
      onConfirm={() => runAction(action)}
      onCancel={dismissConfirmation}
    />
  );
}
