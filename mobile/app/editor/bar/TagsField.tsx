import { barFieldsSchema, getPopularTags, type Bar } from '@bramble/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { BarFormValues } from './barForm';
import { appendTags, isSameTag } from './tagList';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipRow';
import { FormField } from '../../../components/FormField';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { translate } from '../../../lib/i18n';
import { toggleItem } from '../../../lib/toggleItem';
import { USER_EDIT } from '../form/inputOptions';

const SUGGESTED_TAG_COUNT = 12;
const MAX_TAG_LENGTH = barFieldsSchema.shape.tags.element.maxLength ?? undefined;

interface TagsFieldProps {
  /** The bars whose most used tags are suggested. */
  bars: Bar[];
}

export function TagsField({ bars }: TagsFieldProps): ReactNode {
  const { control, getValues, setValue } = useFormContext<BarFormValues>();
  const { field, fieldState } = useController({ control, name: 'tags' });
  const selectedTags = field.value;
  // Computed once, so a chip keeps its position when it is toggled.
  const [initialOptions] = useState(() =>
    appendTags(selectedTags, getPopularTags(bars).slice(0, SUGGESTED_TAG_COUNT)),
  );
  const options = [...new Set([...initialOptions, ...selectedTags])];

  function addNewTag(): void {
    const typedTag = getValues('newTag');
    const newTag = options.find((tag) => isSameTag(tag, typedTag)) ?? typedTag;
    setValue('newTag', '', USER_EDIT);
    setValue('tags', appendTags(selectedTags, [newTag]), USER_EDIT);
  }

  return (
    <>
      <FormField
        isOptional
        label={translate('editor.bars.tags')}
        errorMessage={fieldState.error?.message}
      >
        <ChipGroup>
          {options.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              icon={selectedTags.includes(tag) ? Check : Plus}
              isSelected={selectedTags.includes(tag)}
              onPress={() => setValue('tags', toggleItem(selectedTags, tag), USER_EDIT)}
            />
          ))}
        </ChipGroup>
      </FormField>
      <FormTextField
        control={control}
        name="newTag"
        label={translate('editor.bars.newTag')}
        maxLength={MAX_TAG_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={addNewTag}
        trailing={
          <IconButton
            icon={Plus}
            color="accent"
            accessibilityLabel={translate('editor.bars.addTag')}
            onPress={addNewTag}
          />
        }
      />
    </>
  );
}
