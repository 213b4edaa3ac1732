import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextButton } from '../../../components/TextButton';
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
      <TextButton
        label={translate('editor.form.conflict.discardEdits')}
        color="error"
        onPress={onDiscardEdits}
      />
      {/* A repeated tap on Save lands on this button, so it is the one that loses nothing. */}
      <Button label={translate('editor.form.conflict.keepEdits')} onPress={onKeepEdits} />
    </>
  );
}
