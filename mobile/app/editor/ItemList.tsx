import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ItemSummary } from './itemSummaries';
import { StatusBadge } from './StatusBadge';
import { ListGroupItem } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Thumbnail } from '../../components/Thumbnail';
import { joinLabels, translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

/** In a narrower window, the thumbnail and the badge leave no room for the title. */
const MIN_THUMBNAIL_WINDOW_WIDTH = 350;

interface ItemRowProps {
  summary: ItemSummary;
  onPress: () => void;
}

function ItemRow({ summary, onPress }: ItemRowProps): ReactNode {
  const { status, title, subtitle, photoUrl } = summary;
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnail = width / fontScale >= MIN_THUMBNAIL_WINDOW_WIDTH;
  return (
    <ListRow
      accessibilityLabel={joinLabels([title, subtitle, translate(`editor.status.${status}`)])}
      leading={hasThumbnail && <Thumbnail url={photoUrl} />}
      title={title}
      subtitle={subtitle}
      trailing={<StatusBadge status={status} />}
      onPress={onPress}
    />
  );
}

interface ItemListProps {
  summaries: ItemSummary[];
  /** Identifies the search and filters. The list scrolls to its start when it changes. */
  filterKey: string;
  onSelect: (id: string) => void;
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

export function ItemList({
  summaries,
  filterKey,
  onSelect,
  isRefreshing,
  onRefresh,
}: ItemListProps): ReactNode {
  const listRef = useRef<FlashListRef<ItemSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={summaries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} itemCount={summaries.length}>
          <ItemRow summary={item} onPress={() => onSelect(item.id)} />
        </ListGroupItem>
      )}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
