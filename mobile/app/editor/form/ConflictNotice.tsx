import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { translate } from '../../../lib/i18n';
import { fontScaleLimits } from '../../../lib/theme';

interface ConflictNoticeProps {
  onKeepEdits: () => void;
  onDiscardEdits: () => void;
}

/** Replaces the submit buttons after the server refuses a save with revisionConflict. */
export function ConflictNotice({ onKeepEdits, onDiscardEdits }: ConflictNoticeProps): ReactNode {
  const title = translate('editor.form.conflict.title');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <>
      <View accessible role="alert">
        <AppText variant="bodyBold" color="error" maxFontSizeMultiplier={fontScaleLimits.compact}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {translate('editor.form.conflict.message')}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label={translate('editor.form.conflict.dropEdits')}
          variant="secondary"
          onPress={onDiscardEdits}
        />
        <Button label={translate('editor.form.conflict.keepEdits')} onPress={onKeepEdits} />
      </ButtonRow>
    </>
  );
}
