import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { BarFormValues } from './barForm';
import { DetailsSection } from './DetailsSection';
import { HoursField } from './HoursField';
import { LocationSection } from './LocationSection';
import { FormTextField } from '../../../components/FormTextField';
import type { CatalogLists } from '../../../lib/api/catalog';
import { translate } from '../../../lib/i18n';
import { DescriptionField } from '../form/DescriptionField';
import { FormSection } from '../form/FormSection';
import { getNextKeyProps } from '../form/inputOptions';

interface BarControlsProps {
  catalog: CatalogLists;
}

export function BarControls({ catalog }: BarControlsProps): ReactNode {
  const { control, setFocus } = useFormContext<BarFormValues>();
  return (
    <>
      <FormSection>
        <FormTextField
          control={control}
          name="name"
          label={translate('editor.form.name')}
          autoCapitalize="words"
          autoCorrect={false}
          {...getNextKeyProps(() => setFocus('description'))}
        />
        <DescriptionField />
      </FormSection>
      <LocationSection catalog={catalog} />
      <HoursField />
      <DetailsSection bars={catalog.bars} />
    </>
  );
}
