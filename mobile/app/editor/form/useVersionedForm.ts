import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { FormDefinition, StoredItem } from './formDefinition';
import { mergeEdits } from './formValues';
import { getValidationMessage } from '../../../lib/i18n/validationMessages';

interface Version<Values> {
  /** 0 for an item that has not been saved. */
  revision: number;
  values: Values & DefaultValues<Values>;
}

export interface VersionedForm<Values extends FieldValues, Fields> {
  form: UseFormReturn<Values, unknown, Fields>;
  /** The revision on which the edits are based. */
  baseRevision: number;
  markSaved: (fields: Fields, revision: number) => void;
  /** Loads the stored item and applies the unsaved edits on top of it. */
  rebaseEdits: () => void;
  /** Loads the stored item without the unsaved edits. */
  discardEdits: () => void;
}

/** Starts from storedItem. A later change to storedItem reaches the controls only on request. */
export function useVersionedForm<Values extends FieldValues, Fields>(
  { schema, buildDefaultValues, buildValues }: FormDefinition<Values, Fields>,
  storedItem: StoredItem<Fields> | undefined,
): VersionedForm<Values, Fields> {
  function getStoredVersion(): Version<Values> {
    if (storedItem === undefined) {
      return { revision: 0, values: buildDefaultValues() };
    }
    return { revision: storedItem.revision, values: buildValues(storedItem) };
  }

  const [baseVersion, setBaseVersion] = useState(getStoredVersion);
  const form = useForm<Values, unknown, Fields>({
    defaultValues: baseVersion.values,
    resolver: zodResolver(schema, { error: getValidationMessage }),
    // The library would skip an invalid picker and focus a later text field.
    shouldFocusError: false,
  });

  function loadVersion(version: Version<Values>): void {
    setBaseVersion(version);
    // isSubmitted is what makes an error clear as its field is corrected.
    form.reset(version.values, { keepIsSubmitted: true });
  }

  function rebaseEdits(): void {
    const storedVersion = getStoredVersion();
    const mergedValues = mergeEdits(baseVersion.values, form.getValues(), storedVersion.values);
    loadVersion(storedVersion);
    form.reset(mergedValues, { keepDefaultValues: true, keepIsSubmitted: true });
  }

  return {
    form,
    baseRevision: baseVersion.revision,
    markSaved: (fields, revision) => loadVersion({ revision, values: buildValues(fields) }),
    rebaseEdits,
    discardEdits: () => loadVersion(getStoredVersion()),
  };
}
