import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReportCard } from './ReportCard';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import type { EditorData } from '../../../lib/api/editor';
import { translate } from '../../../lib/i18n';
import { spacing } from '../../../lib/theme';

interface ReportsPaneProps {
  data: EditorData;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function ReportsPane({ data, isRefreshing, onRefresh }: ReportsPaneProps): ReactNode {
  const insets = useSafeAreaInsets();
  const reviews = [...data.reportedReviews].sort(
    (a, b) => a.createdAt.getTime() - b.createdAt.getTime(),
  );

  function getBarName(barId: string): string {
    return data.bars.find(({ id }) => id === barId)?.name ?? translate('editor.reports.unknownBar');
  }

  if (reviews.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title={translate('editor.reports.empty.title')}
        message={translate('editor.reports.empty.message')}
        action={{
          label: translate('editor.reports.empty.action'),
          icon: RefreshCw,
          isBusy: isRefreshing,
          onPress: onRefresh,
        }}
      />
    );
  }
  return (
    <FlashList
      data={reviews}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {/* The key stops a recycled cell from moving an open confirmation to another review. */}
          <ReportCard key={item.id} review={item} barName={getBarName(item.barId)} />
        </View>
      )}
      ListHeaderComponent={
        <SectionHeader
          title={translate('editor.reports.title')}
          detail={translate('editor.reports.order')}
        />
      }
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  item: { paddingTop: spacing.md },
});
