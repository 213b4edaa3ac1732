import { getPopularTags } from '@bramble/core';
import Moon from 'lucide-react-native/icons/moon';
import { useMemo, type ReactNode } from 'react';

import { useBarSearch } from './useBarSearch';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipRow';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { useCatalogItems } from '../../lib/hooks/useCatalog';
import { translate } from '../../lib/i18n';
import { formatPriceLevel, PRICE_LEVELS } from '../../lib/i18n/bars';
import { toggleItem } from '../../lib/toggleItem';

/** Rarer tags are found through the search field. */
const MAX_TAG_COUNT = 24;

interface FiltersSheetProps {
  resultCount: number;
  onClose: () => void;
}

/** Each choice applies at once, so the button can show the result count. */
export function FiltersSheet({ resultCount, onClose }: FiltersSheetProps): ReactNode {
  const { filters, updateFilters } = useBarSearch();
  const bars = useCatalogItems('bars');
  const tags = useMemo(() => getPopularTags(bars).slice(0, MAX_TAG_COUNT), [bars]);

  return (
    <Sheet
      title={translate('map.chips.filters')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={translate('map.filters.reset')}
            variant="secondary"
            onPress={() => updateFilters({ priceLevels: [], tags: [], isOpenAfterMidnight: false })}
          />
          <Button
            label={translate('map.filters.apply', { count: resultCount })}
            onPress={onClose}
          />
        </ButtonRow>
      }
    >
      <FormField label={translate('map.filters.price')}>
        <ChipGroup>
          {PRICE_LEVELS.map((priceLevel) => (
            <Chip
              key={priceLevel}
              label={formatPriceLevel(priceLevel)}
              accessibilityLabel={translate('bar.priceLevel', { priceLevel })}
              isSelected={filters.priceLevels.includes(priceLevel)}
              onPress={() =>
                updateFilters({ priceLevels: toggleItem(filters.priceLevels, priceLevel) })
              }
            />
          ))}
        </ChipGroup>
      </FormField>
      <FormField label={translate('map.filters.hours')}>
        <ChipGroup>
          <Chip
            label={translate('map.filters.openAfterMidnight')}
            icon={Moon}
            isSelected={filters.isOpenAfterMidnight}
            onPress={() => updateFilters({ isOpenAfterMidnight: !filters.isOpenAfterMidnight })}
          />
        </ChipGroup>
      </FormField>
      {tags.length > 0 && (
        <FormField label={translate('map.filters.tags')}>
          <ChipGroup>
            {tags.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                isSelected={filters.tags.includes(tag)}
                onPress={() => updateFilters({ tags: toggleItem(filters.tags, tag) })}
              />
            ))}
          </ChipGroup>
        </FormField>
      )}
    </Sheet>
  );
}
