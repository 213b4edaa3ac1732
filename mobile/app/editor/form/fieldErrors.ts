import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { FieldDescriptor } from './formDefinition';
import { getErrorDetails } from '../../../lib/api/errors';
import { translate } from '../../../lib/i18n';
import { showToast } from '../../../lib/toast';

/** Returns the field that a callable's error refers to, if the form has one. */
export function findRejectedField<Values extends FieldValues>(
  error: unknown,
  descriptors: FieldDescriptor<Values>[],
): FieldDescriptor<Values> | undefined {
  const details = getErrorDetails(error);
  if (details === null) {
    return undefined;
  }
  const { reason, field } = details;
  return descriptors.find(
    ({ name, errorReasons }) =>
      field === name || field?.startsWith(`${name}.`) || errorReasons?.includes(reason),
  );
}

/** Names the first invalid field in a toast. Focusing a text field also scrolls it into view. */
export function revealFirstError<Values extends FieldValues, Fields>(
  { getFieldState, setFocus }: UseFormReturn<Values, unknown, Fields>,
  descriptors: FieldDescriptor<Values>[],
): void {
  const descriptor = descriptors.find(({ name }) => getFieldState(name).invalid);
  if (descriptor === undefined) {
    showToast('error', translate('errors.reasons.invalidField'));
    return;
  }
  const { name, labelKey } = descriptor;
  const title = translate('editor.form.checkField', { label: translate(labelKey) });
  showToast('error', title, getFieldState(name).error?.message);
  setFocus(name);
}
