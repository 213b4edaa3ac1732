import type { Bar } from '@bramble/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarListHeader } from './BarListHeader';
import type { BarResults } from './useBarResults';
import { useEmptyNotice } from './useEmptyNotice';
import { BAR_THUMBNAIL_SIZE, BarRow } from '../../components/bar/BarRow';
import { CatalogBoundary } from '../../components/CatalogBoundary';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { useOpenBar } from '../../lib/navigation/useOpenBar';
import { spacing } from '../../lib/theme';

interface BarListProps {
  results: BarResults;
}

export function BarList({ results }: BarListProps): ReactNode {
  const openBar = useOpenBar();
  const emptyNotice = useEmptyNotice(results);
  const { isRefreshing, refresh } = useRefresh();
  const listRef = useRef<FlashListRef<Bar>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.criteria]);

  return (
    <CatalogBoundary
      skeleton={
        <SkeletonRows rowCount={6} thumbnailSize={BAR_THUMBNAIL_SIZE} style={styles.skeleton} />
      }
    >
      {results.bars.length === 0 ? (
        <EmptyState {...emptyNotice} />
      ) : (
        <FlashList
          ref={listRef}
          data={results.bars}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <BarRow bar={item} onPress={openBar} />
            </View>
          )}
          ListHeaderComponent={<BarListHeader results={results} />}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={isRefreshing}
          onRefresh={refresh}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </CatalogBoundary>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.screen },
  row: { paddingHorizontal: spacing.screen, paddingVertical: 9 },
});
