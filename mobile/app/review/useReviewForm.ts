import { saveReviewRequestSchema, type ReviewFields } from '@bramble/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { UNSET_RATING } from './RatingField';
import { useOwnReview, useReviewDraft } from './useOwnReview';
import { useClock } from '../../lib/hooks/useDevice';
import { getValidationMessage } from '../../lib/i18n/validationMessages';

/** A form that is pre-filled from the member's rejected draft or, without one, their review. */
export function useReviewForm(barId: string): UseFormReturn<ReviewFields> {
  const draft = useReviewDraft(barId);
  const ownReview = useOwnReview(barId);
  // Fixed at mount, so that midnight does not change the date of an open form.
  const [defaultVisitDate] = useState(useClock().londonTime.date);
  const emptyFields = { rating: UNSET_RATING, text: '', visitDate: defaultVisitDate };
  const { rating, text, visitDate } = draft ?? ownReview ?? emptyFields;

  return useForm({
    resolver: zodResolver(saveReviewRequestSchema, { error: getValidationMessage }),
    mode: 'onChange',
    // Just after sign-in the review arrives late, and fills only the fields that are unedited.
    values: { barId, rating, text, visitDate },
    resetOptions: { keepDirtyValues: true },
  });
}
