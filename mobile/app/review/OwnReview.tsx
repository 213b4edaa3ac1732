import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ReviewActions } from './ReviewActions';
import { useOwnReview } from './useOwnReview';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PendingMark } from '../../components/PendingMark';
import { ReviewCard } from '../../components/review/ReviewCard';
import { TextButton } from '../../components/TextButton';
import { useEnqueueAction, useIsPending } from '../../lib/hooks/useMember';
import { usePerformIntent } from '../../lib/hooks/usePerformIntent';
import { translate } from '../../lib/i18n';

interface OwnReviewProps {
  barId: string;
}

function OwnReviewActions({ barId }: OwnReviewProps): ReactNode {
  const performIntent = usePerformIntent();
  const enqueueAction = useEnqueueAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteReview(): void {
    setIsConfirming(false);
    enqueueAction({ type: 'deleteReview', barId });
  }

  return (
    <ReviewActions>
      <TextButton
        label={translate('reviews.own.edit')}
        accessibilityLabel={translate('reviews.own.editLabel')}
        variant="captionBold"
        onPress={() => performIntent({ type: 'writeReview', barId })}
      />
      <TextButton
        label={translate('reviews.own.delete')}
        accessibilityLabel={translate('reviews.own.deleteLabel')}
        variant="captionBold"
        color="textSecondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={translate('reviews.deletion.title')}
          message={translate('reviews.deletion.message')}
          confirmLabel={translate('reviews.deletion.confirm')}
          onConfirm={deleteReview}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ReviewActions>
  );
}

/** The member's review of a bar, or its pending deletion. Renders nothing without either. */
export function OwnReview({ barId }: OwnReviewProps): ReactNode {
  const review = useOwnReview(barId);
  const isPending = useIsPending(`review:${barId}`);
  if (review === undefined) {
    return (
      isPending && (
        <ListGroup>
          <ListRow
            icon={Trash}
            title={translate('reviews.own.deleting')}
            trailing={<PendingMark />}
          />
        </ListGroup>
      )
    );
  }

  const isHidden = review.status === 'hidden';
  const badges = (
    <>
      <Badge label={translate('reviews.own.badge')} />
      {isHidden && (
        <Badge label={translate('reviews.own.hiddenBadge')} color="error" icon={EyeOff} />
      )}
      {isPending && <PendingMark />}
    </>
  );
  return (
    <ReviewCard review={review} badges={badges}>
      {isHidden && (
        <AppText variant="caption" color="textSecondary">
          {translate('reviews.own.hiddenNote')}
        </AppText>
      )}
      <OwnReviewActions barId={barId} />
    </ReviewCard>
  );
}
