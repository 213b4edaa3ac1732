import type { Bar } from '@bramble/core';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { BarFormValues } from './barForm';
import { PhotosField } from './PhotosField';
import { TagsField } from './TagsField';
import { FormField } from '../../../components/FormField';
import { FormTextField } from '../../../components/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { translate } from '../../../lib/i18n';
import { formatPriceLevel, PRICE_LEVELS } from '../../../lib/i18n/bars';
import { FormSection } from '../form/FormSection';
import { getNextKeyProps } from '../form/inputOptions';

function PriceLevelField(): ReactNode {
  const { control } = useFormContext<BarFormValues>();
  const { field } = useController({ control, name: 'priceLevel' });
  const label = translate('editor.bars.priceLevel');
  return (
    <FormField label={label}>
      <SegmentedControl
        accessibilityLabel={label}
        role="radio"
        options={PRICE_LEVELS.map((priceLevel) => ({
          value: priceLevel,
          label: formatPriceLevel(priceLevel),
          accessibilityLabel: translate('bar.priceLevel', { priceLevel }),
        }))}
        selectedValue={field.value}
        onChange={field.onChange}
      />
    </FormField>
  );
}

interface DetailsSectionProps {
  bars: Bar[];
}

export function DetailsSection({ bars }: DetailsSectionProps): ReactNode {
  const { control, setFocus } = useFormContext<BarFormValues>();
  return (
    <FormSection title={translate('editor.bars.details')}>
      <PriceLevelField />
      <TagsField bars={bars} />
      <FormTextField
        isOptional
        control={control}
        name="signatureDrink.name"
        label={translate('editor.bars.signatureDrink')}
        autoCapitalize="words"
        {...getNextKeyProps(() => setFocus('signatureDrink.tastingNote'))}
      />
      <FormTextField
        multiline
        control={control}
        name="signatureDrink.tastingNote"
        label={translate('editor.bars.tastingNote')}
        hint={translate('editor.bars.tastingNoteHint')}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        style={styles.tastingNote}
      />
      <PhotosField />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  tastingNote: { minHeight: 92 },
});
