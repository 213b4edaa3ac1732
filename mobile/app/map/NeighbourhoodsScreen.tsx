import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBarSearch } from './useBarSearch';
import { useNeighbourhoodOptions } from './useNeighbourhoodOptions';
import { CatalogBoundary } from '../../components/CatalogBoundary';
import { ListGroupItem } from '../../components/ListGroup';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { Thumbnail, THUMBNAIL_SIZE } from '../../components/Thumbnail';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { joinDetails, translate } from '../../lib/i18n';
import type { StackScreenProps } from '../../lib/navigation/routes';
import { spacing } from '../../lib/theme';

export function NeighbourhoodsScreen({
  navigation,
}: StackScreenProps<'Neighbourhoods'>): ReactNode {
  const insets = useSafeAreaInsets();
  const options = useNeighbourhoodOptions();
  const { filters, setQuery, updateFilters } = useBarSearch();
  const { isRefreshing, refresh } = useRefresh();

  function selectNeighbourhood(neighbourhoodId: string | null): void {
    // A query would keep the camera on its own result.
    setQuery('');
    updateFilters({ neighbourhoodId });
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={translate('map.neighbourhoods')} dismissal="close" />}
      layout="fill"
    >
      <CatalogBoundary
        skeleton={<SkeletonRows rowCount={9} thumbnailSize={THUMBNAIL_SIZE} style={styles.list} />}
      >
        <FlashList
          data={options}
          keyExtractor={({ id }) => id ?? ''}
          renderItem={({ item, index }) => (
            <ListGroupItem index={index} itemCount={options.length}>
              <OptionRow
                leading={<Thumbnail url={item.photoUrl} />}
                title={item.name}
                subtitle={joinDetails([
                  translate('map.barCount', { count: item.barCount }),
                  item.isHome ? translate('map.home') : null,
                ])}
                isSelected={item.id === filters.neighbourhoodId}
                onPress={() => selectNeighbourhood(item.id)}
              />
            </ListGroupItem>
          )}
          refreshing={isRefreshing}
          onRefresh={refresh}
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.xl }]}
        />
      </CatalogBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
});
