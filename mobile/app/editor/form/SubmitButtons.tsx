import type { ReactNode } from 'react';

import type { ItemActionType } from './formDefinition';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useIsOffline } from '../../../lib/hooks/useDevice';
import { translate } from '../../../lib/i18n';
import type { ItemStatus } from '../itemSummaries';

interface SubmitButtonsProps {
  status: ItemStatus;
  canSave: boolean;
  isBusy: boolean;
  onPress: (type: ItemActionType) => void;
}

export function SubmitButtons({ status, canSave, isBusy, onPress }: SubmitButtonsProps): ReactNode {
  const isOffline = useIsOffline();
  const saveLabelKey = status === 'draft' ? 'editor.form.saveDraft' : 'editor.actions.save.label';
  return (
    <>
      {isOffline && (
        <AppText variant="caption" color="warning" align="center">
          {translate('editor.form.offline')}
        </AppText>
      )}
      <ButtonRow>
        <Button
          label={translate(saveLabelKey)}
          variant={status === 'published' ? 'primary' : 'secondary'}
          isBusy={isBusy}
          isDisabled={isOffline || !canSave}
          onPress={() => onPress('save')}
        />
        {status !== 'published' && (
          <Button
            label={translate('editor.actions.publish.label')}
            isDisabled={isOffline || isBusy}
            onPress={() => onPress('publish')}
          />
        )}
      </ButtonRow>
    </>
  );
}
