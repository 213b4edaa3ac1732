import { findNeighbourhoodAt } from '@bramble/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { BarFormValues } from './barForm';
import { FormField } from '../../../components/FormField';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { CatalogLists } from '../../../lib/api/catalog';
import { translate } from '../../../lib/i18n';
import { parseLondonPosition } from '../form/formValues';
import { ItemPicker } from '../form/ItemPicker';
import { summariseNeighbourhoods } from '../itemSummaries';

interface NeighbourhoodFieldProps {
  catalog: CatalogLists;
}

export function NeighbourhoodField({ catalog }: NeighbourhoodFieldProps): ReactNode {
  const { control } = useFormContext<BarFormValues>();
  const { field, fieldState } = useController({ control, name: 'neighbourhoodId' });
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const summaries = useMemo(() => summariseNeighbourhoods(catalog), [catalog]);
  const position = parseLondonPosition({ lat, lng });
  const candidates = catalog.neighbourhoods.filter(({ status }) => status !== 'archived');
  const suggestion = position && findNeighbourhoodAt(position, candidates);

  return (
    <FormField
      label={translate('editor.bars.neighbourhood')}
      errorMessage={fieldState.error?.message}
    >
      <ListGroup>
        <ItemPicker
          title={translate('editor.bars.chooseNeighbourhood')}
          icon={MapPin}
          searchPlaceholder={translate('editor.neighbourhoods.search')}
          summaries={summaries}
          selectedId={field.value}
          onSelect={field.onChange}
        />
        {suggestion && suggestion.id !== field.value && (
          <ListRow
            icon={Sparkles}
            title={translate('editor.bars.suggestion', { name: suggestion.name })}
            subtitle={translate('editor.bars.suggestionHint')}
            trailing={null}
            onPress={() => field.onChange(suggestion.id)}
          />
        )}
      </ListGroup>
    </FormField>
  );
}
