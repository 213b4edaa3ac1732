import type { ReviewFields } from '@bramble/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReviewActions } from './ReviewActions';
import { useDiscardReviewDraft } from './useOwnReview';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { usePerformIntent } from '../../lib/hooks/usePerformIntent';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

const EXCERPT_LINE_COUNT = 2;

interface RejectedDraftProps {
  draft: ReviewFields;
}

/** Offers back a review that the server rejected. */
export function RejectedDraft({ draft: { barId, text } }: RejectedDraftProps): ReactNode {
  const performIntent = usePerformIntent();
  const discard = useAsyncAction(useDiscardReviewDraft(barId));
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={TriangleAlert} color="warning" />}
        title={translate('reviews.draft.title')}
        subtitle={translate('reviews.draft.message')}
      />
      <View style={styles.content}>
        {text !== '' && <AppText numberOfLines={EXCERPT_LINE_COUNT}>{text}</AppText>}
        <ReviewActions>
          <TextButton
            label={translate('reviews.draft.open')}
            variant="captionBold"
            onPress={() => performIntent({ type: 'writeReview', barId })}
          />
          <TextButton
            label={translate('reviews.draft.discard')}
            variant="captionBold"
            color="textSecondary"
            onPress={() => setIsConfirming(true)}
          />
        </ReviewActions>
      </View>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={translate('reviews.draft.discardTitle')}
          message={translate('reviews.draft.discardMessage')}
          confirmLabel={translate('common.discard.confirm')}
          onConfirm={discard.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
