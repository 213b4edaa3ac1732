import type { ReviewFields } from '@bramble/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { RatingField } from './RatingField';
import { ReviewedBarCard } from './ReviewedBarCard';
import { ReviewTextField } from './ReviewTextField';
import { useReviewForm } from './useReviewForm';
import { VisitDateField } from './VisitDateField';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useBar } from '../../lib/hooks/useCatalog';
import { useIsOffline } from '../../lib/hooks/useDevice';
import { useEnqueueAction } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';
import type { StackScreenProps } from '../../lib/navigation/routes';
import { showToast } from '../../lib/toast';

export function ReviewEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ReviewEditor'>): ReactNode {
  const { barId } = route.params;
  const bar = useBar(barId);
  const isOffline = useIsOffline();
  const enqueueAction = useEnqueueAction();
  const { control, handleSubmit, formState } = useReviewForm(barId);
  const scrollRef = useRef<ScrollView>(null);
  const [isSaved, setIsSaved] = useState(false);

  // The screen closes after a render, so that DiscardGuard is already disabled.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveReview(review: ReviewFields): void {
    enqueueAction({ type: 'saveReview', review });
    setIsSaved(true);
    const message = isOffline ? translate('reviews.form.savedOffline') : undefined;
    showToast('success', translate('reviews.form.saved'), message);
  }

  function scrollToFirstError({ rating }: FieldErrors<ReviewFields>): void {
    if (rating) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  const submit = useAsyncAction(() => handleSubmit(saveReview, scrollToFirstError)());

  return (
    <Screen
      layout="scroll"
      scrollRef={scrollRef}
      header={<StackHeader title={translate('reviews.form.title')} dismissal="close" />}
      footer={
        <Button
          label={translate('reviews.form.save')}
          isBusy={submit.isRunning || isSaved}
          onPress={submit.run}
        />
      }
    >
      {/* The form outlives a bar that is archived meanwhile, so that the text is not lost. */}
      {bar && <ReviewedBarCard bar={bar} />}
      <RatingField control={control} />
      <ReviewTextField control={control} />
      <VisitDateField control={control} />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
