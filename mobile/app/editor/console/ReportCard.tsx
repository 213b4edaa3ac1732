import type { Review } from '@bramble/core';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ReviewCard } from '../../../components/review/ReviewCard';
import { callFunction } from '../../../lib/api/callables';
import { useAsyncAction } from '../../../lib/hooks/useAsyncAction';
import { useServices } from '../../../lib/hooks/useRuntime';
import { translate } from '../../../lib/i18n';
import { showToast } from '../../../lib/toast';

interface ReportCardProps {
  review: Review;
  barName: string;
}

export function ReportCard({ review, barName }: ReportCardProps): ReactNode {
  const { firebase } = useServices();
  const [isConfirmingHide, setIsConfirmingHide] = useState(false);

  async function moderateReview(callableName: 'hideReview' | 'keepReview'): Promise<void> {
    try {
      await callFunction(firebase, callableName, { reviewId: review.id });
    } finally {
      setIsConfirmingHide(false);
    }
    showToast('success', translate(`editor.reports.success.${callableName}`));
  }

  const keepAction = useAsyncAction(() => moderateReview('keepReview'));
  const hideAction = useAsyncAction(() => moderateReview('hideReview'));

  return (
    <ReviewCard
      review={review}
      badges={
        <AppText variant="overline" color="accent">
          {barName}
        </AppText>
      }
    >
      <ButtonRow>
        <Button
          label={translate('editor.reports.keep')}
          variant="secondary"
          icon={Check}
          isBusy={keepAction.isRunning}
          isDisabled={hideAction.isRunning}
          onPress={keepAction.run}
        />
        <Button
          label={translate('editor.reports.hide')}
          variant="destructive"
          icon={EyeOff}
          isDisabled={keepAction.isRunning}
          onPress={() => setIsConfirmingHide(true)}
        />
      </ButtonRow>
      {isConfirmingHide && (
        <ConfirmSheet
          isDestructive
          title={translate('editor.reports.confirmation.title')}
          message={translate('editor.reports.confirmation.message')}
          confirmLabel={translate('editor.reports.confirmation.action')}
          isBusy={hideAction.isRunning}
          onConfirm={hideAction.run}
          onCancel={() => setIsConfirmingHide(false)}
        />
      )}
    </ReviewCard>
  );
}
