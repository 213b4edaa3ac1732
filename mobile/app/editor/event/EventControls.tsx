import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { CategoryField } from './CategoryField';
import type { EventFormValues } from './eventForm';
import { getEndForStart } from './eventTimes';
import { InstantField } from './InstantField';
import { TicketsSection } from './TicketsSection';
import { VenueField } from './VenueField';
import { FormTextField } from '../../../components/FormTextField';
import type { CatalogLists } from '../../../lib/api/catalog';
import { translate } from '../../../lib/i18n';
import { DescriptionField } from '../form/DescriptionField';
import { FormSection } from '../form/FormSection';
import { getNextKeyProps, USER_EDIT } from '../form/inputOptions';

interface EventControlsProps {
  catalog: CatalogLists;
}

export function EventControls({ catalog }: EventControlsProps): ReactNode {
  const { control, getValues, setFocus, setValue } = useFormContext<EventFormValues>();

  function setEndAt(endAt: Date): void {
    setValue('endAt', endAt, USER_EDIT);
  }

  function moveEvent(startAt: Date): void {
    const endAt = getEndForStart(getValues(), startAt);
    setValue('startAt', startAt, USER_EDIT);
    setEndAt(endAt);
  }

  return (
    <>
      <FormSection>
        <FormTextField
          control={control}
          name="title"
          label={translate('editor.events.title')}
          autoCapitalize="words"
          {...getNextKeyProps(() => setFocus('description'))}
        />
        <CategoryField />
        <DescriptionField />
      </FormSection>
      <FormSection
        title={translate('editor.events.schedule')}
        detail={translate('editor.events.timeZone')}
      >
        <InstantField name="startAt" onChange={moveEvent} />
        <InstantField name="endAt" onChange={setEndAt} />
        <VenueField catalog={catalog} />
      </FormSection>
      <TicketsSection />
    </>
  );
}
