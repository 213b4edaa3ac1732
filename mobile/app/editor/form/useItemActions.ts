import { saveResponseSchema } from '@bramble/core';
import { useState } from 'react';
import type { FieldErrors, FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { findFirstInvalidField, findRejectedField } from './fieldErrors';
import type { FormDefinition, ItemAction, ItemActionType, StoredItem } from './formDefinition';
import type { VersionedForm } from './useVersionedForm';
import { callFunction } from '../../../lib/api/callables';
import { getErrorDetails } from '../../../lib/api/errors';
import { useAsyncAction } from '../../../lib/hooks/useAsyncAction';
import { useServices } from '../../../lib/hooks/useRuntime';
import { translate, type TranslationKey } from '../../../lib/i18n';
import { getErrorMessage } from '../../../lib/i18n/errorMessages';
import { showToast } from '../../../lib/toast';

interface ItemActionOptions<Values extends FieldValues, Fields> {
  definition: FormDefinition<Values, Fields>;
  id: string;
  storedItem: StoredItem<Fields> | undefined;
  versionedForm: VersionedForm<Values, Fields>;
  onConflict: () => void;
}

interface Confirmation<Fields> {
  action: ItemAction<Fields>;
  messageKey: TranslationKey;
}

export interface ItemActions<Fields> {
  isRunning: boolean;
  confirmation: Confirmation<Fields> | null;
  /** Validates the form if the action saves it, then asks for confirmation or runs the action. */
  requestAction: (type: ItemActionType) => void;
  runAction: (action: ItemAction<Fields>) => void;
  dismissConfirmation: () => void;
}

/** The save, publish, archive and cancel flow of every form. */
export function useItemActions<Values extends FieldValues, Fields>({
  definition,
  id,
  storedItem,
  versionedForm: { form, baseRevision, markSaved },
  onConflict,
}: ItemActionOptions<Values, Fields>): ItemActions<Fields> {
  const { firebase } = useServices();
  const { collection, fieldDescriptors } = definition;
  const [confirmation, setConfirmation] = useState<Confirmation<Fields> | null>(null);
  const isFormStored = !form.formState.isDirty && storedItem?.revision === baseRevision;

  async function saveFields(fields: Fields): Promise<void> {
    const request = { ...fields, id, expectedRevision: baseRevision };
    const response = await definition.saveItem(firebase, request);
    markSaved(fields, saveResponseSchema.parse(response).revision);
  }

  async function sendAction(action: ItemAction<Fields>): Promise<unknown> {
    switch (action.type) {
      case 'save':
        return saveFields(action.fields);
      case 'publish':
        // Saving a stale form is refused, so an editor never publishes text they have not seen.
        if (!isFormStored) {
          await saveFields(action.fields);
        }
        return definition.publishItem(firebase, id);
      case 'archive':
        return callFunction(firebase, 'archive', { collection, id });
      case 'cancel':
        return callFunction(firebase, 'cancelEvent', { eventId: id });
    }
  }

  /** Rethrows an error that the form cannot show, which useAsyncAction turns into a toast. */
  function handleRejection(error: unknown): void {
    if (getErrorDetails(error)?.reason === 'revisionConflict') {
      onConflict();
      return;
    }
    const rejectedField = findRejectedField(error, fieldDescriptors);
    if (rejectedField === undefined) {
      throw error;
    }
    form.setError(rejectedField.name, { type: 'server', message: getErrorMessage(error) });
    form.setFocus(rejectedField.name);
  }

  const { isRunning, run: runAction } = useAsyncAction((action: ItemAction<Fields>) =>
    sendAction(action)
      .finally(() => setConfirmation(null))
      .then(() => showToast('success', translate(`editor.actions.${action.type}.success`)))
      .catch(handleRejection),
  );

  function confirmOrRunAction(action: ItemAction<Fields>): void {
    Keyboard.dismiss();
    const messageKey = definition.getConfirmationKey(action, storedItem);
    if (messageKey === null) {
      runAction(action);
    } else {
      setConfirmation({ action, messageKey });
    }
  }

  /** Focusing a text field scrolls it into view. */
  function focusFirstError(errors: FieldErrors<Values>): void {
    const invalidField = findFirstInvalidField(errors, fieldDescriptors);
    if (invalidField !== undefined) {
      form.setFocus(invalidField.name);
    }
  }

  function requestAction(type: ItemActionType): void {
    if (type === 'archive' || type === 'cancel') {
      confirmOrRunAction({ type });
      return;
    }
    const submitForm = form.handleSubmit(
      (fields) => confirmOrRunAction({ type, fields }),
      focusFirstError,
    );
    void submitForm();
  }

  return {
    isRunning,
    confirmation,
    requestAction,
    runAction,
    dismissConfirmation: () => setConfirmation(null),
  };
}
