import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useBarSearch } from './useBarSearch';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useNeighbourhood } from '../../lib/hooks/useCatalog';
import { useUserId } from '../../lib/hooks/useMember';
import { joinDetails, translate } from '../../lib/i18n';

interface FilterChipsProps {
  onOpenFilters: () => void;
}

export function FilterChips({ onOpenFilters }: FilterChipsProps): ReactNode {
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const { filters, sheetFilterCount, updateFilters } = useBarSearch();
  const neighbourhood = useNeighbourhood(filters.neighbourhoodId);

  function toggleSavedOnly(): void {
    if (isGuest && !filters.isSavedOnly) {
      navigation.navigate('SignIn');
    } else {
      updateFilters({ isSavedOnly: !filters.isSavedOnly });
    }
  }

  return (
    <ChipRow>
      {neighbourhood === undefined ? (
        <Chip
          label={translate('map.allLondon')}
          accessibilityLabel={translate('map.chips.chooseNeighbourhood')}
          icon={MapPin}
          trailingIcon={ChevronDown}
          onPress={() => navigation.navigate('Neighbourhoods')}
        />
      ) : (
        <Chip
          isSelected
          label={neighbourhood.name}
          accessibilityLabel={translate('map.chips.clearNeighbourhood', {
            name: neighbourhood.name,
          })}
          icon={MapPin}
          trailingIcon={X}
          onPress={() => updateFilters({ neighbourhoodId: null })}
        />
      )}
      <Chip
        label={translate('map.chips.openNow')}
        isSelected={filters.isOpenNow}
        onPress={() => updateFilters({ isOpenNow: !filters.isOpenNow })}
      />
      <Chip
        label={joinDetails([
          translate('map.chips.filters'),
          sheetFilterCount > 0 ? String(sheetFilterCount) : null,
        ])}
        icon={SlidersHorizontal}
        isSelected={sheetFilterCount > 0}
        onPress={onOpenFilters}
      />
      <Chip
        label={translate('map.chips.saved')}
        isSelected={filters.isSavedOnly}
        onPress={toggleSavedOnly}
      />
    </ChipRow>
  );
}
