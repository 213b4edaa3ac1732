import { EVENT_CATEGORIES } from '@bramble/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';

import type { CalendarFilters } from './useCalendar';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { translate } from '../../lib/i18n';
import { formatCategory } from '../../lib/i18n/events';
import { toggleItem } from '../../lib/toggleItem';

interface CalendarChipsProps {
  filters: CalendarFilters;
  onChange: (filters: CalendarFilters) => void;
}

export function CalendarChips({ filters, onChange }: CalendarChipsProps): ReactNode {
  const { categories, isSavedOnly } = filters;
  return (
    <ChipRow>
      <Chip
        label={translate('events.calendar.savedOnly')}
        icon={Bookmark}
        isSelected={isSavedOnly}
        onPress={() => onChange({ ...filters, isSavedOnly: !isSavedOnly })}
      />
      {EVENT_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={formatCategory(category)}
          dotColor={category}
          isSelected={categories.includes(category)}
          onPress={() => onChange({ ...filters, categories: toggleItem(categories, category) })}
        />
      ))}
    </ChipRow>
  );
}
