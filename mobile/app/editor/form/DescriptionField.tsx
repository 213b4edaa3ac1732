import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '../../../components/FormTextField';
import { translate } from '../../../lib/i18n';

export function DescriptionField(): ReactNode {
  const { control } = useFormContext<{ description: string }>();
  return (
    <FormTextField
      isOptional
      multiline
      control={control}
      name="description"
      label={translate('editor.form.description')}
    />
  );
}
