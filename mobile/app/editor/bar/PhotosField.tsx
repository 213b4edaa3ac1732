import { MAX_BAR_PHOTOS } from '@bramble/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { BarFormValues } from './barForm';
import { PhotoEditor } from './PhotoEditor';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { translate } from '../../../lib/i18n';

function insertUrl(urls: string[], index: number, url: string): string[] {
  return [...urls.slice(0, index), url, ...urls.slice(index)];
}

export function PhotosField(): ReactNode {
  const { control } = useFormContext<BarFormValues>();
  const { field, formState } = useController({ control, name: 'photoUrls' });
  const { value: photoUrls, onChange } = field;
  const errors = formState.errors.photoUrls;

  return (
    <FormField
      isOptional
      label={translate('editor.bars.photos.title')}
      hint={translate('editor.bars.photos.hint', { limit: MAX_BAR_PHOTOS })}
      errorMessage={errors?.message}
    >
      {photoUrls.map((url, index) => {
        const otherUrls = photoUrls.filter((_url, otherIndex) => otherIndex !== index);
        return (
          <PhotoEditor
            key={index}
            url={url}
            index={index}
            photoCount={photoUrls.length}
            errorMessage={errors?.[index]?.message}
            onChangeUrl={(nextUrl) => onChange(insertUrl(otherUrls, index, nextUrl))}
            onMove={(targetIndex) => onChange(insertUrl(otherUrls, targetIndex, url))}
            onRemove={() => onChange(otherUrls)}
          />
        );
      })}
      <Button
        label={translate('editor.bars.photos.add')}
        variant="secondary"
        icon={Plus}
        isDisabled={photoUrls.length >= MAX_BAR_PHOTOS}
        onPress={() => onChange([...photoUrls, ''])}
      />
    </FormField>
  );
}
