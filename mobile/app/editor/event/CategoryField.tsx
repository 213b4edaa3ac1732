import { EVENT_CATEGORIES } from '@bramble/core';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { EventFormValues } from './eventForm';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipRow';
import { FormField } from '../../../components/FormField';
import { translate } from '../../../lib/i18n';
import { formatCategory } from '../../../lib/i18n/events';

export function CategoryField(): ReactNode {
  const { control } = useFormContext<EventFormValues>();
  const { field } = useController({ control, name: 'category' });
  return (
    <FormField label={translate('editor.events.category')}>
      <ChipGroup>
        {EVENT_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={formatCategory(category)}
            dotColor={category}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}
