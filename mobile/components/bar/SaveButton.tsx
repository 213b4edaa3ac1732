import type { Bar } from '@bramble/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';

import { useEnqueueAction } from '../../lib/hooks/useMember';
import { usePerformIntent } from '../../lib/hooks/usePerformIntent';
import { useAppStore } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { IconButton, type IconButtonProps } from '../IconButton';

interface SaveButtonProps extends Pick<IconButtonProps, 'variant' | 'style'> {
  bar: Bar;
}

export function SaveButton({ bar, ...buttonProps }: SaveButtonProps): ReactNode {
  const isSaved = useAppStore('member', ({ data }) =>
    data.savedBars.some(({ barId }) => barId === bar.id),
  );
  const performIntent = usePerformIntent();
  const enqueueAction = useEnqueueAction();

  function toggleSaved(): void {
    if (isSaved) {
      enqueueAction({ type: 'unsaveBar', barId: bar.id });
    } else {
      performIntent({ type: 'saveBar', barId: bar.id });
    }
  }

  return (
    <IconButton
      icon={Bookmark}
      isFilled={isSaved}
      color={isSaved ? 'accent' : 'textSecondary'}
      accessibilityLabel={translate(isSaved ? 'bar.unsave' : 'bar.save', { name: bar.name })}
      onPress={toggleSaved}
      {...buttonProps}
    />
  );
}
