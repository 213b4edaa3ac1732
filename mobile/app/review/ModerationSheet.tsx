import type { Review } from '@bramble/core';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { callFunction } from '../../lib/api/callables';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useEnqueueAction } from '../../lib/hooks/useMember';
import { useServices } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { showToast } from '../../lib/toast';

export interface ModerationRequest {
  type: 'report' | 'block';
  review: Review;
}

interface ModerationSheetProps {
  request: ModerationRequest;
  onClose: () => void;
}

/** Confirms, then performs, the report of a review or the block of its author. */
export function ModerationSheet({
  request: { type, review },
  onClose,
}: ModerationSheetProps): ReactNode {
  const { firebase } = useServices();
  const enqueueAction = useEnqueueAction();
  const name = review.authorName;

  const report = useAsyncAction(async () => {
    await callFunction(firebase, 'reportReview', { reviewId: review.id }).finally(onClose);
    showToast('success', translate('reviews.report.success'));
  });

  function blockAuthor(): void {
    enqueueAction({ type: 'blockUser', blockedUserId: review.userId, displayName: name });
    onClose();
    showToast('success', translate('reviews.block.success', { name }));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={translate(`reviews.${type}.title`, { name })}
      message={translate(`reviews.${type}.message`, { name })}
      confirmLabel={translate(`reviews.${type}.confirm`)}
      isBusy={report.isRunning}
      onConfirm={type === 'report' ? report.run : blockAuthor}
      onCancel={onClose}
    />
  );
}
