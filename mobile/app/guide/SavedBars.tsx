import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SavedBarsSkeleton } from './SavedBarsSkeleton';
import { SavedBarTile } from './SavedBarTile';
import { useSavedBars } from './useSavedBars';
import { CatalogBoundary } from '../../components/CatalogBoundary';
import { EmptyState } from '../../components/EmptyState';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { translate } from '../../lib/i18n';
import { useOpenBar } from '../../lib/navigation/useOpenBar';
import { useOpenTab } from '../../lib/navigation/useOpenTab';
import { spacing } from '../../lib/theme';
import { PlanEntryCard } from '../plan/PlanEntryCard';

const COLUMN_COUNT = 2;
/** FlashList has no column gap, so each cell pads itself by half of one. */
const CELL_PADDING_PT = spacing.md / 2;

function NoSavedBars(): ReactNode {
  const openTab = useOpenTab();
  return (
    <EmptyState
      photoSet="guide"
      icon={Bookmark}
      title={translate('guide.empty.title')}
      message={translate('guide.empty.message')}
      action={{
        label: translate('common.openMap'),
        icon: MapIcon,
        onPress: () => openTab('Map'),
      }}
    />
  );
}

export function SavedBars(): ReactNode {
  const bars = useSavedBars();
  const openBar = useOpenBar();
  const { isRefreshing, refresh } = useRefresh();
  return (
    <CatalogBoundary skeleton={<SavedBarsSkeleton />}>
      {bars.length === 0 ? (
        <>
          <View style={styles.planWithoutBars}>
            <PlanEntryCard />
          </View>
          <NoSavedBars />
        </>
      ) : (
        <FlashList
          data={bars}
          numColumns={COLUMN_COUNT}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <SavedBarTile bar={item} onPress={openBar} />
            </View>
          )}
          ListHeaderComponent={<PlanEntryCard />}
          ListHeaderComponentStyle={styles.header}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={isRefreshing}
          onRefresh={refresh}
          contentContainerStyle={styles.grid}
        />
      )}
    </CatalogBoundary>
  );
}

const styles = StyleSheet.create({
  planWithoutBars: { paddingHorizontal: spacing.screen },
  grid: { paddingHorizontal: spacing.screen - CELL_PADDING_PT },
  header: { paddingHorizontal: CELL_PADDING_PT },
  cell: { paddingHorizontal: CELL_PADDING_PT, paddingBottom: spacing.screen },
});
