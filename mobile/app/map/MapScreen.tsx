import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarList } from './BarList';
import { BarMap } from './BarMap';
import { FilterChips } from './FilterChips';
import { FiltersSheet } from './FiltersSheet';
import { LocationBanner } from './LocationBanner';
import { ResultCountChip } from './ResultCountChip';
import { useBarResults } from './useBarResults';
import { useBarSearch } from './useBarSearch';
import { IconButton } from '../../components/IconButton';
import { OfflineLabel } from '../../components/OfflineLabel';
import { SearchField } from '../../components/SearchField';
import { useServices } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { createThemedStyles, spacing } from '../../lib/theme';

export function MapScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const { query, isRefined, setQuery } = useBarSearch();
  const results = useBarResults();
  const [isListShown, setIsListShown] = useState(MapView === null);
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const [controlsHeight, setControlsHeight] = useState(0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        style={[styles.controls, { paddingTop: insets.top + spacing.md }]}
      >
        <View style={styles.searchRow}>
          <SearchField
            placeholder={translate('map.search')}
            query={query}
            onChangeQuery={setQuery}
            style={styles.searchField}
          />
          {MapView !== null && (
            <IconButton
              icon={isListShown ? MapIcon : List}
              variant="floating"
              accessibilityLabel={translate(isListShown ? 'map.showMap' : 'map.showList')}
              onPress={() => setIsListShown(!isListShown)}
            />
          )}
        </View>
        <FilterChips onOpenFilters={() => setAreFiltersOpen(true)} />
        <View style={styles.notices}>
          {!isListShown && !isRefined && <LocationBanner />}
          <View style={styles.statusRow}>
            <ResultCountChip resultCount={results.bars.length} />
            <OfflineLabel />
          </View>
        </View>
      </View>
      <View style={styles.screen}>
        {/* The map stays mounted under the list, which preserves its camera. */}
        {MapView !== null && (
          <View aria-hidden={isListShown} style={StyleSheet.absoluteFill}>
            <BarMap MapView={MapView} results={results} topInset={controlsHeight} />
          </View>
        )}
        {isListShown && (
          <View style={[styles.screen, { paddingTop: controlsHeight }]}>
            <BarList results={results} />
          </View>
        )}
      </View>
      {areFiltersOpen && (
        <FiltersSheet resultCount={results.bars.length} onClose={() => setAreFiltersOpen(false)} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  controls: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    gap: 6,
    pointerEvents: 'box-none',
  },
  searchRow: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.screen },
  searchField: { flex: 1, boxShadow: floatingShadow },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.screen, pointerEvents: 'box-none' },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
