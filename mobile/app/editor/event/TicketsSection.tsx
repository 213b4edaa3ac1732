import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { EventFormValues } from './eventForm';
import { FormTextField } from '../../../components/FormTextField';
import { translate } from '../../../lib/i18n';
import { FormSection } from '../form/FormSection';
import { getNextKeyProps, URL_INPUT_PROPS } from '../form/inputOptions';
import { UrlPreview } from '../form/UrlPreview';

export function TicketsSection(): ReactNode {
  const { control, setFocus } = useFormContext<EventFormValues>();
  const imageUrl = useWatch({ control, name: 'imageUrl' });
  return (
    <FormSection title={translate('editor.events.tickets')}>
      <FormTextField
        isOptional
        control={control}
        name="priceText"
        label={translate('editor.events.price')}
        placeholder={translate('editor.events.pricePlaceholder')}
        {...getNextKeyProps(() => setFocus('ticketUrl'))}
      />
      <FormTextField
        isOptional
        control={control}
        name="ticketUrl"
        label={translate('editor.events.ticketUrl')}
        {...URL_INPUT_PROPS}
        {...getNextKeyProps(() => setFocus('imageUrl'))}
      />
      <FormTextField
        isOptional
        control={control}
        name="imageUrl"
        label={translate('editor.events.imageUrl')}
        {...URL_INPUT_PROPS}
      />
      {imageUrl !== '' && <UrlPreview urlText={imageUrl} />}
    </FormSection>
  );
}
