import Martini from 'lucide-react-native/icons/martini';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useMemo, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { EventFormValues } from './eventForm';
import { FormField } from '../../../components/FormField';
import { FormTextField } from '../../../components/FormTextField';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { CatalogLists } from '../../../lib/api/catalog';
import { translate } from '../../../lib/i18n';
import { ItemPicker } from '../form/ItemPicker';
import { summariseBars } from '../itemSummaries';

interface VenueFieldProps {
  catalog: CatalogLists;
}

/** A bar in the guide or, without one, free text. */
export function VenueField({ catalog }: VenueFieldProps): ReactNode {
  const { control, clearErrors } = useFormContext<EventFormValues>();
  const { field, fieldState } = useController({ control, name: 'barId' });
  const summaries = useMemo(() => summariseBars(catalog), [catalog]);

  function selectBar(barId: string): void {
    clearErrors('venueText');
    field.onChange(barId);
  }

  return (
    <>
      <FormField label={translate('editor.events.venue')} errorMessage={fieldState.error?.message}>
        <ListGroup>
          <ItemPicker
            title={translate('editor.events.chooseBar')}
            icon={Martini}
            searchPlaceholder={translate('editor.bars.search')}
            summaries={summaries}
            selectedId={field.value}
            onSelect={selectBar}
          />
          {field.value !== null && (
            <ListRow
              icon={SquarePen}
              title={translate('editor.events.clearBar')}
              trailing={null}
              onPress={() => field.onChange(null)}
            />
          )}
        </ListGroup>
      </FormField>
      {field.value === null && (
        <FormTextField
          control={control}
          name="venueText"
          label={translate('editor.events.venueText')}
          hint={translate('editor.events.venueTextHint')}
          autoCapitalize="words"
          enterKeyHint="done"
        />
      )}
    </>
  );
}
