import { catalogStatusSchema, eventStatusSchema, type CatalogCollection } from '@bramble/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusChips } from './StatusChips';
import { Button, type ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { SearchField } from '../../../components/SearchField';
import type { CatalogLists } from '../../../lib/api/catalog';
import { translate } from '../../../lib/i18n';
import { spacing } from '../../../lib/theme';
import { ItemList } from '../ItemList';
import {
  searchSummaries,
  summariseBars,
  summariseEvents,
  summariseNeighbourhoods,
  type ItemStatus,
  type ItemSummary,
} from '../itemSummaries';

const COLLECTIONS = {
  bars: {
    formRoute: 'BarForm',
    statuses: catalogStatusSchema.options,
    summariseItems: summariseBars,
  },
  events: {
    formRoute: 'EventForm',
    statuses: eventStatusSchema.options,
    summariseItems: summariseEvents,
  },
  neighbourhoods: {
    formRoute: 'NeighbourhoodForm',
    statuses: catalogStatusSchema.options,
    summariseItems: summariseNeighbourhoods,
  },
} as const;

interface CollectionPaneProps {
  collection: CatalogCollection;
  catalog: CatalogLists;
  isRefreshing: boolean;
  onRefresh: () => void;
}

function compareDraftsFirst(a: ItemSummary, b: ItemSummary): number {
  return Number(b.status === 'draft') - Number(a.status === 'draft');
}

/** The search, status filter, list and New button of one collection. */
export function CollectionPane({
  collection,
  catalog,
  ...refreshProps
}: CollectionPaneProps): ReactNode {
  const { formRoute, statuses, summariseItems } = COLLECTIONS[collection];
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [selectedStatus, setSelectedStatus] = useState<ItemStatus | null>(null);
  const summaries = useMemo(
    () => summariseItems(catalog).sort(compareDraftsFirst),
    [summariseItems, catalog],
  );
  const searchResults = searchSummaries(summaries, searchText);
  const visibleSummaries = searchResults.filter(
    ({ status }) => selectedStatus === null || status === selectedStatus,
  );
  const newButton: ButtonProps = {
    label: translate(`editor.${collection}.new`),
    icon: Plus,
    onPress: () => navigation.navigate(formRoute, {}),
  };

  function clearFilters(): void {
    setSearchText('');
    setSelectedStatus(null);
  }

  if (summaries.length === 0) {
    return (
      <EmptyState
        icon={SquarePen}
        title={translate(`editor.${collection}.empty.title`)}
        message={translate(`editor.${collection}.empty.message`)}
        action={newButton}
      />
    );
  }
  return (
    <>
      <View style={styles.pane}>
        <SearchField
          placeholder={translate(`editor.${collection}.search`)}
          query={searchText}
          onChangeQuery={setSearchText}
          style={styles.searchField}
        />
        <StatusChips
          statuses={statuses}
          summaries={searchResults}
          selectedStatus={selectedStatus}
          onSelect={setSelectedStatus}
        />
        {visibleSummaries.length === 0 ? (
          <EmptyState
            icon={Search}
            title={translate('editor.noMatches.title')}
            message={translate('editor.noMatches.message')}
            action={{
              label: translate('editor.noMatches.action'),
              variant: 'secondary',
              onPress: clearFilters,
            }}
          />
        ) : (
          <ItemList
            summaries={visibleSummaries}
            filterKey={`${selectedStatus}:${searchText}`}
            onSelect={(id) => navigation.navigate(formRoute, { id })}
            {...refreshProps}
          />
        )}
      </View>
      <ScreenFooter>
        <Button {...newButton} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.md },
  searchField: { marginHorizontal: spacing.screen },
});
